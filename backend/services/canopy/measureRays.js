import { Refusal } from '@leafwall/core/records/Refusal.js';
import { findCentrePlane } from './centrePlane.js';
import { densityGrid } from './densityGrid.js';
import { isolateRow } from './isolateRow.js';
import { measureFoliage } from './measureFoliage.js';
import { checkFraming, checkLeaves, checkThickness } from './rowChecks.js';
import { rowCloud } from './rowCloud.js';
import { findTrunks } from './trunks.js';

/** The uncalibrated measures and the cloud of one straight section, from each stereo pair's fan of rays. */
export function measureRays(row, fans, maxPoints) {
  const grid = densityGrid(row, fans);
  const box = isolateRow(grid);
  checkLeaves(grid, box);
  checkFraming(grid, box);
  const plane = findCentrePlane(grid, box, findTrunks(grid, box, row.markerCentre));
  if (!plane) throw new Refusal('walk.noFoliage');
  const measures = measureFoliage(grid, box, plane);
  checkThickness(measures);
  return { ...measures, cloud: rowCloud({ grid, box, plane, fans }, maxPoints) };
}
