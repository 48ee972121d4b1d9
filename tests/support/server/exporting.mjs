import { makeExport } from '@leafwall/backend/services/exports/makeExport.js';
import { makeMap } from '@leafwall/backend/services/maps/makeMap.js';
import { exportRequestSchema } from '@leafwall/core/records/schemas/exportRequest.js';
import { mixProductSchema } from '@leafwall/core/records/schemas/mixProduct.js';
import { fiveScans, NOW, plotOf } from '../mappedPlots.mjs';
import { sampleFields } from '../sampleRecords.mjs';

export const AWKWARD_NAME = 'Côte "A", nord';

export const recordOf = (collection, fields) =>
  sampleFields(collection, { id: collection, plotId: 'plot', createdAt: NOW, ...fields });

export const productOf = (name, dosePerHa, unit) =>
  mixProductSchema.cast({ name, dosePerHa, unit });

/** Runs an export with no database. `recipes` are the maps that were built beforehand. */
export function exportOf(format, contents, farm = {}) {
  const { plot = plotOf(), scans = fiveScans(), recipes = [], choices, media, ...others } = farm;
  const request = exportRequestSchema.validateSync({
    plotId: plot.id,
    format,
    contents,
    ...choices,
  });
  const records = {
    workspace: { name: 'Home farm' },
    author: { displayName: 'Ada' },
    plots: [plot],
    scans,
    maps: recipes.map((recipe) => makeMap(recipe, plot, scans).fields),
    observations: [],
    doses: [],
    operations: [],
    risks: [],
    ...others,
  };
  return makeExport(request, records, { media, now: NOW });
}
