import { pointsOfMap } from '@leafwall/core/maps/mapBasis.js';
import { MAPPED_FIELD } from '@leafwall/core/records/schemas/map.js';
import { interpolate } from './interpolate.js';
import { plotGrid } from './plotGrid.js';
import { samplesOf } from './samples.js';
import { zoneShapes } from './zoneShapes.js';
import { prescriptionZoning, variabilityZoning } from './zoning.js';

/**
 * A map's grid and zones, from the scans of its `basis`. The same input always gives the same map,
 * so an export draws it again and no grid is stored. A prescription brings its rates in `zones`.
 */
export function drawCells(map, plot, scans) {
  const grid = plotGrid(plot.boundary);
  const samples = samplesOf(pointsOfMap(map, plot, scans), MAPPED_FIELD[map.variable], grid);
  const values = interpolate(samples, grid);

  const ascending = values.filter((_, cell) => grid.inside[cell]).sort();
  const { zones, indexOf } =
    map.kind === 'prescription'
      ? prescriptionZoning(ascending, map.zones)
      : variabilityZoning(ascending);

  return { grid, values, zoneOfCell: new Uint8Array(values.map(indexOf)), zones };
}

/** The same, with each zone's outline and area. Zones that cover no ground are left out. */
export function drawMap(map, plot, scans) {
  const cells = drawCells(map, plot, scans);
  const shapes = zoneShapes(cells.zoneOfCell, cells.zones.length, cells.grid, plot.boundary);
  const zones = cells.zones.map((zone, index) => ({ ...zone, index, ...shapes[index] }));
  return { ...cells, zones: zones.filter((zone) => zone.areaHa > 0) };
}
