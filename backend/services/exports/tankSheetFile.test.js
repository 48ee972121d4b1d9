import { LANGUAGE_CODES } from '@leafwall/core/records/enums.js';
import { sprayerSchema } from '@leafwall/core/records/schemas/sprayer.js';
import { createFormat } from '@leafwall/core/units/createFormat.js';
import { tankSheet, tankSheetText } from '@leafwall/core/wording/tankSheet.js';
import { extractText } from 'unpdf';
import { translatorFor } from '../wording.js';
import { tankSheetFile } from './tankSheetFile.js';

const METRIC = { language: 'en', units: 'metric' };
const spray = {
  plot: { name: 'Top field' },
  plannedFor: '2026-06-02',
  sprayer: { type: 'axial' },
  waterLHa: 640,
  tankL: 1000,
  treatedAreaHa: 4,
  products: [
    { name: 'Oil', unit: 'L', formulation: 'EC', dosePerHa: 0.4266, reentryHours: 6 },
    { name: 'Powder', unit: 'kg', formulation: 'WP', dosePerHa: 1.28, reentryHours: 24 },
  ],
};

async function messageOf(sprays) {
  const t = await translatorFor('en', ['terms', 'tankSheet']);
  return tankSheetText(tankSheet(sprays, { t, format: createFormat(METRIC) }));
}

async function pagesOf(sprays, reader = METRIC) {
  const { bytes } = await tankSheetFile(sprays, reader);
  return (await extractText(new Uint8Array(bytes))).text;
}

test('a full tank lists what to pour in mixing order, cut short and never rounded up', async () => {
  expect(await messageOf([spray])).toContain(
    'In each of 2 full tanks of 1000 L\n1. Powder: 2 kg\n2. Oil: 666 mL',
  );
});

test("the last tank's water is rounded up, so that the mix is no stronger", async () => {
  expect(await messageOf([{ ...spray, treatedAreaHa: 4.0005 }])).toContain(
    'Last tank, filled to 561 L',
  );
});

test('one unknown re-entry interval makes that of the mix unknown', async () => {
  const products = [spray.products[0], { ...spray.products[1], reentryHours: null }];
  expect(await messageOf([{ ...spray, products }])).toContain('Re-entry interval: See the label');
});

test('the PDF gives each strength a page of its own', async () => {
  const stronger = { ...spray, plot: { name: 'Low field' }, waterLHa: 320 };
  expect(await pagesOf([spray, stronger])).toEqual([
    expect.stringMatching(/Mix 1 of 2: Top field.*1\. Powder 2 kg/s),
    expect.stringMatching(/Mix 2 of 2: Low field.*1\. Powder 4 kg/s),
  ]);
});

test.each(LANGUAGE_CODES)('the PDF in %s has all its words', async (language) => {
  const [page] = await pagesOf([spray], { language, units: 'us' });
  expect(page).not.toMatch(/tankSheet\.|terms\.|{{/);
});

describe('with a saved sprayer', () => {
  const savedSprayer = sprayerSchema.validateSync({
    id: 'blower',
    name: 'Blower',
    type: 'axial',
    tankL: 1000,
    speedKmH: 6,
    nozzleSeries: 'atr',
    nozzleCount: 20,
  });
  const plot = { name: 'Top field', crop: 'fruit', form: 'hedge', rowSpacingM: 4 };
  const set = { ...spray, plot, savedSprayer, waterLHa: 500 };

  test('the sheet gives the speed, pressure and nozzles', async () => {
    expect(await messageOf([set])).toContain(
      'Speed: 6.0 km/h\nPressure: 9.4 bar\nNozzles: 20 × ATR Yellow',
    );
  });

  test('the sheet says what a jug should catch', async () => {
    expect(await messageOf([set])).toContain('Jug test, 1 min: 900–1100 mL');
  });

  test('the sheet says how long the job takes', async () => {
    expect(await messageOf([set])).toContain('Takes about: 2 h 40 min');
  });

  test('plots of one mix with other row spacings get their own settings', async () => {
    const narrow = { ...set, plot: { ...plot, name: 'Low field', rowSpacingM: 3.5 } };
    expect(await messageOf([set, narrow])).toMatch(
      /in Top field.*9\.4 bar.*in Low field.*7\.1 bar/s,
    );
  });

  test.each(LANGUAGE_CODES)('the PDF in %s gives the pressure in psi', async (language) => {
    expect(await pagesOf([set], { language, units: 'us' })).toEqual([
      expect.stringContaining('136 psi'),
    ]);
  });
});
