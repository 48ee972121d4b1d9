import { unpackMatches } from './packedMatches.js';

/**
 * Long tracks are cut, which keeps the bundle adjustment's matrix a narrow band. The length varies
 * from one to two times this, because tracks all cut at one photo would cut the walk there too.
 */
const CUT_AFTER_PHOTOS = 8;
/** One track for each square of this size in each photo places the cameras as well as all would. */
const CELL_PX = 32;
const CELLS_PER_ROW = 1000;

function chainMatches(links, photoCount) {
  const trackOfFeature = Array.from({ length: photoCount }, () => new Map());
  const tracks = [];
  for (const link of links) {
    for (const { from, to } of unpackMatches(link.matches)) {
      if (trackOfFeature[link.to].has(to.id)) continue;
      let track = trackOfFeature[link.from].get(from.id);
      if (track?.at(-1).photo === link.to) continue;
      if (!track || track.length >= CUT_AFTER_PHOTOS + (from.id % CUT_AFTER_PHOTOS)) {
        track = [{ photo: link.from, x: from.x, y: from.y }];
        trackOfFeature[link.from].set(from.id, track);
        tracks.push(track);
      }
      track.push({ photo: link.to, x: to.x, y: to.y });
      trackOfFeature[link.to].set(to.id, track);
    }
  }
  return tracks;
}

/** Keeps tracks, longest first, while they reach parts of the photos that no kept track covers. */
function thinOut(tracks, photoCount) {
  const covered = Array.from({ length: photoCount }, () => new Set());
  const cellOf = ({ x, y }) => Math.floor(y / CELL_PX) * CELLS_PER_ROW + Math.floor(x / CELL_PX);
  const kept = [];
  for (const track of tracks.toSorted((a, b) => b.length - a.length)) {
    const fresh = track.filter((sighting) => !covered[sighting.photo].has(cellOf(sighting)));
    if (fresh.length < 2) continue;
    for (const sighting of fresh) covered[sighting.photo].add(cellOf(sighting));
    kept.push(track);
  }
  return kept;
}

/** A track is one spot of the scene followed from photo to photo: a list of { photo, x, y }. */
export const buildTracks = (links, photoCount) =>
  thinOut(chainMatches(links, photoCount), photoCount);
