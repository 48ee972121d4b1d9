export const ROME = 'Europe/Rome';

export const withIntervals = (reentryHours, preHarvestDays) => ({ reentryHours, preHarvestDays });

/** Done on 1 September, ending at noon in Rome. */
export const doneSpray = (products, fields) => ({
  id: 'spray',
  type: 'spray',
  status: 'done',
  plannedFor: '2026-08-30',
  doneOn: '2026-09-01',
  doneAt: '2026-09-01T10:00:00.000Z',
  startTime: null,
  endTime: null,
  products,
  confirmedBy: null,
  corrections: [],
  ...fields,
});

export const plannedWork = (type, plannedFor, fields) =>
  doneSpray([], {
    id: `${type} ${plannedFor}`,
    type,
    status: 'planned',
    plannedFor,
    doneOn: null,
    doneAt: null,
    ...fields,
  });
