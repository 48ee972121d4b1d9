import { cornersOf, crossingsOf, meetingEdges, polygonOf } from '@leafwall/core/geo/edges.js';
import { distanceM, roughAreaM2 } from '@leafwall/core/geo/localPlane.js';
import { distanceToEdgeM } from '@leafwall/core/geo/nearestEdge.js';
import { STRAY_SHARE, withoutStrayLoops } from '@leafwall/core/geo/strayLoops.js';
import PolygonExtracter from 'jsts/org/locationtech/jts/geom/util/PolygonExtracter.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import SnapIfNeededOverlayOp from 'jsts/org/locationtech/jts/operation/overlay/snap/SnapIfNeededOverlayOp.js';

/** What rounding to six decimals, or a change of projection, can move a corner across a side. */
const HAIRLINE_M = 0.15;
/** More crossings than this come from a GPS logger's error, not from digitising. */
const MOST_CROSSINGS = 200;
const SLIVER_M2 = 1;
/** A piece that mending splits off is kept from this size, however large the field. */
const SMALLEST_PART_M2 = 50;

/** Each corner that just crosses a side is made a corner of that side too. Null if there are too many. */
function withHairlinesJoined(rings) {
  const added = rings.map((corners) => corners.map(() => new Set()));
  let crossings = 0;
  for (const { edges } of meetingEdges(rings)) {
    crossings += 1;
    if (crossings > MOST_CROSSINGS) return null;
    for (const [side, other] of [edges, edges.toReversed()]) {
      [other.from, other.to]
        .filter((corner) => distanceToEdgeM(corner, side.from, side.to) < HAIRLINE_M)
        .forEach((corner) => added[side.ring][side.index].add(corner));
    }
  }
  const inOrderFrom = (start, corners) =>
    [start, ...corners].sort((a, b) => distanceM(start, a) - distanceM(start, b));
  return rings.map((corners, ring) =>
    cornersOf(corners.flatMap((corner, index) => inOrderFrom(corner, added[ring][index]))),
  );
}

// ArcGIS writes a hole that touches the edge as a loop of the outer ring itself.
function loopsOf(corners) {
  const loops = [];
  const path = [];
  const placeInPath = new Map();
  for (const corner of corners) {
    if (placeInPath.has(corner.join())) {
      const loop = path.splice(placeInPath.get(corner.join()));
      loop.forEach((passed) => placeInPath.delete(passed.join()));
      loops.push(loop);
    }
    placeInPath.set(corner.join(), path.length);
    path.push(corner);
  }
  return [...loops, path];
}

const crossesItself = (corners) => crossingsOf(corners, 1).length > 0;
const toShape = (corners) => new GeoJSONReader().read(polygonOf(corners));
const shareWithin = (outer, shape) =>
  SnapIfNeededOverlayOp.intersection(outer, shape).getArea() / shape.getArea();

/** A loop inside a larger one is its hole, and one outside is a part. Null if one is half in. */
function assemble(loops) {
  const parts = [];
  for (const shape of loops.map(toShape).sort((a, b) => b.getArea() - a.getArea())) {
    const part = parts.find(({ outline }) => shareWithin(outline, shape) > STRAY_SHARE);
    if (!part) parts.push({ outline: shape, ground: shape });
    else if (shareWithin(part.outline, shape) < 1 - STRAY_SHARE) return null;
    else part.ground = SnapIfNeededOverlayOp.difference(part.ground, shape);
  }
  const pieces = parts
    .flatMap(({ ground }) => PolygonExtracter.getPolygons(ground).toArray())
    .map((polygon) => new GeoJSONWriter().write(polygon));
  const areasM2 = pieces.map(({ coordinates }) => roughAreaM2(coordinates[0]));
  const leastM2 = Math.min(SMALLEST_PART_M2, STRAY_SHARE * Math.max(...areasM2));
  return pieces.filter((_, index) => areasM2[index] >= leastM2);
}

/** The Polygons that some faulty rings of corners were meant to be, or null if that is not plain. */
export function mendRings(rings) {
  const loops = withHairlinesJoined(rings)?.flatMap(loopsOf).map(withoutStrayLoops);
  if (!loops || loops.some(crossesItself)) return null;
  return assemble(loops.filter((loop) => roughAreaM2(loop) > SLIVER_M2));
}
