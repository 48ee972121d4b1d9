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

function hourlyRisk(model, hours, plot) {
  const riskFrom = (someHours) => {
    const days = splitIntoDays(someHours, plot.timeZone);
    return HOURLY_ENGINES[model.kind](model, { hours: someHours, days }, plot);
  };
  const risk = riskFrom(hours);
  if (!hasGaps(hours)) return risk;
  const worstCase = riskFrom(worstCaseHours(model, hours));
  return { ...risk, days: unknownWhereInDoubt(risk.days, worstCase.days) };
}

/** `daysFrom` for the days of these hours, after the `earlierDays` that were kept. */
export const seasonWeather = (hours, timeZone, earlierDays = []) =>
  consecutiveDays(mergedDays(earlierDays, splitIntoDays(hours, timeZone).map(weatherOfDay)));

/** Runs each model of the plot that is on and has its start date, over consecutive hours. */
export function assessRisk(plot, hours, daysFrom = seasonWeather(hours, plot.timeZone)) {
  const leafless = plot.growthStage === 'dormant' && DECIDUOUS_CROPS.includes(plot.crop);
  const riskOf = (model) =>
    model.kind === 'degreeDays'
      ? degreeDayRisk(model, { days: splitIntoDays(hours, plot.timeZone), daysFrom }, plot)
      : hourlyRisk(model, hours, plot);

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
