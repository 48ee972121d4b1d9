import { TAUGHT_CLASSES } from '@leafwall/core/diagnosis/taughtClasses.js';
import { verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { ORGANS } from '@leafwall/core/records/enums.js';
import * as fc from 'fast-check';
import { rankCandidates } from './rankCandidates.js';

const VINE_LEAF = { crop: 'vine', organ: 'leaf' };
const calibration = { temperature: 1 };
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

test("the crop's three likeliest classes come in order, with their shares", () => {
  const shares = { grape__black_rot: 0.2, grape__esca: 0.7, grape__healthy: 0.1 };
  expect(answerTo(shares).candidates).toEqual([
    { disease: 'grape__esca', probability: 0.7 },
    { disease: 'grape__black_rot', probability: 0.2 },
    { disease: 'grape__healthy', probability: 0.1 },
  ]);
});

test('the share of unfamiliar lesions is held back', () => {
  const [first] = answerTo({ grape__esca: 0.6, none__unfamiliar: 0.4 }).candidates;
  expect(first.probability).toBeCloseTo(0.6);
});

test("a photo that looks far more like other crops' diseases is uncertain", () => {
  expect(verdictOf(answerTo({ grape__esca: 0.01, apple__scab: 0.59, coffee__rust: 0.4 }))).toBe(
    'uncertain',
  );
});

test('a species that was never seen healthy is uncertain', () => {
  const coconut = { crop: 'tropical', species: 'coconut', organ: 'leaf' };
  expect(verdictOf(answerTo({ coconut__leaf_rot: 1 }, coconut))).toBe('uncertain');
});

test("another species' disease is never a confident answer", () => {
  expect(
    verdictOf(answerTo({ apple__scab: 1 }, { crop: 'fruit', species: 'peach', organ: 'leaf' })),
  ).toBe('uncertain');
});

test('a class with few photos keeps its place, and is uncertain', () => {
  const shares = { olive__peacock_spot: 0.58, olive__healthy: 0.3, olive__psyllid: 0.12 };
  expect(answerTo(shares, { crop: 'olive', organ: 'leaf' }).candidates).toEqual([
    { disease: 'olive__peacock_spot', probability: 0.29 },
    { disease: 'olive__healthy', probability: 0.15 },
    { disease: 'olive__psyllid', probability: 0.06 },
  ]);
});

test('a class with few photos stays under 0.3 in second place too', () => {
  const shares = { citrus__greening: 0.55, citrus__zinc_deficiency: 0.45 };
  expect(answerTo(shares, { crop: 'citrus', organ: 'leaf' }).candidates.slice(0, 2)).toEqual([
    { disease: 'citrus__greening', probability: 0.55 },
    { disease: 'citrus__zinc_deficiency', probability: 0.29 },
  ]);
});

test('the organ decides between two classes that look as likely', () => {
  const shares = { olive__peacock_spot: 0.55, olive__knot: 0.45 };
  const [first] = answerTo(shares, { crop: 'olive', organ: 'branch' }).candidates;
  expect(first.disease).toBe('olive__knot');
});

test.each(ORGANS)('a non-plant is rejected with %s chosen', (organ) => {
  const shares = { none__not_plant: 0.6, grape__esca: 0.4 };
  expect(verdictOf(answerTo(shares, { crop: 'vine', organ }))).toBe('noPlant');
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
