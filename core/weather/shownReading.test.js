import * as fc from 'fast-check';
import { createFormat } from '../units/createFormat.js';
import { SHOWN_AS, shownReading } from './shownReading.js';
import { REASON_BY_READING } from './sprayWindow.js';

function figureOf(name, value, units) {
  const { quantity, digits } = SHOWN_AS[name];
  const format = createFormat({ language: 'en', units });
  return format.figure(quantity, shownReading(name, value, units), digits);
}

test.each([
  ['tempC', 7.6, 'metric', '7.6'],
  ['tempC', 7.96, 'metric', '7.9'],
  ['tempC', 8, 'us', '46.4'],
  ['windMs', 0.96, 'metric', '0.9'],
  ['windMs', 4.04, 'metric', '4.1'],
  ['windMs', 0.99, 'us', '2.2'],
  ['windMs', 1, 'us', '2.3'],
  ['rhPct', 49.6, 'metric', '49'],
])('%s of %d in %s units shows as %s', (name, value, units, figure) => {
  expect(figureOf(name, value, units)).toBe(figure);
});

test('rounding never changes what a reading means for spraying', () => {
  const property = fc.property(
    fc.constantFrom(...Object.keys(SHOWN_AS)),
    fc.constantFrom(1, 4, 5, 8, 25, 28, 50),
    fc.integer({ min: -60, max: 60 }),
    fc.constantFrom('metric', 'us'),
    (name, limit, hundredths, units) => {
      const value = limit + hundredths / 100;
      const verdictOn = (reading) => REASON_BY_READING[name]({ [name]: reading })?.code;
      return verdictOn(shownReading(name, value, units)) === verdictOn(value);
    },
  );
  expect(fc.check(property, { seed: 1, numRuns: 1000 }).counterexample).toBeNull();
});
