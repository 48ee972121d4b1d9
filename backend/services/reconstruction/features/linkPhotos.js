import { greatest, min } from 'd3-array';

/** Below this parallax a photo repeats the one before it. */
const USEFUL_PARALLAX_PX = 3;
/** This many photos in a row may fail to fit (a hand, the sky, a boot) without breaking the walk. */
const MAX_STRAY_PHOTOS = 3;

/** Matches each pair of photos once, however often it is asked for. */
function rememberingMatcher(workers) {
  const links = new Map();
  return (first, second) => {
    const key = `${first.number} ${second.number}`;
    if (!links.has(key)) {
      links.set(key, workers.matchPhotos({ first: first.features, second: second.features }));
    }
    return links.get(key);
  };
}

/** Adds the photo to the longest recent run that it overlaps, or starts a new run with it. */
async function extendRuns(runs, photo, match) {
  const recent = runs
    .slice(-(MAX_STRAY_PHOTOS + 1))
    .sort((a, b) => b.photos.length - a.photos.length);
  for (const run of recent) {
    const { photos, repeats } = run;
    const link = await match(photos.at(-1), photo);
    if (!link) continue;
    if (link.parallaxPx >= USEFUL_PARALLAX_PX) photos.push(photo);
    else repeats.push({ photo, of: photos.length - 1, matches: link.matches });
    return [...runs.filter((other) => other !== run), run];
  }
  return [...runs, { photos: [photo], repeats: [] }];
}

/** Only a run that shows the marker can be measured, so the marker counts before the length. */
function bestRun(runs) {
  const markerCount = ({ photos }) => photos.filter((photo) => photo.markerCorners).length;
  return greatest(
    runs,
    (a, b) => markerCount(a) - markerCount(b) || a.photos.length - b.photos.length,
  );
}

/** The number of the first photo that did not follow on. Null if only a few strays were left out. */
function firstBreak(runs, walk) {
  const others = runs.filter((run) => run !== walk);
  const stretches = others.filter(({ photos }) => photos.length > MAX_STRAY_PHOTOS);
  const isShuffled = others.length > Math.max(MAX_STRAY_PHOTOS, walk.photos.length);
  const starts = [walk, ...(isShuffled ? others : stretches)].map(({ photos }) => photos[0].number);
  return min(starts.filter((start) => start > min(starts))) ?? null;
}

/**
 * Chains the photos into one unbroken run. Returns its `photos`; the `links` from each to the next
 * two, whose `from` and `to` are indices into `photos`; the `repeats`, each taken from the same spot
 * as the photo that it is `of`; and `breakAtPhoto` if another stretch had to be left out.
 */
export async function linkPhotos(candidates, workers) {
  const match = rememberingMatcher(workers);
  const pairsOf = (photos) =>
    photos.flatMap((_, to) => [to - 1, to - 2].flatMap((from) => (from < 0 ? [] : { from, to })));
  const matchPairs = (photos) =>
    Promise.all(pairsOf(photos).map(({ from, to }) => match(photos[from], photos[to])));

  // Nearly every photo follows the one before it, so the likely pairs are matched at once.
  await matchPairs(candidates);
  let runs = [];
  for (const photo of candidates) runs = await extendRuns(runs, photo, match);
  const walk = bestRun(runs);
  const links = await matchPairs(walk.photos);
  return {
    ...walk,
    links: pairsOf(walk.photos).flatMap((pair, at) => (links[at] ? { ...pair, ...links[at] } : [])),
    breakAtPhoto: firstBreak(runs, walk),
  };
}
