import { guessColumns } from './guessColumns.js';

function guessed(role, ...records) {
  const columns = Object.keys(records[0]);
  const rows = records.map((record) => Object.values(record).map(String));
  return guessColumns(columns, rows)[role].map((index) => columns[index]);
}

const SIGPAC = { RECINTO: 3, PARCELA: 45, POLIGONO: 12, MUNICIPIO: 7, PROVINCIA: 26, USO: 'VI' };

test.each(['name', 'NOME', 'Nombre', 'FIELD_NAME', 'parcela', 'Block_ID', 'id'])(
  'the column %s names a field',
  (column) => {
    expect(guessed('name', { area: 2, [column]: 17 })).toEqual([column]);
  },
);

test.each([
  ['SIGPAC', SIGPAC, ['PROVINCIA', 'MUNICIPIO', 'POLIGONO', 'PARCELA', 'RECINTO']],
  ['the Italian cadastre', { FOGLIO: 4, PARTICELLA: 18, AREA: 1 }, ['FOGLIO', 'PARTICELLA']],
  ['INSPIRE', { label: 18, nationalCadastralReference: 'A1.18' }, ['nationalCadastralReference']],
  ['Telepac', { NUM_ILOT: 2, NUM_PARCEL: 5 }, ['NUM_ILOT', 'NUM_PARCEL']],
])('the parcel reference of %s is recognised', (_, record, columns) => {
  expect(guessed('parcelRef', record)).toEqual(columns);
});

test('a name leaves out the municipality that all parcels share', () => {
  expect(guessed('name', SIGPAC, SIGPAC)).toEqual(['POLIGONO', 'PARCELA', 'RECINTO']);
});

test('a name has the municipality where parcels differ in it', () => {
  expect(guessed('name', SIGPAC, { ...SIGPAC, MUNICIPIO: 8 })[0]).toBe('MUNICIPIO');
});

test('a column of crops is known by its values', () => {
  expect(guessed('crop', { DESCRIPTION_IT: 'Olivo' }, { DESCRIPTION_IT: 'Viticoltura' })).toEqual([
    'DESCRIPTION_IT',
  ]);
});

test('one village that is named like a crop does not make a column of crops', () => {
  expect(guessed('crop', { village: 'Limone' }, { village: 'Gargnano' })).toEqual([]);
});
