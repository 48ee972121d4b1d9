import { dayOf } from '../time/days.js';
import { remembered } from '../time/remembered.js';
import { shownDays } from '../weather/forecast.js';
import { boundsOfDay, rainSeries } from '../weather/rainSeries.js';
import { packSprayHours } from '../weather/sprayHours.js';
import { seasonBasis } from './modelChoice.js';
import { highestRisk, riskBasis, riskOnDays } from './risk.js';

const weekFrom = remembered((today, timeZone) =>
  shownDays(boundsOfDay(today, timeZone).startsAt, timeZone),
);

function highestOn(day, models, timeZone) {
  const highest = highestRisk(models, [day]);
  const { endsAt } = boundsOfDay(day, timeZone);
  return { day, endsAt, index: highest?.index ?? null, model: highest?.model.id ?? null };
}

/**
 * All that advice needs of a plot's weather and risk, in about 3 kB. The server stores it in the
 * plot's summary, so that the list of plots and Today read no forecast.
 */
export function riskSummary(plot, { hours, fetchedAt, sample, credit }, models, now) {
  const week = weekFrom(dayOf(now, plot.timeZone), plot.timeZone);
  const days = week.map((day) => highestOn(day, models, plot.timeZone));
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
    rain: rainSeries(hours),
    sprayHours: packSprayHours(hours, now, days.at(-1).endsAt),
  };
}
