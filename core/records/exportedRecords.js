import { operationDay } from '../agronomy/intervals.js';
import { dayOf } from '../time/days.js';

const captureDay = (record, plot) => dayOf(record.capturedAt, plot.timeZone);

/** The contents of an export that are dated records: where they are kept, and each one's day. */
export const DATED_CONTENTS = {
  scans: { collection: 'scans', dayOf: captureDay },
  observations: { collection: 'observations', dayOf: captureDay },
  doses: { collection: 'doses', dayOf: (dose, plot) => dayOf(dose.createdAt, plot.timeZone) },
  operations: { collection: 'operations', dayOf: operationDay },
  sprays: {
    collection: 'operations',
    dayOf: operationDay,
    belongs: ({ type, status }) => type === 'spray' && status === 'done',
  },
};

/**
 * The records of one content as `{ record, plot }`. The range includes both of its days, on each
 * plot's clock, and a null end is open. The phone counts with this and the server exports with it.
 */
export function exportedRecords(content, { plots, ...collections }, { from, to }) {
  const { collection, dayOf: dayOfRecord, belongs = () => true } = DATED_CONTENTS[content];
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));

  function inRange({ record, plot }) {
    if (!from && !to) return true;
    const day = dayOfRecord(record, plot);
    return day >= (from ?? day) && day <= (to ?? day);
  }

  return collections[collection]
    .filter((record) => plotsById.has(record.plotId) && belongs(record))
    .map((record) => ({ record, plot: plotsById.get(record.plotId) }))
    .filter(inRange);
}
