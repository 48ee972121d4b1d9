import { Refusal } from '@leafwall/core/records/Refusal.js';
import { groupsOf, lengthOf } from './groups';
import { createQueue } from './queue';
import { createWriteSender } from './writeSender';

/** Waiting groups share a request up to this length, which a weak signal can still carry. */
const SHARED_REQUEST_LENGTH = 200000;

export function createWriteQueue({
  services,
  keys,
  store,
  confirmUser,
  mediaFiles,
  drafts,
  ...partners
}) {
  const { isDirect, send } = createWriteSender({ services, ...partners });

  /** The first waiting group, and those right behind it that can go in the same request. */
  function pickNext(waiting) {
    const [first] = waiting;
    const picked = [];
    let length = 0;
    for (const group of groupsOf(waiting)) {
      length += lengthOf(group);
      const canShare =
        !isDirect(first) &&
        !isDirect(group[0]) &&
        group[0].workspaceId === first.workspaceId &&
        length <= SHARED_REQUEST_LENGTH;
      if (picked.length > 0 && !canShare) break;
      picked.push(group);
    }
    return picked;
  }

  /** A write made on top of one that is then refused is refused too: it relied on that change. */
  function checkFollowsNoRefusal(writes) {
    const followed = new Set(writes.map(({ follows }) => follows));
    const refused = store
      .getState()
      .writes.find(({ opId, failure }) => failure && followed.has(opId));
    if (refused) throw new Refusal(refused.failure.reason, refused.failure.values);
  }

  const queue = createQueue({
    keys,
    services,
    pickNext,
    async send(writes) {
      checkFollowsNoRefusal(writes);
      await confirmUser();
      await send(writes);
    },
    onChange: (writes, writesHeldBy) => store.setState({ writes, writesHeldBy }),
  });

  async function discard(writes) {
    await queue.remove(writes);
    await Promise.all(writes.filter(({ upload }) => upload).map(mediaFiles.release));
    await drafts.removeWhere((id) =>
      writes.some((write) => write.kind === 'create' && write.id === id),
    );
  }

  return { ...queue, discard };
}
