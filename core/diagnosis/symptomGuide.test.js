import { CROPS, ORGANS, SPECIES_BY_CROP } from '../records/enums.js';
import en from '../wording/en/diseases.json';
import { coverageOf, isHealthy } from './coverage.js';
import { diseasesToLookFor, SYMPTOM_GUIDE } from './symptomGuide.js';
import { TAUGHT_CLASSES } from './taughtClasses.js';

test('the guide has an entry wherever the model has a gap', () => {
  const subjects = CROPS.flatMap((crop) =>
    [null, ...SPECIES_BY_CROP[crop]].flatMap((species) =>
      ORGANS.map((organ) => ({ crop, species, organ })),
    ),
  );
  const unserved = subjects.filter(
    (subject) => coverageOf(subject).gap && diseasesToLookFor(subject).length === 0,
  );
  expect(unserved).toEqual([]);
});

test("the guide leaves out other species' diseases", () => {
  expect(diseasesToLookFor({ crop: 'fruit', species: 'pear', organ: 'leaf' })).toEqual([
    'pear__scab',
    'pome__fire_blight',
  ]);
});

test('each entry of the guide is worded for exactly its organs', () => {
  for (const { disease, organs } of SYMPTOM_GUIDE) {
    expect(Object.keys(en[disease].on), disease).toEqual(organs);
  }
});

test.each(['description', 'check'])('each taught disease has a %s', (text) => {
  const unworded = TAUGHT_CLASSES.filter(
    ({ disease }) => !en[disease][text] && !isHealthy(disease),
  );
  expect(unworded).toEqual([]);
});
