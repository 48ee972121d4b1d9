import { cropNamed } from './cropNamed.js';

test.each([
  ['VIÑEDO', 'vine', 'grape'],
  ['VI', 'vine', 'grape'],
  ['Olive da olio', 'olive', 'olive'],
  ['POMERES', 'fruit', 'apple'],
  ['Grapefruit', 'citrus', 'grapefruit'],
  ['Citrus', 'citrus', null],
  ['Apples and pears', 'fruit', null],
])('%s is %s, %s', (text, crop, species) => {
  expect(cropNamed(text)).toEqual({ crop, species });
});

test.each(['', 'Wheat', 'Pineapple', 'Viñedo - olivar'])('"%s" is no one crop of ours', (text) => {
  expect(cropNamed(text)).toBeNull();
});
