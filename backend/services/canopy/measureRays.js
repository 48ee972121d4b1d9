import { Refusal } from '@leafwall/core/records/Refusal.js';
import { findCentrePlane } from './centrePlane.js';
import { densityGrid } from './densityGrid.js';
import { isolateRow } from './isolateRow.js';
import { measureFoliage } from './measureFoliage.js';
import { profilesOf } from './profiles.js';
import {
  checkCentre,
  checkCoverage,
  checkFarSide,
  checkFraming,
  checkLeaves,
  checkMarkedRow,
  checkMeasures,
} from './rowChecks.js';
import { rowCloud } from './rowCloud.js';
import { findTrunks } from './trunks.js';

function sharesOfHits(grid, box) {
  const [hits, leafHits, likelyLeafHits] = [grid.hits, grid.leafHits, grid.likelyLeafHits].map(
    (counts) => profilesOf(grid, counts, box).total,
  );
  return { leafShare: leafHits / hits, confirmedShare: leafHits / likelyLeafHits };
}

/** The uncalibrated measures and the cloud of one straight section, from its fans of rays. */
export function measureRays(row, fans, maxPoints) {
  checkCoverage(row, fans);
  const grid = densityGrid(row, fans);
  const box = isolateRow(grid);
  const shares = sharesOfHits(grid, box);
  checkLeaves(shares);
  const trunks = findTrunks(grid, box, row.markerCentre);
  const plane = findCentrePlane(grid, box, trunks);
  if (!plane) throw new Refusal('walk.noFoliage');
  const measures = measureFoliage(grid, box, plane, shares.confirmedShare);
  checkMeasures(measures);
  checkMarkedRow(row, plane, measures);
  checkFraming(grid, box);
  checkFarSide(row, grid, box);
  checkCentre(plane, trunks);
  return { ...measures, cloud: rowCloud({ grid, box, plane, fans }, maxPoints) };
}
