import { fair, hoursFrom } from '../../../tests/support/weatherHours.mjs';
import { hourlySeries } from './hourlySeries.js';

const START = '2026-06-01T00:00:00.000Z';

function wetnessOf(...readings) {
  const runs = readings.map((hour) => fair(1, { tempC: 15, leafWetMin: null, ...hour }));
  return hourlySeries(hoursFrom(START, ...runs)).map(({ leafWetMin }) => leafWetMin);
}

test('leaves turn wet near the dew point and stay wet until the air is much drier', () => {
  const humidities = [85, 90, 85, 80, 77, 85].map((rhPct) => ({ rhPct }));
  expect(wetnessOf(...humidities)).toEqual([0, 60, 60, 60, 0, 0]);
});

test('0.1 mm of rain wets the leaves in dry air', () => {
  expect(wetnessOf({ rainMm: 0.09 }, { rainMm: 0.1 })).toEqual([0, 60]);
});

test('a cold, humid hour is wet', () => {
  expect(wetnessOf({ tempC: 3, rhPct: 95 })).toEqual([60]);
});

test('measured wetness is kept, even when it is 0', () => {
  expect(wetnessOf({ rhPct: 100, leafWetMin: 0 }, { leafWetMin: 45 })).toEqual([0, 45]);
});

test('without humidity, wetness is unknown and not dry', () => {
  expect(wetnessOf({ rhPct: null })).toEqual([null]);
});

test('without rain, wetness is unknown unless dew settles it', () => {
  expect(wetnessOf({ rainMm: null }, { rainMm: null, rhPct: 95 })).toEqual([null, 60]);
});

test('a skipped hour is filled with nulls', () => {
  const [first, skipped, last] = hoursFrom(START, fair(3));
  expect(hourlySeries([first, last])[1]).toMatchObject({
    time: skipped.time,
    tempC: null,
    rainMm: null,
  });
});
