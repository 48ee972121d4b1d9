import { byPlot } from '@leafwall/core/records/byPlot.js';
import { index } from 'd3-array';
import { weakMapMemoize } from 'reselect';
import { useRecords } from '../data/useRecords';

// Every card of a list asks for these, so they are built once for each change of the records.
const lookUps = weakMapMemoize((plots, operations) => {
  const plotsById = index(plots, ({ id }) => id);
  return {
    plotOf: ({ plotId }) => plotsById.get(plotId),
    operationsOf: ({ id }) => byPlot(operations)(id),
  };
});

/** `plotOf(operation)` and `operationsOf(plot)`, in the open workspace. */
export const useWorkByPlot = () =>
  lookUps(useRecords('plots').records, useRecords('operations').records);
