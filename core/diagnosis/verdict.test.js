import { doubtOf, verdictOf } from './verdict.js';

const answer = (disease, probability) => ({ plant: true, candidates: [{ disease, probability }] });

test('a first candidate below 0.3 is uncertain', () => {
  expect(verdictOf(answer('grape__healthy', 0.299))).toBe('uncertain');
});

test('a first candidate at exactly 0.3 is not uncertain', () => {
  expect(verdictOf(answer('grape__esca', 0.3))).toBe('diseased');
});

test('a likely healthy class is no disease', () => {
  expect(verdictOf(answer('grape__healthy', 0.9))).toBe('healthy');
});

test('a plant without candidates differs from no plant', () => {
  expect(verdictOf({ plant: true, candidates: [] })).toBe('unranked');
  expect(verdictOf({ plant: false, candidates: [] })).toBe('noPlant');
});

test.each([
  ['a clear disease', 'grape__esca', 0.8, null, null],
  ['an unclear photo', 'grape__esca', 0.2, null, 'uncertain'],
  ['an untaught organ', 'grape__esca', 0.2, 'organ', 'organ'],
  ['a class with few photos', 'olive__knot', 0.29, null, 'fewPhotos'],
  ['a coconut disease', 'coconut__leaf_rot', 0.29, null, 'neverSeenHealthy'],
])('the doubt about %s', (_, disease, probability, gap, doubt) => {
  expect(doubtOf({ plant: true, candidates: [{ disease, probability }], gap })).toBe(doubt);
});
