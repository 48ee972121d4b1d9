import { collectionsWhere } from '@leafwall/core/records/kinds.js';
import {
  alertsPath,
  collectionPath,
  userPath,
  workspacePath,
} from '@leafwall/core/records/paths.js';
import { as, asServer, edit, inFarm, MEMBERS, newRecord, stored, whoCan } from './farm.mjs';

const OWNER_WRITTEN = collectionsWhere(({ writtenBy }) => writtenBy === 'owner');
const SERVER_WRITTEN = [
  ...collectionsWhere(({ writtenBy }) => writtenBy !== 'owner'),
  'members',
  'deletions',
];
const EDITORS = ['owner', 'author', 'editor'];

describe.each([...OWNER_WRITTEN, ...SERVER_WRITTEN])('%s', (collection) => {
  test('only members read one', async () => {
    const path = await stored(collection);
    expect(await whoCan((db) => db.doc(path).get())).toEqual(MEMBERS);
  });

  test('only members list them', async () => {
    const path = collectionPath('farm', collection);
    expect(await whoCan((db) => db.collection(path).get())).toEqual(MEMBERS);
  });

  test('nobody lists them across workspaces', async () => {
    expect(await whoCan((db) => db.collectionGroup(collection).get())).toEqual([]);
  });

  test('nobody deletes one', async () => {
    const path = await stored(collection);
    expect(await whoCan((db) => db.doc(path).delete())).toEqual([]);
  });
});

describe.each(OWNER_WRITTEN)('new %s', (collection) => {
  const create = (db, ownerId) =>
    db.doc(inFarm(collection)).set(newRecord(collection, { ownerId }));

  test('the workspace owner and editors create their own', async () => {
    expect(await whoCan(create)).toEqual(EDITORS);
  });

  test("nobody creates one in another person's name", async () => {
    expect(await whoCan((db) => create(db, 'author'))).toEqual(['author']);
  });
});

describe.each([
  ['plots', { name: 'Lower field' }],
  ['observations', { notes: 'Spreading' }],
  ['scans', { label: 'Row 12' }],
])('edits to %s', (collection, change) => {
  test("only the document's owner edits it", async () => {
    const path = await stored(collection);
    expect(await whoCan((db) => db.doc(path).update(edit(change)))).toEqual(['author']);
  });

  test('an owner who was demoted or revoked no longer edits it', async () => {
    const editOwn = async (db, ownerId) =>
      db.doc(await stored(collection, { ownerId })).update(edit(change));
    expect(await whoCan(editOwn)).toEqual(EDITORS);
  });

  test('nobody takes it over', async () => {
    const path = await stored(collection, { ownerId: 'someoneElse' });
    expect(await whoCan((db, ownerId) => db.doc(path).update(edit({ ownerId })))).toEqual([]);
  });
});

describe.each(SERVER_WRITTEN)('writes to %s', (collection) => {
  test('nobody creates one', async () => {
    const create = (db, ownerId) =>
      db.doc(inFarm(collection)).set(newRecord(collection, { ownerId }));
    expect(await whoCan(create)).toEqual([]);
  });

  test('nobody edits one', async () => {
    const path = await stored(collection);
    expect(await whoCan((db) => db.doc(path).update(edit()))).toEqual([]);
  });
});

describe('memberships', () => {
  test('nobody gives themselves a role', async () => {
    const promote = (db, userId) =>
      db.doc(inFarm('members', userId)).set({ userId, role: 'owner' });
    expect(await whoCan(promote)).toEqual([]);
  });

  test("only they themselves list a person's workspaces", async () => {
    const list = (db) => db.collectionGroup('members').where('userId', '==', 'viewer').get();
    expect(await whoCan(list)).toEqual(['viewer']);
  });

  test('a revoked member lists no workspace', async () => {
    const own = await as.revoked.collectionGroup('members').where('userId', '==', 'revoked').get();
    expect(own.empty).toBe(true);
  });
});

describe.each([
  ['a workspace', workspacePath('farm'), MEMBERS],
  ['a profile', userPath('author'), ['author']],
  ['an alert', `${alertsPath('author')}/alert`, ['author']],
  ['a usage count', `${userPath('author')}/usage/scans`, []],
  ['a receipt', inFarm('receipts'), []],
  ['a scan job', 'scanJobs/job', []],
  ['a purge', 'purges/purge', []],
])('%s', (_, path, readers) => {
  const fields = { ownerId: 'author', userId: 'author' };
  beforeAll(() => asServer((db) => db.doc(path).set(fields, { merge: true })));

  test(`is read by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoCan((db) => db.doc(path).get())).toEqual(readers);
  });

  test('is created by nobody', async () => {
    expect(await whoCan((db) => db.doc(path).parent.doc('editor').set(fields))).toEqual([]);
  });

  test('is given a plan by nobody', async () => {
    expect(await whoCan((db) => db.doc(path).update({ plan: 'paid' }))).toEqual([]);
  });

  test('is deleted by nobody', async () => {
    expect(await whoCan((db) => db.doc(path).delete())).toEqual([]);
  });
});

test('only its user edits a profile', async () => {
  expect(await whoCan((db) => db.doc(userPath('author')).update({ units: 'us' }))).toEqual([
    'author',
  ]);
});

test("only they themselves list a person's alerts", async () => {
  expect(await whoCan((db) => db.collection(alertsPath('author')).get())).toEqual(['author']);
});

test.each(['users', 'workspaces'])('nobody lists all %s', async (collection) => {
  expect(await whoCan((db) => db.collection(collection).get())).toEqual([]);
});
