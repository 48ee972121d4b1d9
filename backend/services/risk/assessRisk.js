import { hasStartDate, isModelOn, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { DECIDUOUS_CROPS } from '@leafwall/core/records/enums.js';
import { splitIntoDays } from '@leafwall/core/time/hours.js';
import { RISK_MODELS } from '../../data/riskModels.js';
import { consecutiveDays, mergedDays, weatherOfDay } from '../weather/dailyWeather.js';
import { degreeDayRisk } from './degreeDayRisk.js';
import { fireBlightRisk } from './fireBlightRisk.js';
import { insectRisk } from './insectRisk.js';
import { hasGaps, unknownWhereInDoubt, worstCaseHours } from './missingHours.js';
import { powderyMildewRisk } from './powderyMildewRisk.js';
import { wetPeriodRisk } from './wetPeriodRisk.js';

const HOURLY_ENGINES = {
  wetPeriod: wetPeriodRisk,
  pressure: powderyMildewRisk,
  insect: insectRisk,
  blossom: fireBlightRisk,
};

function hourlyRisk(model, weather, plot) {
  const engine = HOURLY_ENGINES[model.kind];
  const risk = engine(model, weather, plot);
  if (!weather.hasGaps) return risk;
  const hours = worstCaseHours(model, weather.hours);
  const worstCase = engine(model, { hours, days: splitIntoDays(hours, plot.timeZone) }, plot);
  return { ...risk, days: unknownWhereInDoubt(risk.days, worstCase.days) };
}

/** `daysFrom` for the days of these hours, after the `earlierDays` that were kept. */
export const seasonWeather = (hours, timeZone, earlierDays = []) =>
  consecutiveDays(mergedDays(earlierDays, splitIntoDays(hours, timeZone).map(weatherOfDay)));

/** Runs each model of the plot that is on and has its start date, over consecutive hours. */
export function assessRisk(plot, hours, daysFrom = seasonWeather(hours, plot.timeZone)) {
  const leafless = plot.growthStage === 'dormant' && DECIDUOUS_CROPS.includes(plot.crop);
  const days = splitIntoDays(hours, plot.timeZone);
  const weather = { hours, days, daysFrom, hasGaps: hasGaps(hours) };
  const riskOf = (model) =>
    model.kind === 'degreeDays'
      ? degreeDayRisk(model, weather, plot)
      : hourlyRisk(model, weather, plot);

  return modelsOf(plot)
    .filter((choice) => isModelOn(plot, choice.id) && hasStartDate(plot, choice))
    .map((choice) => RISK_MODELS.find(({ id }) => id === choice.id))
    .map((model) => {
      const { id, kind, source, experimental = false } = model;
      const outOfSeason = leafless && !model.infectsBuds;
      const risk = outOfSeason ? { days: [], infections: [] } : riskOf(model);
      return { id, kind, source, experimental, outOfSeason, ...risk };
    });
}
