import { userPath } from '@leafwall/core/records/paths.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Purge } from './Purge.js';

const ref = (userId) => getFirestore().doc(userPath(userId));

export const User = {
  ref,

  async find(userId) {
    const user = await ref(userId).get();
    return user.exists ? { id: userId, ...user.data() } : null;
  },

  /** Deletes the profile and returns the purge of everything else that the user has. */
  async remove(userId, now) {
    const batch = getFirestore().batch().delete(ref(userId));
    const purge = Purge.add(batch, { kind: 'account', userId }, now);
    await batch.commit();
    return purge;
  },
};
