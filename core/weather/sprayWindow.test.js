import * as fc from 'fast-check';
import { fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { deltaTC } from './sprayNotes.js';
import { rateHours } from './sprayWindow.js';

const rated = (...runs) => rateHours(hoursFrom('2026-06-01T00:00:00.000Z', ...runs));
const hourWith = (readings) => rated(fair(1, readings), fair(2))[0];
const codesOf = (list) => list.map(({ code }) => code);

test.each([
  [{ windMs: 1 }, 'green', []],
  [{ windMs: 4 }, 'green', []],
  [{ tempC: 8 }, 'green', []],
  [{ tempC: 25 }, 'green', []],
  [{ rhPct: 50 }, 'green', []],
  [{ windMs: 4.01 }, 'amber', ['breezy']],
  [{ windMs: 5 }, 'amber', ['breezy']],
  [{ tempC: 25.01 }, 'amber', ['warm']],
  [{ tempC: 28 }, 'amber', ['warm']],
  [{ windMs: 0.99 }, 'red', ['calm']],
  [{ windMs: 5.01 }, 'red', ['windy']],
  [{ tempC: 7.99 }, 'red', ['cold']],
  [{ tempC: 28.01 }, 'red', ['hot']],
  [{ rhPct: 49.9 }, 'red', ['dryAir']],
  [{ rainMm: 0.01 }, 'red', ['rain']],
  [{ windMs: 4.5, tempC: 26 }, 'red', ['breezy', 'warm', 'twoMarginals']],
  [{ windMs: 4.5, rhPct: 40 }, 'red', ['breezy', 'dryAir']],
])('an hour with %j is %s', (readings, rating, reasons) => {
  const hour = hourWith(readings);
  expect([hour.rating, codesOf(hour.reasons)]).toEqual([rating, reasons]);
});

test('rain turns its own hour and the two before it red', () => {
  const hours = rated(fair(3), fair(1, { rainMm: 1 }), fair(3)).slice(0, 5);
  expect(hours.map(({ rating }) => rating)).toEqual(['green', 'red', 'red', 'red', 'green']);
});

test.each(['windMs', 'tempC', 'rhPct', 'rainMm'])(
  'a null %s is incomplete, never green',
  (name) => {
    expect(hourWith({ [name]: null })).toMatchObject({
      rating: 'red',
      reasons: [{ code: 'incomplete' }],
    });
  },
);

test('the last two hours are red, since the rain after them is unknown', () => {
  expect(rated(fair(3)).map(({ rating }) => rating)).toEqual(['green', 'red', 'red']);
});

test('an hour is green exactly when all four conditions hold', () => {
  const tenthsUpTo = (most) => fc.nat(most * 10).map((tenths) => tenths / 10);
  const readings = fc.record({
    windMs: tenthsUpTo(6),
    tempC: tenthsUpTo(30),
    rhPct: tenthsUpTo(100),
    rainMm: fc.constantFrom(0, 0, 0, 0.1),
  });
  const property = fc.property(readings, (hour) => {
    const { windMs, tempC, rhPct, rainMm } = hour;
    const good = windMs >= 1 && windMs <= 4 && tempC >= 8 && tempC <= 25 && rhPct >= 50 && !rainMm;
    expect(hourWith(hour).rating === 'green').toBe(good);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test.each([
  [{ night: true }, 'inversion'],
  [{ gustMs: 7.1 }, 'gusts'],
  [{ leafWetMin: 60 }, 'wetLeaves'],
  [{ tempC: 15, rhPct: 90 }, 'lowDeltaT'],
])('%j adds the note %s and leaves the hour green', (readings, note) => {
  const { rating, notes } = hourWith(readings);
  expect([rating, notes[0].code]).toEqual(['green', note]);
});

test('the inversion note runs from two hours before dark to one hour after', () => {
  const hours = rated(fair(3), fair(1, { night: true }), fair(2));
  const noted = hours.map(({ notes }) => codesOf(notes).includes('inversion'));
  expect(noted).toEqual([false, true, true, true, true, false]);
});

test.each([
  [20, 50, 6.3],
  [25, 50, 7.0],
  [30, 30, 11.63],
  [15, 90, 1.16],
])('Delta T at %d °C and %d percent humidity is %d', (tempC, rhPct, expected) => {
  expect(deltaTC({ tempC, rhPct })).toBeCloseTo(expected, 2);
});
