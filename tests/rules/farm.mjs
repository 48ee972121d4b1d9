import { recordPath, userPath, workspacePath } from '@leafwall/core/records/paths.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { toStored } from '@leafwall/core/records/stored.js';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { host, ports } from '../../dev/stack/environment.mjs';
import { sampleFields } from '../support/sampleRecords.mjs';

/** `author` is an editor, and owns each record unless a test says otherwise. */
const ROLE_OF = { owner: 'owner', author: 'editor', editor: 'editor', viewer: 'viewer' };
export const MEMBERS = Object.keys(ROLE_OF);
const EVERYONE = [...MEMBERS, 'revoked', 'stranger', 'signedOut'];
const CREATED_AT = '2026-06-01T08:00:00.000Z';

// The SDK logs every denial, and most of these tests expect one.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  // A project for each test file, since files run side by side.
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: {
    host,
    port: ports.firestore,
    rules: await readFile(new URL('../../backend/firestore.rules', import.meta.url), 'utf8'),
  },
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

const contextOf = (person) =>
  person === 'signedOut'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(person);

/** Each person's own connection to Firestore. */
export const as = Object.fromEntries(EVERYONE.map((name) => [name, contextOf(name).firestore()]));

export const asServer = (work) =>
  environment.withSecurityRulesDisabled((context) => work(context.firestore()));

export const inFarm = (collection, id = randomUUID()) => recordPath('farm', collection, id);

export const edit = (fields) => ({
  updatedAt: serverTimestamp(),
  lastOpId: randomUUID(),
  ...fields,
});

/** A valid record as a phone creates it. `overrides` are as Firestore stores them. */
export const newRecord = (collection, overrides) => ({
  ...toStored(sampleFields(collection, collection === 'plots' ? {} : { plotId: 'plot' })),
  ownerId: 'author',
  createdAt: CREATED_AT,
  updatedAt: serverTimestamp(),
  ...overrides,
});

/** Puts a record in the farm without asking the rules, and returns its path. */
export async function stored(collection, overrides) {
  const path = inFarm(collection);
  await asServer((db) => db.doc(path).set(newRecord(collection, overrides)));
  return path;
}

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

/** Lets everyone try in turn, and names those whom the rules allow. */
export async function whoCan(attempt) {
  const allowed = [];
  for (const person of EVERYONE) {
    if (await isAllowed(attempt(as[person], person))) allowed.push(person);
  }
  return allowed;
}

await asServer(async (db) => {
  const batch = db.batch();
  const join = (workspaceId, userId, role) =>
    batch.set(db.doc(recordPath(workspaceId, 'members', userId)), { workspaceId, userId, role });
  const profile = profileSchema.cast({ displayName: 'Ada', orgType: 'farmer' });
  batch.set(db.doc(userPath('author')), {
    ...profile,
    authSubject: 'author',
    createdAt: CREATED_AT,
  });
  batch.set(db.doc(workspacePath('farm')), { name: 'Farm', ownerId: 'owner' });
  batch.set(db.doc(inFarm('plots', 'plot')), newRecord('plots'));
  MEMBERS.forEach((userId) => join('farm', userId, ROLE_OF[userId]));
  join('farm', 'revoked', 'editor');
  join('elsewhere', 'stranger', 'owner');
  await batch.commit();
  await db.doc(inFarm('members', 'revoked')).delete();
});
