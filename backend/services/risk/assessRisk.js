import { DECIDUOUS_CROPS } from '@leafwall/core/records/enums.js';
import { splitIntoDays } from '@leafwall/core/time/hours.js';
import { RISK_MODELS } from '../../data/riskModels.js';
import { insectRisk } from './insectRisk.js';
import { powderyMildewRisk } from './powderyMildewRisk.js';
import { wetPeriodRisk } from './wetPeriodRisk.js';

const ENGINES = { wetPeriod: wetPeriodRisk, pressure: powderyMildewRisk, insect: insectRisk };

/** Runs every model of the plot's crop and species over consecutive hours. */
export function assessRisk({ crop, species, growthStage, timeZone }, hours) {
  const days = splitIntoDays(hours, timeZone);
  const leafless = growthStage === 'dormant' && DECIDUOUS_CROPS.includes(crop);

  return RISK_MODELS[crop]
    .filter(({ hosts }) => !species || !hosts || hosts.includes(species))
    .map((model) => {
      const { id, kind, source, experimental = false } = model;
      const outOfSeason = leafless && !model.infectsBuds;
      const risk = outOfSeason ? { days: [], infections: [] } : ENGINES[kind](model, days, hours);
      return { id, kind, source, experimental, outOfSeason, ...risk };
    });
}
