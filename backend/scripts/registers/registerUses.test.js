import { fitToSchema } from './registerUses.js';

const use = {
  name: 'Invented',
  target: 'Repilo',
  unit: '%',
  doses: ['0.15', '0.33'],
  preHarvest: 'NP',
  sprays: 'Máx. 5',
  interval: '7-14 días',
};

test('a range in per cent fits, with its counts', () => {
  expect(fitToSchema(use).product.uses).toMatchObject([
    {
      basis: 'concentration',
      minDose: 0.15,
      labelDose: 0.33,
      maxSpraysPerYear: 5,
      minIntervalDays: 7,
    },
  ]);
});

test.each([
  ['0.56', 'g/ha', 0.00056],
  ['25.0', 'cc/hl', 0.025],
  ['0.24', 'ml/m2', 2.4],
  ['75.0', 'l/ha', 75],
  ['5.0', 'L/hL', 5],
])('%s %s fits, as %d', (dose, unit, labelDose) => {
  expect(fitToSchema({ ...use, unit, doses: [dose, ''] }).product.uses).toMatchObject([
    { labelDose },
  ]);
});

test('dispensers a hectare are not a spray dose', () => {
  expect(fitToSchema({ ...use, unit: 'difusores/ha' })).toEqual({ notASprayDose: 'difusores/ha' });
});

test('a dose that the schema refuses is named', () => {
  expect(fitToSchema({ ...use, doses: ['90'] }).refused).toBe(
    'uses[0].labelDose: forms.outOfRange',
  );
});
