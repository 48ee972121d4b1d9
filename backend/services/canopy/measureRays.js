import { findCentre } from './foliage/rowCentre.js';
import { densityGrid } from './foliage/densityGrid.js';
import { findFoliage } from './foliage/findFoliage.js';
import { leafColumnsOf } from './measures/leafColumns.js';
import { measureColumns } from './measures/measureColumns.js';
import {
  checkFarSide,
  checkLeaves,
  checkMarkedRow,
  checkThickness,
  checkView,
} from './rowChecks.js';
import { rowCloud } from './rowCloud.js';

/** The measures and the cloud of a straightened `row`, from its fans of rays. */
export function measureRays(row, fans, { plantSpacingM, calibration }) {
  const grid = densityGrid(row, fans);
  const foliage = findFoliage(grid);
  checkView(grid, foliage);
  checkFarSide(row, foliage);
  const centre = findCentre(grid, foliage, row);
  const leafColumns = leafColumnsOf(grid, foliage, centre);
  checkLeaves(leafColumns);
  const measures = measureColumns(leafColumns, {
    walkedM: row.walkedM,
    plantSpacingM,
    calibration,
  });
  checkThickness(measures);
  checkMarkedRow(row, grid, centre, measures);
  return { ...measures, cloud: rowCloud(grid, foliage, centre) };
}
