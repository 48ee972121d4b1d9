import { inBounds } from './bounds.js';

export const sameCorner = (a, b) => a[0] === b[0] && a[1] === b[1];

/** A ring's corners, without its closing point or any corner that repeats the one before. */
export function cornersOf(ring) {
  const corners = ring.filter(
    (corner, index) => index === 0 || !sameCorner(corner, ring[index - 1]),
  );
  return corners.length > 1 && isClosedRing(corners) ? corners.slice(0, -1) : corners;
}

export const halfway = (from, to) => [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];

export const isClosedRing = (ring) => sameCorner(ring[0], ring.at(-1));

export const ringOf = (corners) => [...corners, ...corners.slice(0, 1)];

export const polygonOf = (corners, holes = []) => ({
  type: 'Polygon',
  coordinates: [ringOf(corners), ...holes],
});

const offsetFrom = ({ from, to }, [x, y]) =>
  (to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]);

/** Which side of an edge a point is on: 1, -1, or 0 when in line with it. */
const sideOf = (edge, point) => Math.sign(offsetFrom(edge, point));

const isInBox = ({ west, south, east, north }, point) =>
  inBounds([west, south, east, north], point);

// For edges whose boxes overlap. Running along each other counts as crossing.
function howEdgesMeet(a, b) {
  const [bFrom, bTo] = [sideOf(a, b.from), sideOf(a, b.to)];
  if (bFrom * bTo > 0) return null;
  const [aFrom, aTo] = [sideOf(b, a.from), sideOf(b, a.to)];
  if (aFrom * aTo > 0) return null;
  if (bFrom === 0 && bTo === 0) {
    const shareWidth = Math.min(a.east, b.east) > Math.max(a.west, b.west);
    const shareHeight = Math.min(a.north, b.north) > Math.max(a.south, b.south);
    return shareWidth || shareHeight ? 'cross' : 'touch';
  }
  return bFrom * bTo < 0 && aFrom * aTo < 0 ? 'cross' : 'touch';
}

function edgesOf(corners, ring) {
  return corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length];
    return {
      ring,
      index,
      from,
      to,
      west: Math.min(from[0], to[0]),
      east: Math.max(from[0], to[0]),
      south: Math.min(from[1], to[1]),
      north: Math.max(from[1], to[1]),
    };
  });
}

/**
 * Each pair of edges that meet, other than neighbours at their shared corner, in rings given as
 * corners. A sweep from west to east compares only edges whose boxes overlap.
 */
export function* meetingEdges(rings) {
  const edges = rings.flatMap(edgesOf).sort((a, b) => a.west - b.west);
  const areNeighbours = (a, b) =>
    a.ring === b.ring && [1, rings[a.ring].length - 1].includes(Math.abs(a.index - b.index));

  for (const [position, a] of edges.entries()) {
    for (let next = position + 1; next < edges.length && edges[next].west <= a.east; next += 1) {
      const b = edges[next];
      if (b.south > a.north || b.north < a.south || areNeighbours(a, b)) continue;
      const how = howEdgesMeet(a, b);
      if (how) yield { edges: [a, b], how };
    }
  }
}

/** Where two edges meet. For edges that run along each other, an end of the stretch they share. */
export function meetingPoint([a, b]) {
  const [before, after] = [a.from, a.to].map((corner) => offsetFrom(b, corner));
  if (before === after) return [b.from, b.to].find((corner) => isInBox(a, corner)) ?? a.from;
  if (after === 0) return a.to;
  const share = before / (before - after);
  return [0, 1].map((axis) => a.from[axis] + share * (a.to[axis] - a.from[axis]));
}

/** Up to `most` of the places where a ring of corners crosses or touches itself. */
export function crossingsOf(corners, most) {
  const places = [];
  for (const { edges } of meetingEdges([cornersOf(corners)])) {
    if (places.push(meetingPoint(edges)) === most) break;
  }
  return places;
}
