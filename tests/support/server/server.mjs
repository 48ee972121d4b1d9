import { Member } from '@leafwall/backend/models/Member.js';
import { functionServing } from '@leafwall/core/records/callables.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { functionUrl, projectId, urlOf } from '../../../dev/stack/environment.mjs';
import { addOwner, connectAdmin } from './admin.mjs';
import { restoreFormat1 } from './restoreFormat1.mjs';

export { Member };
export { Alert } from '@leafwall/backend/models/Alert.js';
export { Summary } from '@leafwall/backend/models/Summary.js';
export { workspaceCollection as collection } from '@leafwall/backend/models/workspaceCollection.js';
export { refreshForecast } from '@leafwall/backend/routes/forecasts.js';
export { addFile, addPlot, addRecord, addUploadedScan, clock, media } from './admin.mjs';
export { openMailedLink, resetPassword, unverify } from './mail.mjs';

const AUTH_URL = `${urlOf('auth')}/identitytoolkit.googleapis.com/v1`;
const PASSWORD = 'not-a-secret';

connectAdmin(projectId);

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
  const { result, error } = await post(
    functionUrl(functionServing(name)),
    { data: { name, data } },
    headers,
  );
  if (error?.details) throw new Refusal(error.details.reason, error.details.values);
  if (error) throw new Error(`${name} failed: ${error.status}`);
  return result;
}

/** Someone who has signed up and has no profile yet. */
export async function newLogin() {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await getAuth().createUser({ email, password: PASSWORD, emailVerified: true });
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
  const { workspaceId } = await addOwner(login, profileFields);
  return within(workspaceId, login);
}

export async function joinAs(role, { workspaceId }) {
  const account = await newAccount();
  await Member.add({ workspaceId, userId: account.uid, email: account.email, role });
  return within(workspaceId, account);
}

/** The owner of a workspace as the first release stored it. */
export async function newFormat1Account() {
  const account = within(randomUUID(), await newLogin());
  await restoreFormat1(account);
  return account;
}
