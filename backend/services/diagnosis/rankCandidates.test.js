import { TAUGHT_CLASSES } from '@leafwall/core/diagnosis/coverage.js';
import { verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import * as fc from 'fast-check';
import { rankCandidates } from './rankCandidates.js';

const VINE_LEAF = { crop: 'vine', organ: 'leaf' };
const calibration = {
  temperature: 1,
  resemblance: {
    diseased: { unfamiliar: 0.2, familiar: 0.3 },
    healthy: { unfamiliar: 0.5, familiar: 0.6 },
    surelyNotPlant: 0.97,
  },
};
const CLASSES = [
  ...TAUGHT_CLASSES.map(({ disease }) => disease),
  'none__not_plant',
  'none__unfamiliar',
];

/** The answer when the network shares its belief out like this. */
function answerTo(shares, subject = VINE_LEAF) {
  const scores = Object.fromEntries(CLASSES.map((name) => [name, Math.log(shares[name] ?? 1e-12)]));
  return rankCandidates(scores, subject, calibration);
}

test("the crop's three likeliest classes come in order, with their shares of the crop", () => {
  const shares = {
    grape__black_rot: 0.16,
    grape__esca: 0.56,
    grape__healthy: 0.08,
    apple__scab: 0.2,
  };
  expect(answerTo(shares).candidates).toEqual([
    { disease: 'grape__esca', probability: expect.closeTo(0.7) },
    { disease: 'grape__black_rot', probability: expect.closeTo(0.2) },
    { disease: 'grape__healthy', probability: expect.closeTo(0.1) },
  ]);
});

test('the share of unfamiliar lesions is held back', () => {
  const [first] = answerTo({ grape__esca: 0.6, none__unfamiliar: 0.4 }).candidates;
  expect(first.probability).toBeCloseTo(0.6);
});

test("a photo that looks more like other crops' diseases is uncertain", () => {
  expect(verdictOf(answerTo({ grape__esca: 0.1, apple__scab: 0.5, coffee__rust: 0.4 }))).toBe(
    'uncertain',
  );
});

test('a resemblance that is enough to name a disease is too weak to call a plant healthy', () => {
  expect(verdictOf(answerTo({ grape__esca: 0.4, apple__scab: 0.6 }))).toBe('diseased');
  expect(verdictOf(answerTo({ grape__healthy: 0.4, apple__scab: 0.6 }))).toBe('uncertain');
});

test("another species' disease is never a confident answer", () => {
  expect(
    verdictOf(answerTo({ apple__scab: 1 }, { crop: 'fruit', species: 'peach', organ: 'leaf' })),
  ).toBe('uncertain');
});

test('an olive leaf gets no ranking', () => {
  expect(answerTo({ peach__healthy: 1 }, { crop: 'olive', organ: 'leaf' })).toEqual({
    plant: true,
    candidates: [],
    gap: 'crop',
  });
});

test('what would be no plant as a leaf gets the benefit of the doubt as an untaught trunk', () => {
  const shares = { none__not_plant: 0.95, grape__esca: 0.05 };
  expect(verdictOf(answerTo(shares))).toBe('noPlant');
  expect(verdictOf(answerTo(shares, { crop: 'vine', organ: 'trunk' }))).toBe('uncertain');
});

test('an unmistakable non-plant is rejected on an untaught organ too', () => {
  expect(verdictOf(answerTo({ none__not_plant: 1 }, { crop: 'vine', organ: 'trunk' }))).toBe(
    'noPlant',
  );
});

describe('whatever the network believes about a plant', () => {
  const share = fc.double({ min: 1e-6, max: 1, noNaN: true });
  const anyShares = fc.record(
    Object.fromEntries(TAUGHT_CLASSES.map(({ disease }) => [disease, share])),
  );
  const always = (check) => fc.assert(fc.property(anyShares, check), { seed: 6 });

  test('an untaught organ is uncertain', () => {
    always((shares) => {
      expect(verdictOf(answerTo(shares, { crop: 'vine', organ: 'flower' }))).toBe('uncertain');
    });
  });

  test('the three probabilities add up to at most 1', () => {
    always((shares) => {
      const [first, second, third] = answerTo(shares).candidates;
      expect(first.probability + second.probability + third.probability).toBeLessThanOrEqual(1);
    });
  });
});
