import { labelFields } from './labelFields.js';

const inFile = (properties, overrides) => ({
  path: 'doc.kml',
  parts: [[]],
  properties,
  ...overrides,
});
const label = (...features) => labelFields(features, 'Podere Sant’Anna.KMZ');
const namesOf = (...features) => label(...features).map(({ name }) => name);

test.each(['name', 'NOME', 'Nombre', 'FIELD_NAME', 'parcela'])(
  'the column %s names a field',
  (column) => {
    expect(namesOf(inFile({ crop: 'Olivo', [column]: ' Top ' }))).toEqual(['Top']);
  },
);

test('fields with no name are numbered after the file', () => {
  expect(namesOf(inFile({}), inFile({ name: '' }))).toEqual([
    'Podere Sant’Anna 1',
    'Podere Sant’Anna 2',
  ]);
});

test('in a zip of one file a field, each takes the name of its own file', () => {
  expect(namesOf(inFile({}, { path: 'a/Top.shp' }), inFile({}, { path: 'a/Low.shp' }))).toEqual([
    'Top',
    'Low',
  ]);
});

test('the parts of one field are told apart', () => {
  expect(namesOf(inFile({ name: 'Top' }, { parts: [[], []] }))).toEqual(['Top (1/2)', 'Top (2/2)']);
});

test('a long name is cut to fit and keeps its number', () => {
  const long = inFile({ name: 'x'.repeat(200) });
  expect(namesOf(long, long)[1]).toBe(`${'x'.repeat(78)} 2`);
});

test('the details of a field are the words that set it apart', () => {
  const [first] = label(
    inFile({ name: 'Top', region: 'Toscana', crop: 'Olivo', area: 1.2 }),
    inFile({ name: 'Low', region: 'Toscana', crop: 'Vite', area: 3.4 }),
  );
  expect(first.details).toEqual(['Olivo']);
});
