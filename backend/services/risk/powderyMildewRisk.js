import { HIGH_RISK, MAX_RISK, unknownRisk } from '@leafwall/core/advice/risk.js';
import { PAST_DAYS } from '@leafwall/core/weather/forecast.js';
import { missingHours } from './missingHours.js';

const MILD = { minC: 21, maxC: 30 };
const MILD_HOURS_NEEDED = 6;
const HARMFUL_HEAT_C = 35;
const GAIN = 20;
const LOSS = 10;

function longestMildRun(hours) {
  let longest = 0;
  let run = 0;
  for (const { tempC } of hours) {
    run = tempC >= MILD.minC && tempC <= MILD.maxC ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

function changeOf({ index, started }, favourable, hot) {
  if (favourable && started && hot) {
    return [GAIN - LOSS, { code: 'mildButHot', maxC: HARMFUL_HEAT_C, points: GAIN - LOSS }];
  }
  if (favourable) return [GAIN, { code: 'mildDay', hours: MILD_HOURS_NEEDED, points: GAIN }];
  if (started) return [-LOSS, { code: 'notMildDay', hours: MILD_HOURS_NEEDED, points: LOSS }];
  return [-index, { code: 'notStarted', hours: MILD_HOURS_NEEDED }];
}

/** The Gubler-Thomas index: three favourable days in a row start it, then each day moves it. */
export function powderyMildewRisk(model, { days }) {
  let epidemic = { index: 0, started: false };
  let unknownDays = 0;

  function riskOn({ day, hours }) {
    const missing = missingHours(hours, ['tempC']);
    unknownDays = missing.tooMany ? unknownDays + 1 : 0;
    // The index outlasts a short gap, but last season's says nothing of this one.
    if (unknownDays > PAST_DAYS) epidemic = { index: 0, started: false };
    if (missing.tooMany) return unknownRisk(day);

    const mildHours = longestMildRun(hours);
    const hot = hours.some(({ tempC }) => tempC >= HARMFUL_HEAT_C);
    const [change, cause] = changeOf(epidemic, mildHours >= MILD_HOURS_NEEDED, hot);
    const index = Math.min(MAX_RISK, Math.max(0, epidemic.index + change));
    epidemic = { index, started: epidemic.started || index >= HIGH_RISK };
    const drivers = [{ code: 'mildHours', hours: mildHours, ...MILD }, cause, ...missing.drivers];
    return { day, index, drivers };
  }

  return { days: days.map(riskOn), infections: [] };
}
