import { assessRisk } from '@leafwall/backend/services/risk/assessRisk.js';
import { modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { CROPS } from '@leafwall/core/records/enums.js';
import { hoursFrom } from './weatherHours.mjs';

export const FIRST_DAY = '2026-06-01';

/** A plot's risks over runs of hours that start with `FIRST_DAY`. */
export const assess = (plot, ...runs) =>
  assessRisk({ timeZone: 'UTC', ...plot }, hoursFrom(`${FIRST_DAY}T00:00:00.000Z`, ...runs));

/** One model's risk, for a plot of its crop that has these `settings`. */
export function riskWith(settings, id, ...runs) {
  const crop = CROPS.find((each) => modelsOf({ crop: each }).some((model) => model.id === id));
  const plot = { crop, modelSwitches: { [id]: true }, ...settings };
  return assess(plot, ...runs).find((model) => model.id === id);
}

export const riskOf = (id, ...runs) => riskWith({}, id, ...runs);
export const indexesOf = (id, ...runs) => riskOf(id, ...runs).days.map(({ index }) => index);
