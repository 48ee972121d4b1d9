import { weekOutlook } from '@leafwall/backend/services/risk/weekOutlook.js';
import { fetchWeather } from '@leafwall/backend/services/weather/fetchWeather.js';
import { sprayAdvice } from '@leafwall/core/advice/sprayAdvice.js';
import { rateHours } from '@leafwall/core/weather/sprayWindow.js';
import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { createSampleForecast } from './sampleForecast.mjs';

test.each(['2027-01-07T23:30:00.000Z', '2027-03-27T12:00:00.000Z', '2027-08-15T20:00:00.000Z'])(
  'on %s the sample vineyard has an infection ahead and a green window before it',
  async (now) => {
    const clock = { now: () => now };
    const plot = sampleFields('plots');
    const weather = await fetchWeather(plot, { clock, fetchForecast: createSampleForecast(clock) });
    const { models } = weekOutlook(plot, weather, now).risks;

    const advice = sprayAdvice({
      ratedHours: rateHours(weather.hours),
      models,
      fetchedAt: now,
      now,
    });

    expect(advice.window.endsAt <= advice.next.startsAt).toBe(true);
  },
);
