import { getFirestore } from 'firebase-admin/firestore';
import { User } from './User.js';

/** How often a user has done a limited kind of work in the current hour. */
export const Usage = {
  /** Counts one more call and returns the hour's total. */
  count: (userId, name, hour) =>
    getFirestore().runTransaction(async (transaction) => {
      const usage = await transaction.get(User.ref(userId).collection('usage').doc(name));
      const calls = usage.get('hour') === hour ? usage.get('calls') + 1 : 1;
      transaction.set(usage.ref, { hour, calls });
      return calls;
    }),
};
