import { getFirestore } from 'firebase-admin/firestore';

const purges = () => getFirestore().collection('purges');

async function isPending(kind, field, id) {
  const { empty } = await purges().where('kind', '==', kind).where(field, '==', id).get();
  return !empty;
}

/**
 * A note that something was deleted and that all under it must go too. It is written together
 * with the delete, so the cascade finishes even if the function that began it dies.
 */
export const Purge = {
  /** Adds the purge to a transaction or batch, and returns it. */
  add(writer, target, now) {
    const ref = purges().doc();
    const fields = { ...target, createdAt: now };
    writer.create(ref, fields);
    return { id: ref.id, ...fields };
  },

  coversAccount: (userId) => isPending('account', 'userId', userId),
  coversWorkspace: (workspaceId) => isPending('workspace', 'workspaceId', workspaceId),

  async listOlderThan(instant) {
    const { docs } = await purges().where('createdAt', '<', instant).get();
    return docs.map((purge) => ({ id: purge.id, ...purge.data() }));
  },

  remove: (purge) => purges().doc(purge.id).delete(),
};
