import { riskBasis } from '@leafwall/core/advice/risk.js';
import { LANGUAGE_CODES } from '@leafwall/core/records/enums.js';
import { CONTENTS_BY_FORMAT } from '@leafwall/core/records/schemas/exportRequest.js';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import {
  fiveScans,
  LAI_MAP,
  NOW,
  plotOf,
  prescription,
  square,
  TRV_MAP,
} from '../../../../tests/support/mappedPlots.mjs';
import {
  AWKWARD_NAME,
  exportOf,
  productOf,
  recordOf,
} from '../../../../tests/support/server/exporting.mjs';

async function textOf(contents, farm) {
  const { bytes } = await exportOf('pdf', contents, farm);
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ');
}

const risks = [
  {
    basis: riskBasis(plotOf()),
    fetchedAt: NOW,
    models: [
      {
        id: 'downyMildew',
        days: [
          { day: '2026-06-01', index: 11, drivers: [] },
          { day: '2026-06-02', index: 87, drivers: [{ code: 'rain', rainMm: 12 }] },
          { day: '2026-06-03', index: null, drivers: [] },
        ],
      },
    ],
  },
];

const candidates = [{ disease: 'grape__esca', probability: 0.296 }];
const photographed = {
  observations: [recordOf('observations', { status: 'identified', plant: true, candidates })],
  media: {
    read: () =>
      sharp({ create: { width: 40, height: 30, channels: 3, background: 'green' } })
        .jpeg()
        .toBuffer(),
  },
};

test.each(LANGUAGE_CODES)(
  'a whole report in "%s" has no missing text or value',
  async (language) => {
    const text = await textOf(CONTENTS_BY_FORMAT.pdf, {
      ...photographed,
      recipes: [LAI_MAP, TRV_MAP, prescription()],
      doses: [recordOf('doses')],
      operations: [recordOf('operations', { products: [productOf('Copper', 1.28, 'kg')] })],
      risks,
      choices: { language },
    });
    expect(text).not.toMatch(/[a-z]\.[a-z]|\{\{|undefined|null|NaN/);
  },
);

test('a probability just under the bar for doubt is not rounded up to it', async () => {
  expect(await textOf(['observations'], photographed)).toContain('Esca 29.6%');
});

test('a prescription lists its rates', async () => {
  const text = await textOf(['prescription'], { recipes: [prescription()] });
  expect(text).toMatch(/1000 L\/ha 2 kg\/ha.*900 L\/ha 1.8 kg\/ha.*630 L\/ha 1.26 kg\/ha/);
});

test("a report is in the user's language and units", async () => {
  const farm = { recipes: [prescription()], choices: { language: 'it', units: 'us' } };
  expect(await textOf(['prescription'], farm)).toMatch(
    /Dose alta.*106\.9 US gal\/ac 1\.784 lb\/ac/,
  );
});

test('a map from scans of different months carries its warning', async () => {
  const [first, ...others] = fiveScans();
  const scans = [{ ...first, capturedAt: '2026-04-01T08:00:00.000Z' }, ...others];
  expect(await textOf(['lai'], { scans, recipes: [LAI_MAP] })).toContain('more than 14 days');
});

test('a plot name with accents, quotes and a comma stays text', async () => {
  const plot = plotOf([square(100)], { name: AWKWARD_NAME });
  expect(await textOf(['scans'], { plot })).toContain(AWKWARD_NAME);
});

test.each([
  ['=1+1', '=1+1'],
  ['Rows 1 to 9.\nWindy.', 'Rows 1 to 9. Windy.'],
  ['<b>pH</b> & water', '<b>pH</b> & water'],
])('the note %j stays text', async (notes, printed) => {
  const operations = [recordOf('operations', { notes })];
  expect(await textOf(['operations'], { operations })).toContain(printed);
});

test('a note with more lines than a page is printed to its end', async () => {
  const operations = [recordOf('operations', { notes: `${'row\n'.repeat(400)}The end.` })];
  expect(await textOf(['operations'], { operations })).toContain('The end.');
});

test('an emoji in a note is printed', async () => {
  const operations = [recordOf('operations', { notes: 'Ripe 🍇 by the road' })];
  expect(await textOf(['operations'], { operations })).toContain('Ripe 🍇 by the road');
});

test('a failed scan shows dashes, never zeros', async () => {
  const scans = [recordOf('scans', { status: 'failed' })];
  expect(await textOf(['scans'], { scans })).toContain('Failed – – – – – –');
});

test('risk starts today, and a day without data is a dash', async () => {
  expect(await textOf(['risk'], { risks })).toContain('Downy mildew 87 –');
});

test('risk that was computed for another crop is left out', async () => {
  const plot = plotOf([square(100)], { crop: 'olive' });
  expect(await textOf(['risk'], { plot, risks })).toContain('There is no current forecast');
});

test('an observation comes with its photo', async () => {
  const { bytes } = await exportOf('pdf', ['observations'], photographed);
  expect(bytes.includes('/Subtype /Image')).toBe(true);
});

test('a lost photo is reported as missing', async () => {
  const media = { read: () => Promise.reject(new Error('No such key.')) };
  expect(await textOf(['observations'], { ...photographed, media })).toContain(
    'No photo is available.',
  );
});

test('over 1,000 records are refused', async () => {
  const operations = Array(1001).fill(recordOf('operations'));
  await expect(exportOf('pdf', ['operations'], { operations })).rejects.toMatchObject({
    reason: 'exports.reportTooLong',
  });
});
