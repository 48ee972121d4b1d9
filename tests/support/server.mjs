import { Member } from '@leafwall/backend/models/Member.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { workspaceCollection } from '@leafwall/backend/models/workspaceCollection.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import addresses from '../../dev/stack/addresses.json' with { type: 'json' };
import { createLocalMedia } from '../../dev/stand-ins/localMedia.mjs';
import { sampleFields } from './sampleRecords.mjs';

const { projectId, region, host, ports } = addresses;
const AUTH_URL = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1`;
const FUNCTIONS_URL = `http://${host}:${ports.functions}/${projectId}/${region}`;
const PASSWORD = 'not-a-secret';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
initializeApp({ projectId, serviceAccountId: `dev@${projectId}.invalid` });

export const media = createLocalMedia({ url: `http://${host}:${ports.media}` });
export const clock = { now: () => new Date().toISOString() };

async function post(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls a function on the emulator. A refusal is thrown as the Refusal that the route threw. */
export async function callFunction(name, data, idToken) {
  const headers = idToken && { authorization: `Bearer ${idToken}` };
  const { result, error } = await post(`${FUNCTIONS_URL}/${name}`, { data }, headers);
  if (error?.details) throw new Refusal(error.details.reason, error.details.values);
  if (error) throw new Error(`${name} failed: ${error.status}`);
  return result;
}

/** Someone who has signed up and has no profile yet. */
export async function newLogin({ emailVerified = true } = {}) {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await getAuth().createUser({ email, password: PASSWORD, emailVerified });
  const { idToken } = await post(`${AUTH_URL}/accounts:signInWithPassword?key=demo`, {
    email,
    password: PASSWORD,
  });
  return {
    uid,
    email,
    password: PASSWORD,
    call: (name, data = {}) => callFunction(name, data, idToken),
    /** The request that the client SDK's `deleteUser` sends. */
    deleteLogin: () => post(`${AUTH_URL}/accounts:delete?key=demo`, { idToken }),
  };
}

/** The same person, whose calls now go to this workspace unless they name another. */
export const within = (workspaceId, account) => ({
  ...account,
  workspaceId,
  call: (name, data) => account.call(name, { workspaceId, ...data }),
});

/** The owner of a new, empty workspace. */
export async function newAccount(profileFields) {
  const login = await newLogin();
  const { uid: userId, email } = login;
  const profile = profileSchema.cast({ displayName: 'Ada', orgType: 'farmer', ...profileFields });
  await Workspace.createFirst({ name: 'Home farm', userId, email, profile }, clock.now());
  const [{ workspaceId }] = await Member.listForUser(userId);
  return within(workspaceId, login);
}

export async function joinAs(role, { workspaceId }) {
  const account = await newAccount();
  await Member.add({ workspaceId, userId: account.uid, email: account.email, role });
  return within(workspaceId, account);
}

/** Stores a valid record that the account owns, and returns it. `fields` may be the server's too. */
export async function addRecord(
  { uid, workspaceId },
  collection,
  { id = randomUUID(), ...fields },
) {
  const records = workspaceCollection(collection);
  const record = sampleFields(collection, { ownerId: uid, createdAt: clock.now(), ...fields });
  await records.set(workspaceId, id, record);
  return records.get(workspaceId, id);
}

export const addPlot = (account, overrides = {}) => addRecord(account, 'plots', overrides);
