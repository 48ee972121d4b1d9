import { createFormat } from '../units/createFormat.js';
import { legendRows } from './mapText.js';

function ratesShown(units, waterLHa, productPerHa) {
  const zones = [{ index: 2, zone: 'high', from: 1, to: 2, areaHa: 1, waterLHa, productPerHa }];
  const map = { variable: 'lai', spray: { productUnit: 'kg' }, zones };
  const [{ water, product }] = legendRows(
    map,
    (key) => key,
    createFormat({ language: 'en', units }),
  );
  return [water, product];
}

test('a legend never rounds a rate up', () => {
  expect(ratesShown('metric', 999.9, 1.99999)).toEqual(['999 L/ha', '1.999 kg/ha']);
});

test('a legend never rounds a rate up in US units', () => {
  expect(ratesShown('us', 500, 3)).toEqual(['53.4 US gal/ac', '2.676 lb/ac']);
});

test('floating-point error does not cut a round rate short', () => {
  expect(ratesShown('metric', 629.9999999999999, 1.2599999999999998)).toEqual([
    '630 L/ha',
    '1.26 kg/ha',
  ]);
});
