import { distanceM } from './localPlane.js';
import { distanceToEdgeM } from './nearestEdge.js';

const indexOfLargest = (numbers) =>
  numbers.reduce((best, number, index) => (number > numbers[best] ? index : best), 0);

/** A ring's corners, without those within `withinM` of a straight side (Douglas-Peucker). */
export function straighten(corners, withinM) {
  // A ring may begin in the middle of a side, but the point farthest from there is a true corner.
  const start = indexOfLargest(corners.map((corner) => distanceM(corners[0], corner)));
  const kept = new Set([corners[start]]);
  const lines = [[...corners.slice(start), ...corners.slice(0, start + 1)]];
  while (lines.length > 0) {
    const line = lines.pop();
    const offsetsM = line.map((corner) => distanceToEdgeM(corner, line[0], line.at(-1)));
    const farthest = indexOfLargest(offsetsM);
    if (offsetsM[farthest] > withinM) {
      kept.add(line[farthest]);
      lines.push(line.slice(0, farthest + 1), line.slice(farthest));
    }
  }
  return corners.filter((corner) => kept.has(corner));
}
