import { highestRisk, riskBasis, riskOnDays } from '@leafwall/core/advice/risk.js';
import { alertDays } from './alertDays.js';
import { assessRisk } from './assessRisk.js';
import { weekAhead } from './weekAhead.js';

const withinWeek = (model, week, now) => ({
  ...model,
  days: riskOnDays(
    model,
    week.map(({ day }) => day),
  ),
  infections: model.infections.filter(
    ({ metAt, endsAt }) => endsAt > now && metAt < week.at(-1).endsAt,
  ),
});

function badgeOn({ day, endsAt }, models) {
  const highest = highestRisk(models, [day]);
  return { endsAt, index: highest?.index ?? null, model: highest?.model.id ?? null };
}

/** What a forecast means for a plot: its `risks`, the home list's `badges` and the `alerts`. */
export function weekOutlook(plot, { hours, fetchedAt, sample, credit }, now) {
  const week = weekAhead(now, plot.timeZone);
  const assessed = assessRisk(plot, hours);
  const models = assessed.map((model) => withinWeek(model, week, now));
  const basis = riskBasis(plot);
  return {
    risks: { basis, fetchedAt, sample, credit, models },
    badges: { basis, days: week.map((day) => badgeOn(day, models)) },
    alerts: alertDays(assessed, week),
  };
}
