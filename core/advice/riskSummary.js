import { addDays, dayOf } from '../time/days.js';
import { remembered } from '../time/remembered.js';
import { shownDays } from '../weather/forecast.js';
import { boundsOfDay, rainSeries } from '../weather/rainSeries.js';
import { packSprayHours } from '../weather/sprayHours.js';
import { seasonBasis } from './modelChoice.js';
import { PEST_KINDS, RECENT_INFECTION_DAYS, riskBasis, riskOnDays } from './risk.js';

const weekFrom = remembered((today, timeZone) =>
  shownDays(boundsOfDay(today, timeZone).startsAt, timeZone),
);

/** Whether missing weather could hide an infection that a spray might still stop. */
function hasRecentGap(models, today) {
  const since = addDays(today, -RECENT_INFECTION_DAYS);
  const isGap = ({ day, index }) => index === null && day >= since && day < today;
  return models.some(({ kind, days }) => !PEST_KINDS.includes(kind) && days.some(isGap));
}

/**
 * All that advice needs of a plot's weather and risk, in under 4 kB. The server stores it in the
 * plot's summary, so that the list of plots and Today read no forecast.
 */
export function riskSummary(plot, { hours, fetchedAt, sample, credit }, models, now) {
  const week = weekFrom(dayOf(now, plot.timeZone), plot.timeZone);
  const days = week.map((day) => ({ day, endsAt: boundsOfDay(day, plot.timeZone).endsAt }));
  return {
    basis: riskBasis(plot),
    seasonBasis: seasonBasis(plot),
    fetchedAt,
    sample,
    credit,
    days,
    models: models.map((model) => ({
      id: model.id,
      kind: model.kind,
      outOfSeason: model.outOfSeason,
      indexes: riskOnDays(model, week).map(({ index }) => index),
      infections: model.infections,
    })),
    hasRecentGap: hasRecentGap(models, week[0]),
    rain: rainSeries(hours),
    sprayHours: packSprayHours(hours, now, days.at(-1).endsAt),
  };
}
