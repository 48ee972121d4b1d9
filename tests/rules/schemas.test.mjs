import { collectionsWhere, RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { userPath } from '@leafwall/core/records/paths.js';
import { tapeSchema } from '@leafwall/core/records/schemas/plot.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { isDeepStrictEqual } from 'node:util';
import { sampleFields } from '../support/sampleRecords.mjs';
import { as, edit, inFarm, isAllowed, newRecord, stored } from './farm.mjs';

const OF_EVERY_TYPE = [null, true, -1, 30.5, NaN, '', 'some words', ['a'], { a: 1 }];

/** Values of every type, each of the field's choices, and values at and just past its limits. */
function valuesToTry(field) {
  const { type, oneOf, tests } = field.describe();
  const limits = tests.flatMap(({ params }) => params?.min ?? params?.max ?? []);
  const around = {
    number: (limit) => [limit, limit - 1, limit + 1, limit * 0.99, limit * 1.01],
    string: (length) => ['è'.repeat(length), 'è'.repeat(length + 1)],
  };
  return [...OF_EVERY_TYPE, ...oneOf, ...limits.flatMap((limit) => around[type]?.(limit) ?? [])];
}

/** Whether a phone could send this, which it does only with what the schema has let through. */
const survives = (schema, fields, name) =>
  schema.validate(fields).then(
    (cast) => isDeepStrictEqual(cast[name], fields[name]),
    () => false,
  );

function rulesAgreeWith(schema, validFields, write) {
  test.each(Object.keys(schema.fields))(
    'the rules take what the schema takes as %s',
    async (name) => {
      const disagreements = [];
      for (const value of valuesToTry(schema.fields[name])) {
        const bySchema = await survives(schema, { ...validFields, [name]: value }, name);
        const byRules = await isAllowed(write({ [name]: value }));
        if (byRules !== bySchema) disagreements.push({ value, bySchema, byRules });
      }
      expect(disagreements).toEqual([]);
    },
  );
}

const create = (collection, record) => as.author.doc(inFarm(collection)).set(record);

describe.each(collectionsWhere(({ writtenBy }) => writtenBy === 'owner'))('%s', (collection) => {
  const { schema, editable } = RECORD_KINDS[collection];
  const valid = newRecord(collection);

  rulesAgreeWith(schema, sampleFields(collection, { plotId: 'plot' }), (change) =>
    create(collection, { ...valid, ...change }),
  );

  test('a new record has no field but the listed ones', async () => {
    expect(await isAllowed(create(collection, { ...valid, plan: 'paid' }))).toBe(false);
  });

  test('no listed field can be traded for an unlisted one', async () => {
    const tradable = [];
    for (const name of Object.keys(valid)) {
      const { [name]: traded, ...rest } = valid;
      if (await isAllowed(create(collection, { ...rest, plan: traded }))) tradable.push(name);
    }
    expect(tradable).toEqual([]);
  });

  test('its owner can change exactly the editable fields', async () => {
    const { updatedAt, ...fields } = valid;
    const changeable = [];
    for (const [name, value] of Object.entries(fields)) {
      const path = await stored(collection, { [name]: 'an earlier value' });
      if (await isAllowed(as.author.doc(path).update(edit({ [name]: value }))))
        changeable.push(name);
    }
    expect(changeable.sort()).toEqual([...editable].sort());
  });
});

describe('a plot’s tape measures', () => {
  const tape = { heightM: 4, widthM: 5, measuredOn: '2026-06-10' };
  rulesAgreeWith(tapeSchema, tape, (change) =>
    create('plots', newRecord('plots', { tape: { ...tape, ...change } })),
  );
});

describe('a profile', () => {
  rulesAgreeWith(profileSchema, { displayName: 'Ada', orgType: 'farmer' }, (change) =>
    as.author.doc(userPath('author')).update(change),
  );
});
