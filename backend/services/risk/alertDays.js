import { HIGH_RISK } from '@leafwall/core/advice/risk.js';

const isHigh = (risk) => risk?.index >= HIGH_RISK;

// A protective spray goes on before the infection, so a day's alert also names the next day's.
function warningsOf({ id, kind, days }, day) {
  const today = days.findIndex((risk) => risk.day === day);
  const first = isHigh(days[today]) ? today : today + 1;
  if (today === -1 || !isHigh(days[first])) return [];
  let last = first;
  while (isHigh(days[last + 1])) last += 1;
  const isNew = !isHigh(days[first - 1]);
  return [{ model: id, kind, firstDay: days[first].day, lastDay: days[last].day, isNew }];
}

/** The days of the `week` that get an alert, each with its one list of `warnings`. */
export const alertDays = (models, week) =>
  week
    .map((each) => ({ ...each, warnings: models.flatMap((model) => warningsOf(model, each.day)) }))
    .filter(({ warnings }) => warnings.length > 0);
