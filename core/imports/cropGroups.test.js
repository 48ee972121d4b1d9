import { cropGroups } from './cropGroups.js';

const groupsOf = (texts, crop = [0]) =>
  cropGroups(
    texts.map((text) => ({ details: [text] })),
    { crop },
  ).map(({ label, fields }) => [label, fields.length]);

test('two words for one crop make one group', () => {
  expect(groupsOf(['Vite', 'Olivo', 'Vigneto'])).toEqual([
    ['Vite', 2],
    ['Olivo', 1],
  ]);
});

test('crops of ours come first, and fields with no crop last', () => {
  expect(groupsOf(['', 'Wheat', 'Olives']).map(([label]) => label)).toEqual([
    'Olives',
    'Wheat',
    '',
  ]);
});

test('with no crop column, all fields are one group', () => {
  expect(groupsOf(['Vite', 'Olivo'], [])).toEqual([['', 2]]);
});
