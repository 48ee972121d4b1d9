import { Refusal } from '@leafwall/core/records/Refusal.js';
import { bestBy } from '../maths/statistics.js';

/** Below this parallax a photo adds nothing to the one before it. */
const USEFUL_PARALLAX_PX = 2;
/** This many photos in a row may fail to fit (a hand, the sky, a boot) without breaking the walk. */
const MAX_STRAY_PHOTOS = 3;
const MAX_STRAY_SHARE = 0.2;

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
async function extendRuns(runs, photo, match, minParallaxPx) {
  const recent = runs.slice(-(MAX_STRAY_PHOTOS + 1)).sort((a, b) => b.length - a.length);
  for (const run of recent) {
    const link = await match(run.at(-1), photo);
    if (!link) continue;
    const extended = link.parallaxPx < minParallaxPx ? run : [...run, photo];
    return [...runs.filter((other) => other !== run), extended];
  }
  return [...runs, [photo]];
}

function firstBreakBetween(runs) {
  const starts = runs.map(([first]) => first.number).sort((a, b) => a - b);
  return new Refusal('walk.brokenWalk', { photo: starts[1] });
}

/** A second run is another stretch or another row, and many strays mean a shuffled order. */
function refuseBreaks(runs, walk) {
  const others = runs.filter((run) => run !== walk);
  const stretches = others.filter((run) => run.length > MAX_STRAY_PHOTOS);
  if (stretches.length > 0) throw firstBreakBetween([walk, ...stretches]);
  if (others.flat().length > Math.max(MAX_STRAY_PHOTOS, MAX_STRAY_SHARE * walk.length)) {
    throw firstBreakBetween(runs);
  }
}

/**
 * Chains the photos into one walk, leaving out repeats and strays. Returns those `photos`, and the
 * `links` from each to the next two, whose `from` and `to` are indices into `photos`.
 */
export async function linkPhotos(candidates, workers, minParallaxPx = USEFUL_PARALLAX_PX) {
  const match = rememberingMatcher(workers);
  // Nearly every photo follows the one before it, so all those pairs are matched at once.
  await Promise.all(candidates.slice(1).map((photo, index) => match(candidates[index], photo)));
  let runs = [];
  for (const photo of candidates) runs = await extendRuns(runs, photo, match, minParallaxPx);
  const photos = bestBy(runs, (run) => run.length);
  refuseBreaks(runs, photos);

  const pairs = photos
    .flatMap((_, to) => [
      { from: to - 1, to },
      { from: to - 2, to },
    ])
    .filter(({ from }) => from >= 0);
  const links = await Promise.all(pairs.map(({ from, to }) => match(photos[from], photos[to])));
  return {
    photos,
    links: links.flatMap((link, index) => (link ? { ...pairs[index], ...link } : [])),
  };
}
