import { inThisSeason, seasonBasis } from '@leafwall/core/advice/modelChoice.js';
import { riskBasis, riskOnDays } from '@leafwall/core/advice/risk.js';
import { riskSummary } from '@leafwall/core/advice/riskSummary.js';
import { alertDays } from './alertDays.js';
import { assessRisk, seasonWeather } from './assessRisk.js';
import { seasonProgress } from './seasonProgress.js';
import { bothWeeks, weekAhead } from './weekAhead.js';

const within = ({ days, startsAt, endsAt }, model) => ({
  ...model,
  days: riskOnDays(model, days),
  infections: model.infections.filter((event) => event.endsAt > startsAt && event.metAt < endsAt),
});

/**
 * What a weather record means for a plot: its `risks` over the past week and the coming one, their
 * `summary` for the lists of plots, and the `alerts`.
 */
export function weekOutlook(storedPlot, weather, now) {
  const { fetchedAt, sample, credit } = weather;
  const week = weekAhead(now, storedPlot.timeZone);
  const today = week[0].day;
  const plot = inThisSeason(storedPlot, today);
  // The provider stamps rain with the end of its hour, so the last hour never has any.
  const hours = weather.hours.slice(0, -1);
  const daysFrom = seasonWeather(hours, plot.timeZone, weather.days);
  const assessed = assessRisk(plot, hours, daysFrom);
  const shown = bothWeeks(today, plot.timeZone);
  const models = assessed.map((model) => within(shown, model));
  return {
    risks: {
      basis: riskBasis(storedPlot),
      seasonBasis: seasonBasis(storedPlot),
      fetchedAt,
      sample,
      credit,
      models,
      season: seasonProgress(plot, daysFrom, today),
    },
    summary: riskSummary(storedPlot, weather, models, now),
    alerts: alertDays(assessed, week),
  };
}
