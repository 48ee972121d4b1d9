import { group, index } from 'd3-array';
import { weakMapMemoize } from 'reselect';
import { useRecords } from '../data/useRecords';

// Every card of a list asks for these, so they are built once for each change of the records.
const lookUps = weakMapMemoize((plots, operations) => {
  const plotsById = index(plots, ({ id }) => id);
  const operationsByPlot = group(operations, ({ plotId }) => plotId);
  return {
    plotOf: ({ plotId }) => plotsById.get(plotId),
    operationsOf: ({ id }) => operationsByPlot.get(id) ?? [],
  };
});

/** `plotOf(operation)` and `operationsOf(plot)`, in the open workspace. */
export const useWorkByPlot = () =>
  lookUps(useRecords('plots').records, useRecords('operations').records);
