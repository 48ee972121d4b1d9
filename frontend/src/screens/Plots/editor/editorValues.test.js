import { plotFormSchema } from './editorValues';

test.each([
  [1950, true],
  [2028, true],
  [2099, false],
])('in 2027, planting year %i is valid: %s', (plantingYear, valid) => {
  expect(plotFormSchema(2027).pick(['plantingYear']).isValidSync({ plantingYear })).toBe(valid);
});
