import { format1For } from '../../tests/support/format1.mjs';
import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { checkedChanges } from './checkedFields.js';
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

test.each(['plots', 'scans', 'observations', 'doses', 'operations'])(
  'all the %s that format 1 stored pass the check of an edit',
  (collection) => {
    const page = phoneStorage.get(`leafwall/v1/users/ada/mirror/home/${collection}/pages/1`);
    const records = Object.values(JSON.parse(page).records);
    const { schema, editSchema = schema } = RECORD_KINDS[collection];
    expect(records.filter((record) => !editSchema.isValidSync(record))).toEqual([]);
  },
);

test.each(['uploading', 'processing', 'ready', 'failed'])(
  'a scan that is %s takes a label',
  (status) => {
    const scan = sampleFields('scans', { plotId: 'plot', status });
    expect(checkedChanges('scans', scan, { label: ' Row 12 ' })).toEqual({ label: 'Row 12' });
  },
);

test('no edit sets the status of a scan', () => {
  const scan = sampleFields('scans', { plotId: 'plot' });
  expect(() => checkedChanges('scans', scan, { status: 'ready' })).toThrow('access.invalid');
});
