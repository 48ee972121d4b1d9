import { inThisSeason, seasonBasis } from '@leafwall/core/advice/modelChoice.js';
import { riskBasis, riskOnDays } from '@leafwall/core/advice/risk.js';
import { riskSummary } from '@leafwall/core/advice/riskSummary.js';
import { addDays } from '@leafwall/core/time/days.js';
import { SHOWN_PAST_DAYS } from '@leafwall/core/weather/forecast.js';
import { boundsOfDay } from '@leafwall/core/weather/rainSeries.js';
import { range } from 'd3-array';
import { alertDays } from './alertDays.js';
import { assessRisk, seasonWeather } from './assessRisk.js';
import { seasonProgress } from './seasonProgress.js';
import { weekAhead } from './weekAhead.js';

function withPastWeek(week, timeZone) {
  const pastDays = range(-SHOWN_PAST_DAYS, 0).map((back) => addDays(week[0].day, back));
  return {
    days: [...pastDays, ...week.map(({ day }) => day)],
    startsAt: boundsOfDay(pastDays[0], timeZone).startsAt,
    endsAt: week.at(-1).endsAt,
  };
}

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
  const shown = withPastWeek(week, plot.timeZone);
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
