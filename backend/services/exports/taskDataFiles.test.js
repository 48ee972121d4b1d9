import { unzipSync } from 'fflate';
import { AWKWARD_NAME, exportOf } from '../../../tests/support/server/exporting.mjs';
import {
  fiveScans,
  inMendoza,
  inTuscany,
  plotOf,
  prescription,
  square,
  SQUARE_WITH_POND,
} from '../../../tests/support/mappedPlots.mjs';
import { readTaskData } from '../../../tests/support/server/taskData.mjs';

async function taskOf(farm) {
  const { bytes } = await exportOf('isoxml', ['prescription'], {
    recipes: [prescription()],
    ...farm,
  });
  return readTaskData(unzipSync(bytes));
}

const WEAK_TO_STRONG = [
  [12, 12],
  [30, 55],
  [88, 88],
];
const ratesAt = (task, spots, place = inTuscany) =>
  spots.map((metres) => task.waterLHaAt(place(metres)));

async function fieldNameOf(name) {
  const task = await taskOf({ plot: plotOf([square(100)], { name }) });
  return task.attribute('PFD', 'C');
}

test('a terminal reads 630, 900 and 1,000 L/ha from weak canopy to strong', async () => {
  expect(ratesAt(await taskOf(), WEAK_TO_STRONG)).toEqual([630, 900, 1000]);
});

test('a southern-hemisphere plot lands in the right place', async () => {
  const place = inMendoza;
  const task = await taskOf({
    plot: plotOf([square(100)], { place }),
    scans: fiveScans({ place }),
  });
  expect(ratesAt(task, WEAK_TO_STRONG, place)).toEqual([630, 900, 1000]);
});

test('there is no rate on a pond', async () => {
  const task = await taskOf({ plot: plotOf(SQUARE_WITH_POND) });
  expect(ratesAt(task, square(18, [41, 41]))).toEqual([0, 0, 0, 0]);
});

test('a row one metre from an edge gets a rate', async () => {
  const task = await taskOf({ plot: plotOf(SQUARE_WITH_POND) });
  expect(ratesAt(task, [...square(98, [1, 1]), ...square(22, [39, 39])])).not.toContain(0);
});

test('a sprayer that loses its position applies the base rate', async () => {
  const task = await taskOf();
  expect(task.waterLHaOfZone(task.attribute('TSK', 'I'))).toBe(900);
});

test.each([AWKWARD_NAME, 'Rossi & figli <2>', 'R&amp;D'])(
  'the plot name %s stays text',
  async (name) => {
    expect(await fieldNameOf(name)).toBe(name);
  },
);

test('a name is cut to the 32 characters that the standard allows', async () => {
  expect(await fieldNameOf('🍇'.repeat(40))).toBe('🍇'.repeat(32));
});
