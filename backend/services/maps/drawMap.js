import { MAPPED_FIELD } from '@leafwall/core/records/schemas/map.js';
import { interpolate } from './interpolate.js';
import { plotGrid } from './plotGrid.js';
import { samplesOf } from './samples.js';
import { zoneShapes } from './zoneShapes.js';
import { prescriptionZoning, variabilityZoning } from './zoning.js';

/**
 * A map's grid and zones, from measured scans. The same input always gives the same map, so an
 * export draws it again and no grid is stored. Zones that cover no ground are left out.
 */
export function drawMap({ kind, variable, spray }, plot, scans) {
  const grid = plotGrid(plot.boundary);
  const samples = samplesOf(scans, MAPPED_FIELD[variable], grid);
  const values = interpolate(samples, grid);

  const ascending = values.filter((_, cell) => grid.inside[cell]).sort();
  const meanTrvM3Ha = scans.reduce((sum, scan) => sum + scan.trvM3Ha, 0) / scans.length;
  const zoning =
    kind === 'prescription'
      ? prescriptionZoning(ascending, spray, meanTrvM3Ha)
      : variabilityZoning(ascending);

  const zoneOfCell = new Uint8Array(values.map(zoning.indexOf));
  const shapes = zoneShapes(zoneOfCell, zoning.zones.length, grid, plot.boundary);
  const zones = zoning.zones
    .map((zone, index) => ({ index, ...zone, ...shapes[index] }))
    .filter((zone) => zone.areaHa > 0);

  return { grid, values, zoneOfCell, zones, meanTrvM3Ha, positionCount: samples.length };
}
