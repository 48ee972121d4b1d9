import { CALLS } from '@leafwall/backend/calls.js';
import { createFunctions } from '@leafwall/backend/createFunctions.js';
import { functionServing } from '@leafwall/core/records/callables.js';
import { outcomeOf } from '../support/server/outcomes.mjs';
import { callFunction, clock, joinAs, media, newAccount } from '../support/server/server.mjs';

const WITHOUT_WORKSPACE = ['setUpAccount', 'previewDeletion', 'deleteAccount', 'createWorkspace'];
const FOR_MEMBERS = [
  'leaveWorkspace',
  'signDownload',
  'refreshForecast',
  'exportFile',
  'exportTankSheet',
];
const FOR_EDITORS = [
  'saveRecords',
  'signUpload',
  'removeMedia',
  'startScan',
  'retryScan',
  'remeasureScan',
  'identifyPhoto',
  'diagnoseObservation',
  'buildMap',
  'readBoundaries',
];
const FOR_THE_OWNER = [
  'renameWorkspace',
  'deleteWorkspace',
  'inviteMember',
  'changeRole',
  'revokeMember',
];
const IN_A_WORKSPACE = [...FOR_MEMBERS, ...FOR_EDITORS, ...FOR_THE_OWNER];
const CALLABLES = [...WITHOUT_WORKSPACE, ...IN_A_WORKSPACE];

const functionsAt = (now) =>
  createFunctions({ media, clock: { now: () => now } }, { region: 'test' });

/** Runs a callable in this process, which can set its clock and needs no cold start. */
function run(name, { uid, workspaceId }, { data, token = {}, now = clock.now() } = {}) {
  const request = { auth: uid && { uid, token }, data: { name, data: { workspaceId, ...data } } };
  return functionsAt(now)
    [functionServing(name)].run(request)
    .then(
      () => 'accepted',
      (error) => `${error.code} ${error.details?.reason ?? error}`,
    );
}

let owner, editor, viewer, revoked, stranger;

beforeAll(async () => {
  owner = await newAccount();
  [editor, viewer, revoked] = await Promise.all(
    ['editor', 'viewer', 'editor'].map((role) => joinAs(role, owner)),
  );
  await run('revokeMember', owner, { data: { userId: revoked.uid } });
  stranger = { ...(await newAccount()), workspaceId: owner.workspaceId };
});

test('these tests know every callable', () => {
  expect(Object.keys(CALLS).sort()).toEqual([...CALLABLES].sort());
});

test('a call that does not exist is refused', async () => {
  expect(await run('makeCoffee', owner)).toBe('invalid-argument access.invalid');
});

test.each(CALLABLES)('%s refuses someone who is signed out', async (name) => {
  expect(await run(name, { workspaceId: owner.workspaceId })).toBe(
    'unauthenticated access.signedOut',
  );
});

test.each(IN_A_WORKSPACE)('%s refuses a stranger', async (name) => {
  expect(await run(name, stranger)).toBe('permission-denied access.notMember');
});

test.each(IN_A_WORKSPACE)('%s refuses a revoked member', async (name) => {
  expect(await run(name, revoked)).toBe('permission-denied access.notMember');
});

test.each(IN_A_WORKSPACE)('%s refuses a path in place of a workspace id', async (name) => {
  const data = { workspaceId: `${owner.workspaceId}/plots/a` };
  expect(await run(name, owner, { data })).toBe('invalid-argument access.invalid');
});

test.each(FOR_EDITORS)('%s refuses a viewer', async (name) => {
  expect(await run(name, viewer)).toBe('permission-denied access.viewOnly');
});

test.each(FOR_EDITORS)("%s refuses an editor's call that lacks its input", async (name) => {
  expect(await run(name, editor)).toBe('invalid-argument access.invalid');
});

test.each(FOR_THE_OWNER)('%s refuses every other member', async (name) => {
  expect(await run(name, editor)).toBe('permission-denied access.ownerOnly');
  expect(await run(name, viewer)).toBe('permission-denied access.ownerOnly');
});

test('a refusal reaches the caller over HTTP with its reason', async () => {
  expect(await outcomeOf(callFunction('setUpAccount', null))).toBe('access.signedOut');
});

test('deleteAccount refuses a sign-in that is over five minutes old', async () => {
  const token = { auth_time: Date.now() / 1000 - 301 };
  expect(await run('deleteAccount', owner, { token })).toBe(
    'failed-precondition access.signInAgain',
  );
});

describe('after 200 invitations in an hour', () => {
  const NOT_LIMITED = 'failed-precondition access.noSuchAccount';
  const invite = (account, time) =>
    run('inviteMember', account, {
      data: { email: 'nobody@example.test', role: 'viewer' },
      now: `2026-06-01T${time}:00.000Z`,
    });
  let lastAllowed;

  beforeAll(async () => {
    for (let count = 0; count < 200; count += 1) lastAllowed = await invite(owner, '08:10');
  });

  test('none has been held back', () => {
    expect(lastAllowed).toBe(NOT_LIMITED);
  });

  test('one more is refused', async () => {
    expect(await invite(owner, '08:59')).toBe('resource-exhausted access.tooOften');
  });

  test('another user is not held back', async () => {
    expect(await invite(await newAccount(), '08:59')).toBe(NOT_LIMITED);
  });

  test('the next hour starts afresh', async () => {
    expect(await invite(owner, '09:00')).toBe(NOT_LIMITED);
  });
});
