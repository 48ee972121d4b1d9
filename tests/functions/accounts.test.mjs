import { Member } from '@leafwall/backend/models/Member.js';
import { User } from '@leafwall/backend/models/User.js';
import { eventually, outcomeOf } from '../support/server/outcomes.mjs';
import { addPlot, addRecord, joinAs, newAccount, newLogin } from '../support/server/server.mjs';
import { resetPassword } from '../support/server/mail.mjs';

const SIGN_UP = {
  displayName: ' Ada ',
  orgType: 'technician',
  workspaceName: 'Farms',
  units: 'us',
};

describe('setUpAccount', () => {
  let login;
  beforeEach(async () => {
    login = await newLogin();
  });

  test('stores the profile, with no field that it does not know', async () => {
    await login.call('setUpAccount', { ...SIGN_UP, plan: 'paid' });
    expect(await User.find(login.uid)).toEqual({
      id: login.uid,
      authSubject: login.uid,
      createdAt: expect.any(String),
      displayName: 'Ada',
      orgType: 'technician',
      language: null,
      units: 'us',
      riskAlerts: true,
    });
  });

  test('gives the user one workspace of their own, however often it is called', async () => {
    await login.call('setUpAccount', SIGN_UP);
    await login.call('setUpAccount', { ...SIGN_UP, workspaceName: 'Again' });
    expect(await Member.listForUser(login.uid)).toMatchObject([
      { role: 'owner', workspaceName: 'Farms', displayName: 'Ada', email: login.email },
    ]);
  });

  test('refuses an unknown type of organisation', async () => {
    const call = login.call('setUpAccount', { ...SIGN_UP, orgType: 'admin' });
    expect(await outcomeOf(call)).toBe('access.invalid');
  });

  test('refuses the token of a deleted login', async () => {
    await login.deleteLogin();
    expect(await outcomeOf(login.call('setUpAccount', SIGN_UP))).toBe('access.accountDeleted');
  });

  test('refuses an account that is being deleted', async () => {
    await login.call('deleteAccount');
    expect(await outcomeOf(login.call('setUpAccount', SIGN_UP))).toBe('access.accountDeleted');
  });
});

test('a new display name reaches the lists of members', async () => {
  const editor = await joinAs('editor', await newAccount());
  await User.ref(editor.uid).update({ displayName: 'Ada Rossi' });
  await eventually(async () => {
    expect(await Member.find(editor.workspaceId, editor.uid)).toMatchObject({
      displayName: 'Ada Rossi',
    });
  });
});

describe('previewDeletion', () => {
  let owner, editor;
  beforeAll(async () => {
    owner = await newAccount();
    editor = await joinAs('editor', owner);
    const { id: plotId } = await addPlot(owner);
    await addRecord(editor, 'scans', { plotId });
    await addRecord(editor, 'operations', { plotId, type: 'spray', status: 'done' });
    await addRecord(editor, 'operations', { plotId, type: 'spray', status: 'planned' });
    await addRecord(editor, 'operations', { plotId, type: 'harvest', status: 'done' });
  });

  test("counts a workspace's records, done sprays and other members", async () => {
    expect(await owner.call('previewDeletion', { scope: 'workspace' })).toMatchObject({
      workspaces: 1,
      plots: 1,
      scans: 1,
      observations: 0,
      operations: 3,
      sprays: 1,
      members: 1,
    });
  });

  test('counts for an account only the workspaces that it owns', async () => {
    const counts = await editor.call('previewDeletion', { scope: 'account', workspaceId: null });
    expect(counts).toMatchObject({ workspaces: 1, plots: 0, sprays: 0, members: 0 });
  });

  test("refuses to count another person's workspace", async () => {
    expect(await outcomeOf(editor.call('previewDeletion', { scope: 'workspace' }))).toBe(
      'access.ownerOnly',
    );
  });
});

test('a session from before a password reset can no longer share the workspace', async () => {
  const [owner, guest] = await Promise.all([newAccount(), newAccount()]);
  await resetPassword(owner.email, 'a new password');
  const invitation = owner.call('inviteMember', { email: guest.email, role: 'editor' });
  expect(await outcomeOf(invitation)).toBe('access.passwordChanged');
});
