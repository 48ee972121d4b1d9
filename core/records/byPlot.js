import { weakMapMemoize } from 'reselect';

const NONE = [];

/** Gives a function from a plot's id to those of `records` that are the plot's. */
export const byPlot = weakMapMemoize((records) => {
  const lists = new Map();
  for (const record of records) {
    if (!lists.has(record.plotId)) lists.set(record.plotId, []);
    lists.get(record.plotId).push(record);
  }
  return (plotId) => lists.get(plotId) ?? NONE;
});
