import { search } from './textSearch';

const NAMES = ['Côte nord', 'Viña del Sur', 'Weißburgunder (2)', "Sant'Anna"];
const find = (query) => search(NAMES, query, (name) => name);

test.each([
  ['ignores case and accents', 'COTE', 'Côte nord'],
  ['takes words in any order', ' sur  vina ', 'Viña del Sur'],
  ['takes ss for ß', 'weiss', 'Weißburgunder (2)'],
  ['takes brackets as text', '(2', 'Weißburgunder (2)'],
  ['takes a curly apostrophe for a straight one', 'sant’a', "Sant'Anna"],
])('%s', (_, query, name) => {
  expect(find(query)).toEqual([name]);
});

test('a blank query finds everything', () => {
  expect(find('  ')).toEqual(NAMES);
});

test.each([
  ['17', ['Parcel 17', '4/017']],
  ['12/45', ['12/45/3']],
  ['04/17', ['4/017']],
  ['b2', ['B2']],
])('matches the number %s whole', (query, found) => {
  const parcels = [
    'Parcel 17',
    'Parcel 117',
    'Parcel 170',
    '4/017',
    '12/45/3',
    '112/45/3',
    'B2',
    'B20',
  ];
  expect(search(parcels, query, (name) => name)).toEqual(found);
});

test('the start of a long register code finds it', () => {
  expect(search(['13077A018000390000FP'], '13077A01800039', (code) => code)).toHaveLength(1);
});

test('an exact name comes first, and then an exact reference', () => {
  const plots = [
    ['Upper 17', null],
    ['Hill', '17'],
    ['17', '4/9'],
  ];
  expect(search(plots, '17', (texts) => texts).map(([name]) => name)).toEqual([
    '17',
    'Hill',
    'Upper 17',
  ]);
});
