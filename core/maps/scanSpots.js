import { contains } from '../geo/contains.js';
import { distanceM } from '../geo/localPlane.js';
import { distanceToEdgeM } from '../geo/nearestEdge.js';

/** A phone's GPS puts repeats of one spot this far apart. It also exceeds a map cell's diagonal. */
const SAME_SPOT_M = 7.5;
/** Scans that differ by less than this share differ by little more than their own error. */
const LEAST_SPREAD = 0.1;

const mean = (list, valueOf) => list.reduce((sum, item) => sum + valueOf(item), 0) / list.length;

/** 0 for a point inside the boundary. */
export function distanceOutsideM(point, boundary) {
  if (contains(boundary, point)) return 0;
  const toEdges = (ring) =>
    ring.slice(1).map((to, index) => distanceToEdgeM(point.coordinates, ring[index], to));
  return Math.min(...boundary.coordinates.flatMap(toEdges));
}

export const meanOf = (scans) => ({
  lai: mean(scans, ({ lai }) => lai),
  trvM3Ha: mean(scans, ({ trvM3Ha }) => trvM3Ha),
  lwaM2Ha: mean(scans, ({ lwaM2Ha }) => lwaM2Ha),
});

/** The mean location and measures of each spot, so that one scanned three times counts once. */
export function spotsOf(scans) {
  const groups = [];
  for (const scan of scans) {
    const isHere = ([first]) =>
      distanceM(first.location.coordinates, scan.location.coordinates) <= SAME_SPOT_M;
    const group = groups.find(isHere);
    if (group) group.push(scan);
    else groups.push([scan]);
  }
  return groups.map((group) => {
    const coordinates = [0, 1].map((axis) => mean(group, (one) => one.location.coordinates[axis]));
    return { ...meanOf(group), location: { type: 'Point', coordinates } };
  });
}

/** Whether the `field` of these spots differs too little to be worth zones. */
export function isUniform(spots, field) {
  if (spots.length < 2) return true;
  const values = spots.map((spot) => spot[field]);
  const spread = Math.max(...values) / Math.min(...values) - 1;
  return Number(spread.toFixed(9)) < LEAST_SPREAD;
}
