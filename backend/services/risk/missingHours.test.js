import * as fc from 'fast-check';
import { indexesOf, riskOf } from '../../../tests/support/assessedRisk.mjs';
import { blank, fair, wet } from '../../../tests/support/weatherHours.mjs';

test.each(['appleScab', 'powderyMildew', 'oliveFly'])('half a day gives %s no index', (id) => {
  expect(indexesOf(id, fair(12), blank(12))).toEqual([null]);
});

test.each([
  ['downyMildew', [fair(21), blank(3)]],
  ['appleScab', [wet(5, 20), blank(1), fair(18)]],
  ['peachLeafCurl', [wet(13, 10, { rainMm: null }), fair(11)]],
  ['oliveFly', [fair(5, { tempC: 24 }), blank(1), fair(18)]],
])('a short gap that could hide a high risk gives %s no index', (id, runs) => {
  expect(indexesOf(id, ...runs)).toEqual([null]);
});

test("a gap in the evening leaves the next morning's wet spell unknown", () => {
  expect(indexesOf('appleScab', fair(22), blank(2), wet(4, 20), fair(20))).toEqual([0, null]);
});

test('a gap too short to matter is named, and the leaves are not called dry', () => {
  expect(riskOf('appleScab', fair(22), blank(2)).days).toMatchObject([
    { index: 0, drivers: [{ code: 'hoursMissing', hours: 2 }] },
  ]);
});

test("a station's winter break casts no doubt on the spring", () => {
  expect(indexesOf('powderyMildew', fair(24), blank(90 * 24), fair(24)).at(-1)).toBe(0);
});

test('a gap does not hide an infection that the known hours show', () => {
  expect(indexesOf('appleScab', wet(6, 20), blank(18))).toEqual([60]);
});

test('whichever hours go missing, a high day never reads lower than high', () => {
  const day = [...fair(8), ...wet(7, 18), ...fair(9)];
  const property = fc.property(fc.uniqueArray(fc.nat(23)), (lost) => {
    const hours = day.map((hour, position) => (lost.includes(position) ? blank(1) : [hour]));
    const [index] = indexesOf('appleScab', ...hours);
    return index === null || index >= 60;
  });
  fc.assert(property, { seed: 18 });
});
