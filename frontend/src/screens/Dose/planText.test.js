import { createFormat } from '@leafwall/core/units/createFormat.js';
import { doseRange } from './planText';

const format = createFormat({ language: 'en', units: 'metric' });

test.each([
  [[1.12, 0.91], '0.91–1.12 kg/ha'],
  [[0.91, 0.91], '910 g/ha'],
  [[0.91, null], '–'],
])('the doses %j of several plots read %s', (doses, text) => {
  expect(doseRange(format, 'kg', doses)).toBe(text);
});
