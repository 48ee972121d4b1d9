import { Member } from '@leafwall/backend/models/Member.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { outcomeOf } from '../support/server/outcomes.mjs';
import { joinAs, newAccount, newLogin } from '../support/server/server.mjs';
import { addAlert } from '../support/server/traces.mjs';

let owner;
const roleOf = async ({ uid }) => (await Member.find(owner.workspaceId, uid))?.role ?? null;
const exists = async (ref) => (await ref.get()).exists;

beforeEach(async () => {
  owner = await newAccount();
});

describe('createWorkspace', () => {
  const create = (account, workspaceId) =>
    account.call('createWorkspace', { workspaceId, name: 'Rossi' });

  test('makes its caller the owner', async () => {
    const workspaceId = randomUUID();
    await create(owner, workspaceId);
    expect(await Member.list(workspaceId)).toMatchObject([
      { userId: owner.uid, role: 'owner', workspaceName: 'Rossi' },
    ]);
  });

  test('changes nothing when it is replayed', async () => {
    await create(owner, owner.workspaceId);
    expect(await Workspace.find(owner.workspaceId)).toMatchObject({ name: 'Home farm' });
  });

  test("refuses the id of another person's workspace", async () => {
    expect(await outcomeOf(create(await newAccount(), owner.workspaceId))).toBe('access.ownerOnly');
  });

  test('refuses the id of a workspace that is being deleted', async () => {
    await owner.call('deleteWorkspace');
    expect(await outcomeOf(create(owner, owner.workspaceId))).toBe('access.gone');
  });

  test('refuses a name that its caller has given to another', async () => {
    const call = owner.call('createWorkspace', { workspaceId: randomUUID(), name: 'home  FARM' });
    expect(await outcomeOf(call)).toBe('sharing.nameTaken');
  });

  test('serves a user whose last workspace has gone', async () => {
    await owner.call('deleteWorkspace');
    await create(owner, randomUUID());
    expect(await Member.listForUser(owner.uid)).toMatchObject([{ workspaceName: 'Rossi' }]);
  });
});

describe('renameWorkspace', () => {
  test('gives every member the new name', async () => {
    await joinAs('viewer', owner);
    await owner.call('renameWorkspace', { name: 'Città Alta' });
    const members = await Member.list(owner.workspaceId);
    expect(members.map(({ workspaceName }) => workspaceName)).toEqual(['Città Alta', 'Città Alta']);
  });

  test('refuses the name of another of the owner’s workspaces', async () => {
    await owner.call('createWorkspace', { workspaceId: randomUUID(), name: 'Rossi' });
    expect(await outcomeOf(owner.call('renameWorkspace', { name: 'Rossi' }))).toBe(
      'sharing.nameTaken',
    );
  });

  test('can change only the capitals', async () => {
    await owner.call('renameWorkspace', { name: 'Home Farm' });
    expect(await Workspace.find(owner.workspaceId)).toMatchObject({ name: 'Home Farm' });
  });

  test('refuses a blank name', async () => {
    expect(await outcomeOf(owner.call('renameWorkspace', { name: '  ' }))).toBe('access.invalid');
  });
});

describe('inviteMember', () => {
  const invite = (email, role = 'viewer') => outcomeOf(owner.call('inviteMember', { email, role }));

  test.each(['editor', 'viewer'])('adds a verified account as %s', async (role) => {
    const guest = await newAccount();
    await invite(guest.email, role);
    expect(await roleOf(guest)).toBe(role);
  });

  test('finds an address typed in capitals between spaces', async () => {
    const guest = await newAccount();
    await invite(` ${guest.email.toUpperCase()}\u00a0\n`);
    expect(await roleOf(guest)).toBe('viewer');
  });

  test('refuses to give a member another role', async () => {
    const editor = await joinAs('editor', owner);
    expect(await invite(editor.email, 'viewer')).toBe('sharing.alreadyMember');
    expect(await roleOf(editor)).toBe('editor');
  });

  test('can be repeated after a lost reply', async () => {
    const { email } = await joinAs('editor', owner);
    await expect(owner.call('inviteMember', { email, role: 'editor' })).resolves.toBeNull();
  });

  test('refuses an address that has no account', async () => {
    expect(await invite('nobody@example.test')).toBe('access.noSuchAccount');
  });

  test('refuses an account that has not verified its address', async () => {
    const guest = await newAccount();
    await getAuth().updateUser(guest.uid, { emailVerified: false });
    expect(await invite(guest.email)).toBe('access.noSuchAccount');
  });

  test('refuses an account that has no profile', async () => {
    expect(await invite((await newLogin()).email)).toBe('access.noSuchAccount');
  });

  test('refuses to make a second owner', async () => {
    expect(await invite((await newAccount()).email, 'owner')).toBe('access.invalid');
  });
});

describe('changeRole', () => {
  const change = ({ uid }, role) => outcomeOf(owner.call('changeRole', { userId: uid, role }));

  test('turns an editor into a viewer', async () => {
    const editor = await joinAs('editor', owner);
    await change(editor, 'viewer');
    expect(await roleOf(editor)).toBe('viewer');
  });

  test('refuses to make a second owner', async () => {
    expect(await change(await joinAs('editor', owner), 'owner')).toBe('access.invalid');
  });

  test('refuses someone who was never invited', async () => {
    expect(await change(await newAccount(), 'editor')).toBe('access.gone');
  });
});

describe.each([
  ['revokeMember', (member) => owner.call('revokeMember', { userId: member.uid })],
  ['leaveWorkspace', (member) => member.call('leaveWorkspace')],
])('%s', (_, endMembership) => {
  test('ends the membership', async () => {
    const viewer = await joinAs('viewer', owner);
    await endMembership(viewer);
    expect(await roleOf(viewer)).toBeNull();
  });

  test("removes only that member's alerts about that workspace", async () => {
    const viewer = await joinAs('viewer', owner);
    const alerts = await Promise.all([
      addAlert(viewer),
      addAlert(viewer, { workspaceId: 'another' }),
      addAlert(owner),
    ]);
    await endMembership(viewer);
    expect(await Promise.all(alerts.map(exists))).toEqual([false, true, true]);
  });
});

test.each(['leaveWorkspace', 'revokeMember', 'changeRole', 'inviteMember'])(
  '%s never leaves a workspace without its owner',
  async (name) => {
    const call = owner.call(name, { userId: owner.uid, email: owner.email, role: 'viewer' });
    expect(await outcomeOf(call)).toBe('access.ownerStays');
  },
);
