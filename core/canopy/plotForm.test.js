import { formOf, suggestedForm } from './plotForm.js';

test.each([
  ['olive', 10, 'trees'],
  ['olive', 1.5, 'hedge'],
  ['citrus', 3.4, 'trees'],
  ['fruit', 1.1, 'hedge'],
  ['fruit', 5, 'trees'],
  ['vine', 3, 'hedge'],
  ['olive', null, 'hedge'],
])('%s planted %s m apart suggests %s', (crop, plantSpacingM, form) => {
  expect(suggestedForm({ crop, plantSpacingM })).toBe(form);
});

test("the grower's choice wins over the suggestion", () => {
  expect(formOf({ crop: 'olive', plantSpacingM: 10, form: 'hedge' })).toBe('hedge');
});
