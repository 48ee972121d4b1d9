import { HIGH_RISK, MAX_RISK, unknownRisk } from '@leafwall/core/advice/risk.js';
import { meanOf, readingsOf } from '@leafwall/core/weather/forecast.js';
import { missingHours } from './missingHours.js';
import { riskIndex } from './riskIndex.js';

const HARSH_DAY_MOST_RISK = 30;

function harshWeather({ harmfulHeatC, harmfulDrynessPct }, hours) {
  const tempC = Math.max(...readingsOf(hours, 'tempC'));
  const rhPct = meanOf(hours, 'rhPct');
  const drivers = [];
  if (tempC >= harmfulHeatC) drivers.push({ code: 'harmfulHeat', tempC });
  if (harmfulDrynessPct && rhPct <= harmfulDrynessPct) drivers.push({ code: 'dryAir', rhPct });
  return drivers;
}

function riskOn(model, { day, hours }) {
  const missing = missingHours(hours, ['tempC']);
  if (missing.tooMany) return unknownRisk(day);

  const [minC, maxC] = model.activeC;
  const active = hours.filter(({ tempC }) => tempC >= minC && tempC <= maxC).length;
  const harsh = harshWeather(model, hours);
  const index = Math.min(
    riskIndex(active / model.activeHours, model.fullRiskAt),
    harsh.length > 0 ? HARSH_DAY_MOST_RISK : MAX_RISK,
  );
  const drivers = [
    { code: 'activeHours', hours: active, minC, maxC },
    ...harsh,
    ...missing.drivers,
  ];
  if (index >= HIGH_RISK) drivers.push({ code: 'checkTraps' });
  return { day, index, drivers };
}

/** How much of each day suits egg laying. It says nothing of how many insects there are. */
export const insectRisk = (model, { days }) => ({
  days: days.map((day) => riskOn(model, day)),
  infections: [],
});
