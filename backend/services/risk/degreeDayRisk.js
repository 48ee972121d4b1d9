import { HIGH_RISK, MAX_RISK } from '@leafwall/core/advice/risk.js';
import { singleSine } from '@leafwall/core/weather/degreeDays.js';

const RISK_BETWEEN_TREATMENTS = 20;
/** Without this, a generation that autumn cuts short would stay high until the new year. */
const TOO_COLD = { days: 7, belowDegreeDays: 4 };

/** The treatment that is under way or comes next, and whether it is only an `estimated` repeat. */
function treatmentAt({ treatments, generation }, degreeDays) {
  const published = treatments.find(({ until }) => degreeDays <= until);
  if (published) return published;
  const { from, peak, until } = treatments.at(-1);
  const later = Math.ceil((degreeDays - until) / generation) * generation;
  return { from: from + later, peak: peak + later, until: until + later, estimated: true };
}

/** 60 at both ends of a treatment, and 100 at its peak. */
function indexWithin({ from, peak, until }, degreeDays) {
  const share = Math.min(
    (degreeDays - from) / (peak - from),
    (until - degreeDays) / (until - peak),
  );
  return Math.floor(HIGH_RISK + (MAX_RISK - HIGH_RISK) * share);
}

function indexAndCause(treatment, { degreeDays, coldDays }) {
  if (degreeDays < treatment.from) {
    return [RISK_BETWEEN_TREATMENTS, { code: 'treatFrom', degreeDays: treatment.from }];
  }
  if (coldDays >= TOO_COLD.days) return [RISK_BETWEEN_TREATMENTS, { code: 'tooColdToDevelop' }];
  return [indexWithin(treatment, degreeDays), { code: 'treatUntil', degreeDays: treatment.until }];
}

function riskOf(model, day, sum) {
  const { degreeDays, estimatedDays } = sum;
  const treatment = treatmentAt(model, degreeDays);
  const [index, cause] = indexAndCause(treatment, sum);
  const drivers = [{ code: 'degreeDays', degreeDays }, cause];
  if (treatment.estimated) drivers.push({ code: 'laterGeneration' });
  if (estimatedDays > 0) drivers.push({ code: 'daysEstimated', days: estimatedDays });
  if (index >= HIGH_RISK) drivers.push({ code: 'checkTraps' });
  return { day, index, degreeDays, drivers };
}

function sumsByDay(model, dailyWeather) {
  const sums = new Map();
  let [total, coldDays, estimatedDays] = [0, 0, 0];
  for (const weather of dailyWeather) {
    const heat = singleSine(weather, model);
    total += heat;
    coldDays = heat < TOO_COLD.belowDegreeDays ? coldDays + 1 : 0;
    if (weather.estimated) estimatedDays += 1;
    sums.set(weather.day, { degreeDays: Math.round(total * 100) / 100, coldDays, estimatedDays });
  }
  return sums;
}

/** When an insect's young emerge, by the degree-days from the day of its first catch, inclusive. */
export function degreeDayRisk(model, { days, daysFrom }, plot) {
  const firstCatch = plot.firstCatches[model.id];
  const sums = sumsByDay(model, daysFrom(firstCatch));

  function riskOn({ day }) {
    if (sums.has(day)) return riskOf(model, day, sums.get(day));
    const code = day < firstCatch ? 'beforeFirstCatch' : 'daysMissing';
    return { day, index: null, degreeDays: null, drivers: [{ code }] };
  }

  return { days: days.map(riskOn), infections: [] };
}
