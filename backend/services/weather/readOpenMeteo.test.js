import { rateHours } from '@leafwall/core/weather/sprayWindow.js';
import { readOpenMeteo } from './readOpenMeteo.js';

const CLOCK_HOURS = [11, 12, 13, 14, 15, 16, 17, 18];
const FAIR = {
  time: ['iso8601', CLOCK_HOURS.map((hour) => `2026-06-01T${hour}:00`)],
  temperature_2m: ['°C', 18],
  relative_humidity_2m: ['%', 60],
  precipitation: ['mm', 0],
  wind_speed_10m: ['m/s', 2],
};

/** Each variable is `[unit, values]`, or `[unit, value]` for the same in every hour. */
function read(variables, offsetSeconds = 0) {
  const reply = { utc_offset_seconds: offsetSeconds, hourly_units: {}, hourly: {} };
  for (const [name, [unit, values]] of Object.entries(variables)) {
    reply.hourly_units[name] = unit;
    reply.hourly[name] = Array.isArray(values) ? values : CLOCK_HOURS.map(() => values);
  }
  return readOpenMeteo(reply);
}

test('1 mm stamped 15:00 makes 12:00, 13:00 and 14:00 red and not 15:00', () => {
  const precipitation = ['mm', CLOCK_HOURS.map((hour) => (hour === 15 ? 1 : 0))];
  const hours = rateHours(read({ ...FAIR, precipitation })).slice(0, 5);
  expect(hours.map(({ time, rating }) => `${time.slice(11, 16)} ${rating}`)).toEqual([
    '11:00 green',
    '12:00 red',
    '13:00 red',
    '14:00 red',
    '15:00 green',
  ]);
});

test.each([
  ['wind_speed_10m', 14.4, 'km/h', { windMs: 4 }],
  ['wind_speed_10m', 10, 'mp/h', { windMs: 4.4704 }],
  ['wind_speed_10m', 9, 'kn', { windMs: 4.63 }],
  ['temperature_2m', 46.4, '°F', { tempC: 8 }],
  ['precipitation', 0.5, 'inch', { rainMm: 12.7 }],
])('%s of %d %s is %j', (name, value, unit, expected) => {
  expect(read({ ...FAIR, [name]: [unit, value] })[0]).toMatchObject(expected);
});

test.each([null, 'calm', -999])('a wind of %j is missing', (value) => {
  expect(read({ ...FAIR, wind_speed_10m: ['m/s', value] })[0].windMs).toBeNull();
});

test("local times are read with the reply's one offset", () => {
  expect(read(FAIR, -5 * 3600)[0].time).toBe('2026-06-01T16:00:00.000Z');
});

test('unix times take no offset', () => {
  const time = ['unixtime', CLOCK_HOURS.map((hour) => hour * 3600)];
  expect(read({ ...FAIR, time }, 7200)[0].time).toBe('1970-01-01T11:00:00.000Z');
});

test("an older server's variable names are read", () => {
  const [hour] = read({
    time: FAIR.time,
    relativehumidity_2m: ['%', 70],
    windspeed_10m: ['m/s', 3],
  });
  expect(hour).toMatchObject({ rhPct: 70, windMs: 3 });
});

test('of several weather models, only the first is read', () => {
  const [hour] = read({
    time: FAIR.time,
    temperature_2m_gem: ['°C', 10],
    temperature_2m_icon: ['°C', 20],
    precipitation_probability_gem: ['%', 80],
    precipitation_icon: ['mm', 2],
    precipitation_gem: ['mm', 1],
  });
  expect(hour).toMatchObject({ tempC: 10, rainMm: 1 });
});

test('an unknown unit is refused', () => {
  expect(() => read({ ...FAIR, wind_speed_10m: ['bft', 3] })).toThrow('unknown unit');
});

test('a column shorter than the times is refused', () => {
  expect(() => read({ ...FAIR, precipitation: ['mm', [0]] })).toThrow('for each hour');
});
