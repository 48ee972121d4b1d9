import { isInBloom, USUAL_BLIGHT_NEARBY } from '@leafwall/core/advice/modelChoice.js';
import { HIGH_RISK, unknownRisk } from '@leafwall/core/advice/risk.js';
import { addDays } from '@leafwall/core/time/days.js';
import { fromMetric } from '@leafwall/core/units/quantities.js';
import { readingsOf } from '@leafwall/core/weather/forecast.js';
import { sum } from 'd3-array';
import { missingHours } from './missingHours.js';
import { riskIndex } from './riskIndex.js';
import { infectionsIn, wetSpells } from './wetSpells.js';

function valueOfHour({ valueOfHourByF, firstValueAtF }, tempC) {
  const tempF = Math.round(fromMetric('temperature', tempC, 'us'));
  return valueOfHourByF[tempF - firstValueAtF] ?? 0;
}

/** CougarBlight: four warm days let the bacteria multiply on open flowers, and wetting infects. */
export function fireBlightRisk(model, { days, hours: allHours }, plot) {
  const highFrom = model.highFromByBlightNearby[plot.blightNearby ?? USUAL_BLIGHT_NEARBY];
  const valueOfDay = ({ hours }) =>
    sum(readingsOf(hours, 'tempC'), (tempC) => valueOfHour(model, tempC));
  const values = days.map(valueOfDay);
  const bloomedEarlier = isInBloom(plot, addDays(days[0].day, -1));

  const spells = wetSpells(model, allHours);
  const wetEnough = spells.flat().filter(({ countedHours }) => countedHours >= model.wetness.hours);
  const wetEnoughAt = new Set(wetEnough.map(({ time }) => time));

  function riskOn({ day, hours }, position) {
    if (!isInBloom(plot, day)) return { day, index: 0, drivers: [{ code: 'noBloom' }] };
    const points = sum(values.slice(Math.max(0, position + 1 - model.summedDays), position + 1));
    const wet = hours.some(({ time }) => wetEnoughAt.has(time));
    const reached = riskIndex(points / highFrom, model.fullRiskAt);
    const index = wet ? reached : Math.min(reached, HIGH_RISK - 1);
    const missing = missingHours(hours, ['tempC', 'leafWetMin']);
    const lacksDays = bloomedEarlier && position + 1 < model.summedDays;
    if ((missing.tooMany || lacksDays) && index < HIGH_RISK) return unknownRisk(day);

    const drivers = [
      { code: 'blossomHeat', points },
      { code: 'blossomHeatNeeded', points: highFrom },
      { code: wet ? 'flowersWet' : 'flowersDry', hours: model.wetness.hours },
      ...missing.drivers,
    ];
    return { day, index, drivers };
  }

  const risks = days.map(riskOn);
  const highDays = days.filter((_, position) => risks[position].index >= HIGH_RISK);
  const highAt = new Set(highDays.flatMap(({ hours }) => hours.map(({ time }) => time)));
  const infects = ({ time }) => wetEnoughAt.has(time) && highAt.has(time);
  return { days: risks, infections: infectionsIn(spells, infects) };
}
