import { areaHa } from '../geo/area.js';

/** A plot's area follows from its boundary, whatever area was sent. */
export function withMeasuredArea(plot, changes) {
  if (!('boundary' in changes || 'areaHa' in changes)) return changes;
  return { ...changes, areaHa: areaHa(changes.boundary ?? plot.boundary) };
}
