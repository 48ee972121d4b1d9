import { changesCanopy, plantingChanges } from './plantingChanges';

const apples = { crop: 'fruit', species: 'apple', rowSpacingM: 4, plantSpacingM: 1, form: null };

test('a blank field changes nothing', () => {
  expect(plantingChanges(apples, { crop: null, rowSpacingM: 3 })).toEqual({ rowSpacingM: 3 });
});

test('apples that are set to fruit stay apples', () => {
  expect(plantingChanges(apples, { crop: 'fruit', species: null })).toEqual({ crop: 'fruit' });
});

test('another crop drops the old species', () => {
  const values = { crop: 'tropical', species: null };
  expect(plantingChanges(apples, values)).toEqual(values);
});

test.each([
  ['another row spacing', apples, { rowSpacingM: 3 }],
  ['another form', apples, { form: 'trees' }],
  ['another spacing of separate trees', { ...apples, form: 'trees' }, { plantSpacingM: 2 }],
])('%s changes the canopy', (_, plot, values) => {
  expect(changesCanopy(plot, values)).toBe(true);
});

test('the plant spacing of a hedge does not change the canopy', () => {
  expect(changesCanopy(apples, { plantSpacingM: 2 })).toBe(false);
});
