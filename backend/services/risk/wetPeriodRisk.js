import { HIGH_RISK, unknownRisk } from '@leafwall/core/advice/risk.js';
import { splitIntoDays } from '@leafwall/core/time/hours.js';
import { meanOf, totalOf } from '@leafwall/core/weather/forecast.js';
import { missingHours } from './missingHours.js';
import { ROUNDING_ERROR } from './riskIndex.js';
import { infectionsIn, wetSpells } from './wetSpells.js';

function spellDrivers(model, peak, dayStartsAt) {
  if (!peak) return [];
  if (peak.neededHours === Infinity) return [{ code: 'wrongTemperature' }];
  const drivers = [
    { code: 'wetHours', hours: peak.countedHours, tempC: peak.tempC },
    { code: 'wetHoursNeeded', hours: peak.neededHours },
  ];
  if (peak.startsAt < dayStartsAt) drivers.push({ code: 'beganEarlier' });
  if (peak.rainMm > 0) drivers.push({ code: 'rain', rainMm: peak.rainMm });
  if (peak.lacksRain) drivers.push({ code: 'lacksRain', rainMm: model.leastRainMm });
  return drivers;
}

// The "3-10" rule of downy mildew. We cannot see the shoots, so it is a hint and gates nothing.
function primaryInfectionDrivers({ primaryInfection: rule }, hours, hoursBefore = []) {
  if (!rule) return [];
  const rainTodayMm = totalOf(hours, 'rainMm');
  const rainMm = rainTodayMm + totalOf(hoursBefore, 'rainMm');
  const soaked = rainTodayMm > 0 && rainMm + ROUNDING_ERROR >= rule.rainMm;
  return soaked && meanOf(hours, 'tempC') >= rule.minC
    ? [{ code: 'primaryInfection', rainMm }]
    : [];
}

/** A day's index is the highest that any wet spell reaches during it. */
export function wetPeriodRisk(model, { days, hours: allHours }, { timeZone }) {
  const spells = wetSpells(model, allHours);
  const stepsOn = new Map(
    splitIntoDays(spells.flat(), timeZone).map(({ day, hours }) => [day, hours]),
  );

  function riskOn({ day, hours }, position) {
    const steps = stepsOn.get(day) ?? [];
    const index = Math.max(0, ...steps.map((step) => step.index));
    const missing = missingHours(hours, ['tempC', 'leafWetMin']);
    // Missing hours can hide an infection, but cannot undo one.
    if (missing.tooMany && index < HIGH_RISK) return unknownRisk(day);

    const peak = steps.findLast((step) => step.index === index);
    const drivers = [
      ...spellDrivers(model, peak, hours[0].time),
      ...primaryInfectionDrivers(model, hours, days[position - 1]?.hours),
      ...missing.drivers,
    ];
    return { day, index, drivers: drivers.length > 0 ? drivers : [{ code: 'dry' }] };
  }

  return {
    days: days.map(riskOn),
    infections: infectionsIn(spells, ({ index }) => index >= HIGH_RISK),
  };
}
