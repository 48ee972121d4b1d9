import { fieldAt, square } from '../../tests/support/fieldShapes.mjs';
import { timeZoneOf, timeZonesNear } from './timeZones.js';

vi.mock('../time/days.js', () => ({ isTimeZone: (name) => name !== 'Europe/Kyiv' }));

const zoneAt = (origin) => timeZoneOf(fieldAt(origin, square(100)));

test.each([
  ['Chianti', 'Europe/Rome', [11.33, 43.47]],
  ['Tenerife', 'Atlantic/Canary', [-16.52, 28.39]],
  ['the Napa Valley', 'America/Los_Angeles', [-122.4, 38.44]],
  ['Colchagua', 'America/Santiago', [-71.36, -34.64]],
  ['Marlborough', 'Pacific/Auckland', [173.83, -41.51]],
])('a plot in %s keeps %s time', (_, zone, origin) => {
  expect(zoneAt(origin)).toBe(zone);
});

test('on the bank of the Minho, both countries are offered', () => {
  expect(timeZonesNear(fieldAt([-8.48, 42.075], square(100))).sort()).toEqual([
    'Europe/Lisbon',
    'Europe/Madrid',
  ]);
});

test('a zone that the phone does not know gives way to solar time', () => {
  expect(zoneAt([30.5, 49.5])).toBe('Etc/GMT-2');
});
