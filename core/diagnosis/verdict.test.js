import { verdictOf } from './verdict.js';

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
