import { readRiskOptions } from './riskOptions.js';

const read = (options) => readRiskOptions(`hours.csv --time-zone UTC --crop ${options}`.split(' '));

test('each pest takes its own first catch', () => {
  const options =
    'fruit --first-catch codlingMoth=2024-05-01 --first-catch peachtwigborer=2024-04-20';
  expect(read(options).plot.firstCatches).toEqual({
    codlingMoth: '2024-05-01',
    peachTwigBorer: '2024-04-20',
  });
});

test('models that a plot starts with switched off are run', () => {
  expect(read('citrus').plot.modelSwitches).toMatchObject({ alternariaBrownSpot: true });
});

test.each([
  ['fruit --first-catch 2024-05-01', 'like codlingMoth=2024-05-01'],
  ['fruit --first-catch codlingMoth=2024-02-30', 'like codlingMoth=2024-05-01'],
  [
    'fruit --species peach --first-catch codlingMoth=2024-05-01',
    'orientalFruitMoth, peachTwigBorer',
  ],
  ['citrus --first-catch redScale=2024-05-01 --first-catch redScale=2024-06-01', 'twice'],
  ['vine --first-catch lobesia=2024-05-01', 'fruit and citrus'],
  ['fruit --bloom 2024-04-10', 'like 2024-04-10/2024-04-28'],
  ['fruit --bloom 2024-04-28/2024-04-10', 'ends before it starts'],
  ['olive --bloom 2024-04-10/2024-04-28', 'apple and pear'],
])('--crop %s is refused with the cause', (options, cause) => {
  expect(() => read(options)).toThrow(cause);
});
