import { MAPPED_FIELD } from '@leafwall/core/records/schemas/map.js';
import { interpolate } from './interpolate.js';
import { plotGrid } from './plotGrid.js';
import { samplesOf } from './samples.js';
import { zoneShapes } from './zoneShapes.js';
import { prescriptionZoning, variabilityZoning } from './zoning.js';

/**
 * A map's grid and zones, from measured scans. The same input always gives the same map, so an
 * export draws it again and no grid is stored.
 */
export function drawCells({ kind, variable, spray }, plot, scans) {
  const grid = plotGrid(plot.boundary);
  const samples = samplesOf(scans, MAPPED_FIELD[variable], grid);
  const values = interpolate(samples, grid);

  const ascending = values.filter((_, cell) => grid.inside[cell]).sort();
  const meanTrvM3Ha = scans.reduce((sum, scan) => sum + scan.trvM3Ha, 0) / scans.length;
  const { zones, indexOf } =
    kind === 'prescription'
      ? prescriptionZoning(ascending, spray, meanTrvM3Ha)
      : variabilityZoning(ascending);

  const zoneOfCell = new Uint8Array(values.map(indexOf));
  return { grid, values, zoneOfCell, zones, meanTrvM3Ha, positionCount: samples.length };
}

/** The same, with each zone's outline and area. Zones that cover no ground are left out. */
export function drawMap(recipe, plot, scans) {
  const cells = drawCells(recipe, plot, scans);
  const shapes = zoneShapes(cells.zoneOfCell, cells.zones.length, cells.grid, plot.boundary);
  const zones = cells.zones.map((zone, index) => ({ index, ...zone, ...shapes[index] }));
  return { ...cells, zones: zones.filter((zone) => zone.areaHa > 0) };
}
