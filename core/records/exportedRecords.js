import { isDoneSpray, operationDay } from '../spraying/intervals.js';
import { dayOf, instantOf } from '../time/days.js';

const timedBy = (field) => ({
  dayOf: (record, plot) => dayOf(record[field], plot.timeZone),
  isIn: (record, { start, end }) => record[field] >= start && record[field] < end,
});

const workIsIn = (work, { from, to }) => operationDay(work) >= from && operationDay(work) <= to;

/** The contents of an export that are dated records: where they are kept, and each one's day. */
export const DATED_CONTENTS = {
  scans: { collection: 'scans', ...timedBy('capturedAt') },
  observations: { collection: 'observations', ...timedBy('capturedAt') },
  doses: { collection: 'doses', ...timedBy('createdAt') },
  operations: { collection: 'operations', dayOf: operationDay, isIn: workIsIn },
  sprays: {
    collection: 'operations',
    dayOf: operationDay,
    isIn: (work, period) => isDoneSpray(work) && workIsIn(work, period),
  },
  trapCounts: {
    collection: 'trapCounts',
    dayOf: ({ day }) => day,
    isIn: ({ day }, { from, to }) => day >= from && day <= to,
  },
};

/** A range of days with its open ends filled in. */
export const closedRange = ({ from, to }) => ({
  from: from ?? '1900-01-01',
  to: to ?? '2999-12-31',
});

function periodOf(range, timeZone) {
  const { from, to } = closedRange(range);
  return {
    from,
    to,
    start: instantOf(from, '00:00', timeZone),
    end: instantOf(to, '24:00', timeZone),
  };
}

/**
 * The records of one content that belong to `plots`, as `{ record, plot }`. The range includes both
 * of its days, on each plot's clock, and a null end is open.
 */
export function exportedRecords(content, { plots, ...collections }, range) {
  const { collection, isIn } = DATED_CONTENTS[content];
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const timeZones = [...new Set(plots.map((plot) => plot.timeZone))];
  const periods = new Map(timeZones.map((timeZone) => [timeZone, periodOf(range, timeZone)]));

  return collections[collection]
    .map((record) => ({ record, plot: plotsById.get(record.plotId) }))
    .filter(({ record, plot }) => plot && isIn(record, periods.get(plot.timeZone)));
}
