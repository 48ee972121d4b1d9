import { createFormat } from '../units/createFormat.js';
import { legendRows, warningText } from './mapText.js';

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

test.each([
  ['metric', ['1.664 kg/ha', '1.28 kg/ha', '0.896 kg/ha']],
  ['us', ['1.484 lb/ac', '1.141 lb/ac', '0.799 lb/ac']],
])('a legend in %s units gives all its doses in one unit', (units, texts) => {
  const zones = [0.896, 1.28, 1.664].map((productPerHa) => ({ productPerHa, areaHa: 1 }));
  const map = { variable: 'lai', spray: { productUnit: 'kg' }, zones };
  const rows = legendRows(map, String, createFormat({ language: 'en', units }));
  expect(rows.map(({ product }) => product)).toEqual(texts);
});

test("a warning names a scan by its label, or by its time on the plot's clock", () => {
  const capturedAt = '2026-06-01T08:00:00.000Z';
  const scans = [
    { capturedAt, label: 'Row 4' },
    { capturedAt, label: null },
  ];
  const wording = {
    t: (_, values) => values.scans,
    format: createFormat({ language: 'en', units: 'metric' }),
    plot: { timeZone: 'Europe/Rome' },
  };
  expect(warningText({ code: 'elsewhere', scans }, wording)).toBe('Row 4; 1 Jun, 10:00');
});
