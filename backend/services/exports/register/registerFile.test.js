import { plotSnapshot } from '@leafwall/core/spraying/sprayRecord.js';
import { addDays } from '@leafwall/core/time/days.js';
import { extractText } from 'unpdf';
import { plotOf, square } from '../../../../tests/support/mappedPlots.mjs';
import { exportOf, productOf, recordOf } from '../../../../tests/support/server/exporting.mjs';

const plot = plotOf([square(100)], { name: 'Top field', parcelRef: 'F12-345' });
const copper = { ...productOf('Copper', 1.5, 'kg'), target: 'downyMildew' };

const doneSpray = (fields) =>
  recordOf('operations', {
    status: 'done',
    doneOn: '2026-05-20',
    treatedAreaHa: 2,
    products: [copper],
    ...fields,
  });

async function pagesOf(operations, farm) {
  const { bytes } = await exportOf('register', ['sprays'], { plot, operations, ...farm });
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
const textOf = async (operations, farm) => (await pagesOf(operations, farm)).join(' ');

describe('a full record', () => {
  let text;
  beforeAll(async () => {
    const sprayer = { id: null, name: 'Old tower', type: 'tower', registration: 'R-77' };
    const holders = [recordOf('holders', { name: 'Rossi Brothers', number: 'IT0123' })];
    text = await textOf([doneSpray({ operator: 'Luca', sprayer })], { holders });
  });

  test.each([
    ['holder', 'Holder: Rossi Brothers · IT0123'],
    ['parcel reference', 'Parcel F12-345'],
    ['operator', 'Luca'],
    ['sprayer', 'Old tower R-77'],
    ["product's target, dose and total amount", 'Downy mildew 1.5 kg/ha 3 kg'],
  ])('gives the %s', (_, expected) => {
    expect(text).toContain(expected);
  });
});

test('the holder is the workspace until one is entered', async () => {
  expect(await textOf([doneSpray()])).toContain('Holder: Home farm');
});

test('a planned spray is left out', async () => {
  expect(await textOf([doneSpray({ status: 'planned', doneOn: null })])).not.toContain('Copper');
});

test('a replanted plot has a section for each crop', async () => {
  const plotWhenDone = plotSnapshot({ ...plot, crop: 'olive', species: 'olive' });
  const text = await textOf([doneSpray({ doneOn: '2020-05-20', plotWhenDone }), doneSpray()]);
  expect(text).toMatch(/OLVEU.*20 May 2020.*VITVI.*20 May 2026/);
});

test('a correction is printed with its author and time', async () => {
  const corrections = [{ at: '2026-05-21T08:00:00.000Z', userName: 'Ada', reason: 'Wrong dose' }];
  expect(await textOf([doneSpray({ corrections })])).toContain(
    'Corrected by Ada on 21 May 2026, 10:00: Wrong dose',
  );
});

test.each(['Ștefan Łoś', 'Ελένη', 'a) Tj (b\\', '{{value}} $t(x)'])(
  'the name %s stays text',
  async (operator) => {
    expect(await textOf([doneSpray({ operator })])).toContain(operator);
  },
);

test.each([
  ['张伟', 'ZhangWei'],
  ['محمد', 'mhmd'],
])('the name %s, which no font has, is spelled %s', async (operator, spelled) => {
  expect(await textOf([doneSpray({ operator })])).toContain(spelled);
});

describe('a long register', () => {
  const sprays = Array.from({ length: 80 }, (_, index) =>
    doneSpray({ doneOn: addDays('2026-01-01', index) }),
  );

  test('loses no spray between its pages', async () => {
    expect((await textOf(sprays)).match(/Copper/g)).toHaveLength(80);
  });

  test('names the plot again on its last page', async () => {
    expect((await pagesOf(sprays)).at(-1)).toMatch(/^Top field .* Page 5 of 5$/);
  });
});

test('a spray that is taller than a page keeps its end', async () => {
  const wide = { ...copper, name: 'W'.repeat(80), activeSubstance: 'W'.repeat(80) };
  const spray = doneSpray({ products: Array(5).fill(wide), notes: `${'W'.repeat(1990)} The end` });
  expect(await textOf([spray])).toContain('The end');
});
