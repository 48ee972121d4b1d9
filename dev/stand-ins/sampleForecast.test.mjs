import { weekOutlook } from '@leafwall/backend/services/risk/weekOutlook.js';
import { fetchWeather } from '@leafwall/backend/services/weather/fetchWeather.js';
import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { greenHours } from '@leafwall/core/weather/sprayHours.js';
import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { createSampleForecast } from './sampleForecast.mjs';

const NOWS = ['2027-01-07T23:30:00.000Z', '2027-03-27T12:00:00.000Z', '2027-08-15T20:00:00.000Z'];

describe.each(NOWS)('on %s an unsprayed vineyard', (now) => {
  let risk;
  let advice;
  beforeAll(async () => {
    const clock = { now: () => now };
    const plot = sampleFields('plots');
    const weather = await fetchWeather(plot, { clock, fetchForecast: createSampleForecast(clock) });
    risk = heldRisk(weekOutlook(plot, weather, now).summary, plot, now);
    advice = sprayAdvice({ plot, risk, operations: [], gaugeReadings: [], now });
  });

  test('has just had an infection', () => {
    expect(advice.missed).toContainEqual(expect.objectContaining({ model: 'downyMildew' }));
  });

  test('has a green hour by day before the next one', () => {
    const firstByDay = greenHours([risk.sprayHours]).find(({ night }) => !night);
    expect(firstByDay.startMs).toBeLessThan(Date.parse(advice.due.by));
  });
});
