import { createFormat } from '@leafwall/core/units/createFormat.js';
import { mixText } from './mixText';

test("a job's lowest and highest dose are given in one unit", () => {
  const sprays = [0.91, 1.12].map((dosePerHa) => ({
    products: [{ name: 'Copper', unit: 'kg', dosePerHa }],
  }));
  const format = createFormat({ language: 'en', units: 'metric' });
  expect(mixText(sprays, format)).toBe('Copper · 0.91–1.12 kg/ha');
});
