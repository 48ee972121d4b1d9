import { coverageOf, needsSpecies, weaknessOf } from './coverage.js';
import { TAUGHT_CLASSES } from './taughtClasses.js';

const FRUIT_TREES = ['apple', 'cherry', 'peach', 'pear', 'plum'];
const speciesIn = (diseases) => [...new Set(diseases.map((disease) => disease.split('__')[0]))];

test('a plot with no species draws on every species of its crop', () => {
  expect(speciesIn(coverageOf({ crop: 'fruit' }).diseases)).toEqual(FRUIT_TREES);
});

test('a species with three classes draws on those alone', () => {
  expect(speciesIn(coverageOf({ crop: 'tropical', species: 'guava' }).diseases)).toEqual(['guava']);
});

test('a species with two classes draws on its crop, but only its own count as taught', () => {
  const { diseases, taught } = coverageOf({ crop: 'fruit', species: 'cherry', organ: 'leaf' });
  expect(speciesIn(diseases)).toEqual(FRUIT_TREES);
  expect(taught).toEqual(['cherry__powdery_mildew', 'cherry__healthy']);
});

test.each([
  [{ crop: 'vine', species: 'grape', organ: 'leaf' }, null],
  [{ crop: 'citrus', species: 'lemon', organ: 'fruit' }, null],
  [{ crop: 'tropical', species: 'coconut', organ: 'trunk' }, null],
  [{ crop: 'vine', species: null, organ: 'flower' }, 'organ'],
  [{ crop: 'tropical', species: 'guava', organ: 'leaf' }, 'organ'],
  [{ crop: 'fruit', species: 'almond', organ: 'leaf' }, 'species'],
  [{ crop: 'olive', species: 'olive', organ: 'leaf' }, null],
])('the gap for %o is %s', (subject, gap) => {
  expect(coverageOf(subject).gap).toBe(gap);
});

test.each([
  [{ crop: 'fruit', species: null, organ: 'leaf' }, true],
  [{ crop: 'tropical', species: null, organ: 'trunk' }, true],
  [{ crop: 'fruit', species: 'apple', organ: 'leaf' }, false],
  [{ crop: 'fruit', species: null, organ: 'flower' }, false],
  [{ crop: 'citrus', species: null, organ: 'leaf' }, false],
])('whether %o needs its species is %s', (subject, needed) => {
  expect(needsSpecies(subject)).toBe(needed);
});

test('coconut alone was never seen healthy', () => {
  const diseases = TAUGHT_CLASSES.map(({ disease }) => disease);
  expect(
    speciesIn(diseases.filter((disease) => weaknessOf(disease) === 'neverSeenHealthy')),
  ).toEqual(['coconut']);
});
