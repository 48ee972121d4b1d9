import { userPath, workspacePath } from '@leafwall/core/records/paths.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Purge } from './Purge.js';
import { stamped, workspaceCollection } from './workspaceCollection.js';

const { query, ref, fromSnapshot, find, list, update } = workspaceCollection('members');

const ofUser = (userId) => getFirestore().collectionGroup('members').where('userId', '==', userId);

/** A person's role in a workspace, under their user id. It repeats both names, for lists. */
export const Member = {
  query,
  ref,
  find,
  list,
  update,
  ofUser,

  listForUser: async (userId) => (await ofUser(userId).get()).docs.map(fromSnapshot),

  /** Never changes a member's role. Repeating an invitation does nothing. */
  add: ({ workspaceId, userId, email, role }) =>
    getFirestore().runTransaction(async (transaction) => {
      const [workspace, user, member] = await transaction.getAll(
        getFirestore().doc(workspacePath(workspaceId)),
        getFirestore().doc(userPath(userId)),
        ref(workspaceId, userId),
      );
      if (!workspace.exists) throw new Refusal('access.gone');
      if (!user.exists) throw new Refusal('access.noSuchAccount', { email });
      if (member.get('role') === role) return;
      if (member.exists)
        throw new Refusal('sharing.alreadyMember', { name: user.get('displayName') });
      const names = { workspaceName: workspace.get('name'), displayName: user.get('displayName') };
      transaction.set(
        ref(workspaceId, userId),
        stamped({ workspaceId, userId, email, role, ...names }),
      );
    }),

  /** Reads the profile again, since changes to it are announced in any order. */
  copyDisplayName: (userId) =>
    getFirestore().runTransaction(async (transaction) => {
      const user = await transaction.get(getFirestore().doc(userPath(userId)));
      if (!user.exists) return;
      const displayName = user.get('displayName');
      const memberships = await transaction.get(ofUser(userId));
      memberships.docs
        .filter((membership) => membership.get('displayName') !== displayName)
        .forEach((membership) => transaction.update(membership.ref, stamped({ displayName })));
    }),

  /** Ends the membership and returns the purge of what it leaves behind. */
  async remove(workspaceId, userId, now) {
    const batch = getFirestore().batch().delete(ref(workspaceId, userId));
    const purge = Purge.add(batch, { kind: 'membership', workspaceId, userId }, now);
    await batch.commit();
    return purge;
  },
};
