import { plotSnapshot } from '@leafwall/core/spraying/sprayRecord.js';
import { parse } from 'csv-parse/sync';
import {
  AWKWARD_NAME,
  exportOf,
  productOf,
  recordOf,
} from '../../../../tests/support/server/exporting.mjs';
import { inMendoza, plotOf, scanAt, square } from '../../../../tests/support/mappedPlots.mjs';

async function rowsOf(content, farm, delimiter = ',') {
  const { bytes } = await exportOf('csv', [content], farm);
  return parse(bytes, { columns: true, bom: true, delimiter });
}

const doneSpray = (fields) =>
  recordOf('operations', { status: 'done', doneOn: '2026-05-20', ...fields });

async function noteAsExported(notes) {
  const [row] = await rowsOf('operations', { operations: [recordOf('operations', { notes })] });
  return row.notes;
}

test("a scan's canopy columns use the plot's present row spacing", async () => {
  const scans = [scanAt([5, 5], 6400, { trvM3Ha: 1, lwaM2Ha: 1, lai: 1 })];
  expect(await rowsOf('scans', { scans })).toMatchObject([
    {
      height_m: '2',
      thickness_m: '0.8',
      lai_m2_per_m2: '1.6',
      lwa_m2_per_ha: '16000',
      trv_m3_per_ha: '6400',
    },
  ]);
});

test("a scan's row has its label and gaps", async () => {
  const scans = [scanAt([5, 5], 6400, { label: 'Row 12', gapShare: 0.25 })];
  expect(await rowsOf('scans', { scans })).toMatchObject([{ label: 'Row 12', gaps_pct: '25' }]);
});

test('a failed first scan leaves blanks and all columns', async () => {
  const failed = recordOf('scans', { status: 'failed', capturedAt: '2026-05-01T08:00:00.000Z' });
  expect(await rowsOf('scans', { scans: [scanAt([5, 5], 6400), failed] })).toMatchObject([
    { status: 'failed', height_m: '', lai_m2_per_m2: '', trv_m3_per_ha: '' },
    { status: 'ready', height_m: '2', lai_m2_per_m2: '1.6', trv_m3_per_ha: '6400' },
  ]);
});

test("dates and times are on the plot's clock", async () => {
  const scans = [scanAt([5, 5], 6400, { capturedAt: '2026-05-31T22:30:00.000Z' })];
  expect(await rowsOf('scans', { scans })).toMatchObject([{ date: '2026-06-01', time: '00:30' }]);
});

test('a table with no rows still has its header', async () => {
  const { bytes } = await exportOf('csv', ['observations']);
  expect(parse(bytes, { bom: true })).toEqual([expect.arrayContaining(['plot', 'candidate_1'])]);
});

test('a plot name with accents, quotes and a comma stays text', async () => {
  const [row] = await rowsOf('scans', { plot: plotOf([square(100)], { name: AWKWARD_NAME }) });
  expect(row.plot).toBe(AWKWARD_NAME);
});

test('a two-line note stays in one cell', async () => {
  expect(await noteAsExported('Rows 1 to 9.\nWindy.')).toBe('Rows 1 to 9.\nWindy.');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'a spreadsheet does not run the note %s',
  async (note) => {
    expect(await noteAsExported(note)).toBe(`'${note}`);
  },
);

test('with a decimal comma, a negative number stays a number', async () => {
  const farm = {
    scans: [scanAt([0, 0], 6400, { place: inMendoza })],
    choices: { decimalComma: true },
  };
  expect(await rowsOf('scans', farm, ';')).toMatchObject([
    { latitude_deg: '-33,05', longitude_deg: '-68,88' },
  ]);
});

test('an observation under 30% is marked uncertain', async () => {
  const candidates = [{ disease: 'grape__esca', probability: 0.29 }];
  const observations = [
    recordOf('observations', { status: 'identified', plant: true, candidates }),
  ];
  expect(await rowsOf('observations', { observations })).toMatchObject([
    { result: 'uncertain', candidate_1: 'grape__esca', probability_1: '0.29' },
  ]);
});

test('an observation gives the candidate that was confirmed in the field', async () => {
  const observations = [recordOf('observations', { confirmedDisease: 'grape__esca' })];
  expect(await rowsOf('observations', { observations })).toMatchObject([
    { confirmed_candidate: 'grape__esca' },
  ]);
});

describe('the spray register', () => {
  test('has one row for each product of a mix', async () => {
    const products = [productOf('Copper', 1.28, 'kg'), productOf('Wetter', 0.05, 'L')];
    expect(await rowsOf('sprays', { operations: [doneSpray({ products })] })).toMatchObject([
      { date: '2026-05-20', product: 'Copper', dose_l_or_kg_per_ha: '1.28', dose_unit: 'kg/ha' },
      { date: '2026-05-20', product: 'Wetter', dose_l_or_kg_per_ha: '0.05', dose_unit: 'L/ha' },
    ]);
  });

  test("gives the crop's EPPO code and the plot's location", async () => {
    const plot = plotOf([square(100, [-50, -50])]);
    expect(await rowsOf('sprays', { plot, operations: [doneSpray()] })).toMatchObject([
      { crop_eppo_code: 'VITVI', plot_latitude_deg: '43.47', plot_longitude_deg: '11.33' },
    ]);
  });

  test('keeps a spray that names no product, and lists what it lacks', async () => {
    expect(await rowsOf('sprays', { operations: [doneSpray({ treatedAreaHa: 1 })] })).toMatchObject(
      [{ product: '', missing_fields: 'product authorisation_number dose_l_or_kg_per_ha' }],
    );
  });

  test('gives each product its own target and its total amount', async () => {
    const products = [
      { ...productOf('Copper', 1.5, 'kg'), target: 'downyMildew' },
      productOf('Oil', 2, 'L'),
    ];
    const operations = [doneSpray({ products, target: 'Mites', treatedAreaHa: 1.26 })];
    expect(await rowsOf('sprays', { operations })).toMatchObject([
      { product_target: 'Downy mildew', total_l_or_kg: '1.89', total_unit: 'kg' },
      { product_target: 'Mites', total_l_or_kg: '2.52', total_unit: 'L' },
    ]);
  });

  test('names the holder, the parcel and the sprayer', async () => {
    const plot = plotOf([square(100)], { parcelRef: 'F12-345' });
    const operations = [doneSpray({ sprayer: { name: 'Old tower', registration: 'R-77' } })];
    expect(await rowsOf('sprays', { plot, operations })).toMatchObject([
      {
        holder: 'Home farm',
        parcel_reference: 'F12-345',
        sprayer: 'Old tower',
        sprayer_registration: 'R-77',
      },
    ]);
  });

  test('gives the crop, variety and area of the day of the spray', async () => {
    const plotWhenDone = plotSnapshot({ ...plotOf(), crop: 'olive', variety: 'Picual', areaHa: 3 });
    expect(await rowsOf('sprays', { operations: [doneSpray({ plotWhenDone })] })).toMatchObject([
      { crop: 'olive', variety: 'Picual', plot_area_ha: '3', crop_eppo_code: 'OLVEU' },
    ]);
  });

  test('never rounds a dose up', async () => {
    const operations = [doneSpray({ products: [productOf('Copper', 2.2417029, 'kg')] })];
    expect(await rowsOf('sprays', { operations })).toMatchObject([
      { dose_l_or_kg_per_ha: '2.241702' },
    ]);
  });
});
