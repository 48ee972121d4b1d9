import { boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { isOnEarth } from '@leafwall/core/geo/bounds.js';
import { cornersOf, ringOf } from '@leafwall/core/geo/edges.js';
import { straighten } from '@leafwall/core/geo/straighten.js';
import { stepsAmong, walkedCorners } from '@leafwall/core/geo/walk.js';
import { MAX_BOUNDARY_CORNERS } from '@leafwall/core/records/limits.js';
import { mendRings } from './mendRings.js';

/** A hundred-millionth of a degree is about a millimetre. */
const STEPS_PER_DEGREE = 1e8;
const MENDABLE = ['crossesItself', 'strayHole', 'tooFewCorners', 'tooManyCorners'];
/** Tried in turn on an outline with too many corners, such as a long GPS track. */
const THINNINGS_M = [0.02, 0.2, 1];
/** Five hours of a GPS logger's fixes. */
const MOST_CORNERS_TO_THIN = 20000;
const LOGGED_STEP_SHARE = 0.9;

const pointCount = (rings) => rings.reduce((count, corners) => count + corners.length + 1, 0);
const rounded = (corner) =>
  corner.map((degrees) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);

function checked(rings) {
  const boundary = { type: 'Polygon', coordinates: rings.map((ring) => ringOf(cornersOf(ring))) };
  const fault = boundaryFault(boundary);
  return fault ? { fault } : { fault, boundary };
}

/** Rounding halves what is stored, and is left out where it would make a fault. */
function toBoundary(rings) {
  const short = checked(rings.map((ring) => ring.map(rounded)));
  return short.fault ? checked(rings) : short;
}

function thinned(rings) {
  let thin = rings;
  for (const withinM of THINNINGS_M) {
    if (pointCount(thin) <= MAX_BOUNDARY_CORNERS) break;
    thin = rings.map((corners) => straighten(corners, withinM));
  }
  return thin;
}

/** A logger takes a fix every second or so, which is several to each step of our own walk. */
const isLoggedWalk = ([track = [], ...holes]) =>
  holes.length === 0 && stepsAmong(track).length < LOGGED_STEP_SHARE * track.length;

function mended(rings) {
  if (pointCount(rings) > MOST_CORNERS_TO_THIN || !rings.flat().every(isOnEarth)) return [];
  const thin = thinned(rings.map(cornersOf).filter((corners) => corners.length >= 3));
  const polygons = pointCount(thin) <= MAX_BOUNDARY_CORNERS && mendRings(thin);
  if (polygons) return polygons.map(({ coordinates }) => toBoundary(coordinates));
  return isLoggedWalk(rings) ? [toBoundary([walkedCorners(stepsAmong(rings[0]))])] : [];
}

/** One polygon's rings as a list of { fault, boundary, mended }: mending can show it to be several. */
export function toBoundaries(rings) {
  const asGiven = toBoundary(rings);
  const parts = MENDABLE.includes(asGiven.fault) ? mended(rings) : [];
  const isMended = parts.length > 0 && parts.every(({ fault }) => !fault);
  return (isMended ? parts : [asGiven]).map((part) => ({ ...part, mended: isMended }));
}
