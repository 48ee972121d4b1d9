import { FieldValue } from 'firebase-admin/firestore';
import { User } from './User.js';

/** How often a user has done a limited kind of work, by hour. */
export const Usage = {
  /**
   * Counts one more call and returns the hour's total. Calls that arrive together would wait on
   * each other in a transaction, and an increment misses none of them.
   */
  async count(userId, name, hour) {
    const ref = User.ref(userId).collection('usage').doc(name);
    await ref.set({ [hour]: FieldValue.increment(1) }, { merge: true });
    const callsByHour = (await ref.get()).data();
    for (const pastHour of Object.keys(callsByHour).filter((counted) => counted < hour)) {
      await ref.set({ [pastHour]: FieldValue.delete() }, { merge: true });
    }
    return callsByHour[hour];
  },
};
