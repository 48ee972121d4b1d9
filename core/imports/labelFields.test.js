import { labelFields } from './labelFields.js';

const PICKS = { name: [0], parcelRef: [1, 2], variety: [3] };
const row = (name, ...others) => ({
  details: [name, ...others, '', '', ''],
  source: 'Podere',
  part: 1,
  parts: 1,
});
const namesOf = (...fields) => labelFields(fields, PICKS).map(({ name }) => name);

test('the picked columns give the name, parcel reference and variety', () => {
  expect(labelFields([row('Top', '12', '45', 'Merlot')], PICKS)).toMatchObject([
    { name: 'Top', parcelRef: '12/45', variety: 'Merlot' },
  ]);
});

test('a field with no name takes its parcel reference', () => {
  expect(namesOf(row('', '12', '45'))).toEqual(['12/45']);
});

test('fields with neither are numbered after the file', () => {
  expect(namesOf(row(''), row('Untitled Polygon'))).toEqual(['Podere 1', 'Podere 2']);
});

test('our numbering does not pass for part of a number', () => {
  expect(namesOf(row('45'), row('45'))).toEqual(['45 #1', '45 #2']);
});

test('the parts of one field are told apart', () => {
  const part = (number) => ({ ...row('Top'), part: number, parts: 2 });
  expect(namesOf(part(1), part(2))).toEqual(['Top (1/2)', 'Top (2/2)']);
});

test('a long name is cut to fit and keeps its number', () => {
  const long = row('x'.repeat(200));
  expect(namesOf(long, long)[1]).toBe(`${'x'.repeat(78)} 2`);
});
