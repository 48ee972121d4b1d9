import { createQueue } from './queue';
import { createWriteSender, PLOTS_PER_REQUEST } from './writeSender';

const NEW_PLOTS_AT_ONCE = 4 * PLOTS_PER_REQUEST;

const isNewPlot = ({ kind, collection }) => kind === 'create' && collection === 'plots';

/** One write at a time, except that the plots of an import depend on nothing and go together. */
function pickNext(waiting) {
  const front = waiting.slice(0, NEW_PLOTS_AT_ONCE);
  const firstOther = front.findIndex(
    (write) => !isNewPlot(write) || write.workspaceId !== front[0].workspaceId,
  );
  return firstOther === -1 ? front : front.slice(0, Math.max(1, firstOther));
}

export function createWriteQueue({ services, keys, store, confirmUser, mediaFiles, ...partners }) {
  const sender = createWriteSender({ services, ...partners });
  const asThisUser = (send) => (work) => confirmUser().then(() => send(work));
  const queue = createQueue({
    keys,
    delay: services.delay,
    pickNext,
    send: asThisUser(sender.send),
    sendTogether: asThisUser(sender.createPlots),
    onChange: (writes, writesHeldBy) => store.setState({ writes, writesHeldBy }),
  });

  async function discard(writes) {
    await queue.remove(writes);
    await Promise.all(writes.filter(({ upload }) => upload).map(mediaFiles.release));
  }

  return { ...queue, discard };
}
