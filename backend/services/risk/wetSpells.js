import { HIGH_RISK } from '@leafwall/core/advice/risk.js';
import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { isWet } from '@leafwall/core/weather/forecast.js';
import { riskIndex, ROUNDING_ERROR } from './riskIndex.js';
import { wetHoursNeeded } from './wetHoursNeeded.js';

function progressOf(model, { startsAt, countedHours, degreeHours, rainMm }, time) {
  const tempC = degreeHours / countedHours;
  const neededHours = countedHours > 0 ? wetHoursNeeded(model.wetness, tempC) : Infinity;
  const lacksRain = rainMm + ROUNDING_ERROR < (model.leastRainMm ?? 0);
  const reached = riskIndex(countedHours / neededHours, model.fullRiskAt);
  const index = lacksRain ? Math.min(reached, HIGH_RISK - 1) : reached;
  return { time, index, startsAt, countedHours, tempC, neededHours, rainMm, lacksRain };
}

/**
 * The wet spells in consecutive hours, each as the list of the progress made by its wet hours.
 * A spell runs on across midnight and across dry breaks shorter than the model's `dryHoursToEnd`.
 */
export function wetSpells(model, hours) {
  const spells = [];
  let spell = null;
  let dryHours = 0;
  for (const hour of hours) {
    const wet = isWet(hour) && hour.tempC !== null;
    dryHours = wet ? 0 : dryHours + 1;
    if (dryHours >= model.dryHoursToEnd) spell = null;
    if (wet && !spell) {
      spell = { startsAt: hour.time, countedHours: 0, degreeHours: 0, rainMm: 0 };
      spells.push([]);
    }
    if (spell && hour.rainMm !== null) spell.rainMm += hour.rainMm;
    if (!wet) continue;

    if (!model.countsAt || model.countsAt(hour.tempC)) {
      spell.countedHours += 1;
      spell.degreeHours += hour.tempC;
    }
    spells.at(-1).push(progressOf(model, spell, hour.time));
  }
  return spells;
}

/** One infection for each of the `spells` that has a step which `infects`. */
export const infectionsIn = (spells, infects) =>
  spells
    .filter((spell) => spell.some(infects))
    .map((spell) => ({
      startsAt: spell[0].time,
      metAt: spell.find(infects).time,
      endsAt: new Date(Date.parse(spell.at(-1).time) + HOUR_MS).toISOString(),
    }));
