import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { riskSummary } from '@leafwall/core/advice/riskSummary.js';
import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { addDays, addHours } from '@leafwall/core/time/days.js';
import { sampleFields } from './sampleRecords.mjs';
import { fair, hoursFrom } from './weatherHours.mjs';

const TODAY = '2026-06-15';
const PAST_HOURS = 14 * 24;

/** An instant, in hours from the midnight at which today began. */
export const at = (hour) => addHours(`${TODAY}T00:00:00.000Z`, hour);
export const NOW = at(8);

export const vineyard = (fields) =>
  sampleFields('plots', { id: 'hill', timeZone: 'UTC', ...fields });

/** Three weeks of fair weather around today, but for the `changes`, by hour. */
export function hoursWith(changes = {}) {
  const hours = fair(PAST_HOURS + 8 * 24);
  return hoursFrom(
    at(-PAST_HOURS),
    hours.map((hour, position) => ({ ...hour, ...changes[position - PAST_HOURS] })),
  );
}

/** A spray against downy mildew that took the hour from `hour`. */
export const sprayAt = (hour, product, fields) => ({
  plotId: 'hill',
  type: 'spray',
  status: 'done',
  doneOn: at(hour).slice(0, 10),
  doneAt: at(hour + 1),
  startTime: at(hour).slice(11, 16),
  endTime: at(hour + 1).slice(11, 16),
  products: [{ target: 'downyMildew', action: 'contact', reentryHours: 0, ...product }],
  ...fields,
});

/** Leaves wet for six hours from `hour`, which meet the conditions after three. */
export const infectionAt = (hour) => ({
  startsAt: at(hour),
  metAt: at(hour + 3),
  endsAt: at(hour + 6),
});

/** A model with `indexes` from today on, and 0 on the rest of the week's days. */
export const modelWith = ({ indexes = [], ...fields }) => ({
  id: 'downyMildew',
  kind: 'wetPeriod',
  outOfSeason: false,
  infections: [],
  days: Array.from({ length: 7 }, (_, ahead) => ({
    day: addDays(TODAY, ahead),
    index: ahead < indexes.length ? indexes[ahead] : 0,
  })),
  ...fields,
});

/** The summary that the server writes at NOW. */
export const storedRisk = (models, weather, plot = vineyard()) =>
  riskSummary(plot, { hours: hoursWith(weather), fetchedAt: NOW, sample: false }, models, NOW);

export const riskAt = (now, models, weather) =>
  heldRisk(storedRisk(models, weather), vineyard(), now);

export const adviceAt = (now, models, { weather, ...records } = {}) =>
  sprayAdvice({
    plot: vineyard(),
    risk: riskAt(now, models, weather),
    now,
    operations: [],
    gaugeReadings: [],
    ...records,
  });
