import { COUNTED_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { collectionPath, workspacePath } from '@leafwall/core/records/paths.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { comparableName } from '@leafwall/core/records/workspaceNames.js';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { Member } from './Member.js';
import { Purge } from './Purge.js';
import { User } from './User.js';
import { stamped } from './workspaceCollection.js';

const ref = (workspaceId) => getFirestore().doc(workspacePath(workspaceId));

function addWithOwner(transaction, { workspaceId, name, owner }, now) {
  transaction.create(ref(workspaceId), { name, ownerId: owner.userId, createdAt: now });
  transaction.create(
    Member.ref(workspaceId, owner.userId),
    stamped({ ...owner, workspaceId, workspaceName: name, role: 'owner' }),
  );
}

async function checkNameIsFree(transaction, { workspaceId, name, userId }) {
  const memberships = await transaction.get(Member.ofUser(userId));
  const takenNames = memberships.docs
    .map((membership) => membership.data())
    .filter((other) => other.role === 'owner' && other.workspaceId !== workspaceId)
    .map(({ workspaceName }) => comparableName(workspaceName));
  if (takenNames.includes(comparableName(name))) throw new Refusal('sharing.nameTaken', { name });
}

export const Workspace = {
  ref,

  async find(workspaceId) {
    const workspace = await ref(workspaceId).get();
    return workspace.exists ? { id: workspaceId, ...workspace.data() } : null;
  },

  /** Creates a profile together with its first workspace, unless the profile exists. */
  createFirst: ({ name, userId, email, profile }, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const user = await transaction.get(User.ref(userId));
      if (user.exists) return;
      if (await Purge.coversAccount(userId)) throw new Refusal('access.accountDeleted');
      transaction.create(user.ref, { ...profile, authSubject: userId, createdAt: now });
      const owner = { userId, email, displayName: profile.displayName };
      addWithOwner(transaction, { workspaceId: randomUUID(), name, owner }, now);
    }),

  create: ({ workspaceId, name, userId, email }, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const [workspace, user] = await transaction.getAll(ref(workspaceId), User.ref(userId));
      if (!user.exists) throw new Refusal('access.accountDeleted');
      if (workspace.get('ownerId') === userId) return;
      if (workspace.exists) throw new Refusal('access.ownerOnly');
      if (await Purge.coversWorkspace(workspaceId)) throw new Refusal('access.gone');
      await checkNameIsFree(transaction, { workspaceId, name, userId });
      const owner = { userId, email, displayName: user.get('displayName') };
      addWithOwner(transaction, { workspaceId, name, owner }, now);
    }),

  rename: ({ workspaceId, name, userId }) =>
    getFirestore().runTransaction(async (transaction) => {
      const members = await transaction.get(Member.query(workspaceId));
      if (members.empty) throw new Refusal('access.gone');
      await checkNameIsFree(transaction, { workspaceId, name, userId });
      transaction.update(ref(workspaceId), { name });
      members.forEach((member) => transaction.update(member.ref, stamped({ workspaceName: name })));
    }),

  /** Shuts every member out at once and returns the purge of the contents. */
  remove: (workspaceId, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const members = await transaction.get(Member.query(workspaceId));
      members.forEach((member) => transaction.delete(member.ref));
      transaction.delete(ref(workspaceId));
      return Purge.add(transaction, { kind: 'workspace', workspaceId }, now);
    }),

  /** What these workspaces hold between them. `members` leaves out their owner. */
  async countContents(workspaceIds) {
    async function count(collection, narrow = (query) => query) {
      const answers = await Promise.all(
        workspaceIds
          .map((workspaceId) => getFirestore().collection(collectionPath(workspaceId, collection)))
          .map((query) => narrow(query).count().get()),
      );
      return answers.reduce((total, answer) => total + answer.data().count, 0);
    }
    const doneSprays = (query) => query.where('type', '==', 'spray').where('status', '==', 'done');
    const [sprays, everyone, ...counted] = await Promise.all([
      count('operations', doneSprays),
      count('members'),
      ...COUNTED_COLLECTIONS.map(async (collection) => [collection, await count(collection)]),
    ]);
    const workspaces = workspaceIds.length;
    return { workspaces, ...Object.fromEntries(counted), sprays, members: everyone - workspaces };
  },
};
