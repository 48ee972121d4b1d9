import { format1For } from '../../tests/support/format1.mjs';
import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { PHONE_COLLECTIONS, RECORD_KINDS } from './kinds.js';

const phoneStorage = new Map(format1For({ uid: 'ada', workspaceId: 'home' }).phoneStorage);

test.each(PHONE_COLLECTIONS)('%s have a plotId exactly if they belong to a plot', (collection) => {
  const { scope, schema } = RECORD_KINDS[collection];
  expect('plotId' in schema.fields).toBe(scope === 'plot');
});

test.each(PHONE_COLLECTIONS)('the tests have a valid sample of %s', (collection) => {
  const sample = sampleFields(collection, { plotId: 'plot' });
  expect(() => RECORD_KINDS[collection].schema.validateSync(sample)).not.toThrow();
});

test.each(['plots', 'observations', 'doses', 'operations'])(
  'the schema of %s takes what format 1 stored',
  (collection) => {
    const page = phoneStorage.get(`leafwall/v1/users/ada/mirror/home/${collection}/pages/1`);
    const [record] = Object.values(JSON.parse(page).records);
    expect(() => RECORD_KINDS[collection].schema.validateSync(record)).not.toThrow();
  },
);
