import { isRegulated, offersDose } from './nextSteps.js';
import { TAUGHT_CLASSES } from './taughtClasses.js';

test.each([
  ['a likely mildew', 'grape__downy_mildew', 0.6, true],
  ['a mildew near zero', 'grape__downy_mildew', 0.099, false],
  ['a healthy plant', 'grape__healthy', 0.9, false],
  ['a deficiency', 'citrus__zinc_deficiency', 0.29, false],
  ['a virus', 'papaya__ringspot', 0.9, false],
  ['a wood disease', 'grape__esca', 0.9, false],
])('whether a dose is offered for %s', (_, disease, probability, offered) => {
  expect(offersDose({ disease, probability }, null)).toBe(offered);
});

test('an unlikely candidate gets a dose once it is confirmed', () => {
  const disease = 'grape__black_rot';
  expect(offersDose({ disease, probability: 0.01 }, disease)).toBe(true);
});

test('a candidate gets no dose once another is confirmed', () => {
  expect(offersDose({ disease: 'grape__black_rot', probability: 0.8 }, 'grape__esca')).toBe(false);
});

test('confirming what no spray cures offers no dose', () => {
  expect(offersDose({ disease: 'apple__mosaic', probability: 0.8 }, 'apple__mosaic')).toBe(false);
});

test('greening, citrus canker, black spot and fire blight are regulated', () => {
  const diseases = TAUGHT_CLASSES.map(({ disease }) => disease);
  expect(diseases.filter(isRegulated)).toEqual([
    'citrus__black_spot',
    'citrus__canker',
    'citrus__greening',
    'pear__fire_blight',
  ]);
});
