import { createFormat } from '../units/createFormat.js';
import { figuresOf, rainText } from './driverText.js';

const us = createFormat({ language: 'en', units: 'us' });
const plain = (text) => text.replace(/\s/g, ' ');

test("a driver's figures are in the user's units", () => {
  const figures = figuresOf({ code: 'cold', tempC: 5, minC: 8 }, us);
  expect(Object.values(figures).map(plain)).toEqual(['41.0 °F', '46.4 °F']);
});

test('a trace of rain never reads as none', () => {
  expect(plain(rainText(0.1, us))).toBe('0.004 in');
});

test('a wind just over its limit reads as over it', () => {
  const metric = createFormat({ language: 'en', units: 'metric' });
  const figures = figuresOf({ code: 'breezy', windMs: 4.03, limitMs: 4 }, metric);
  expect(Object.values(figures).map(plain)).toEqual(['4.03 m/s', '4.0 m/s']);
});
