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
])('matches the number %s whole', (query, found) => {
  const parcels = ['Parcel 17', 'Parcel 117', 'Parcel 170', '4/017', '12/45/3', '112/45/3'];
  expect(search(parcels, query, (name) => name)).toEqual(found);
});
