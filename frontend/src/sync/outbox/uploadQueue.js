import pMap from 'p-map';
import { groupsOf } from './groups';
import { createQueue } from './queue';

/** Enough that the link stays busy while each photo's address is being signed. */
export const FILES_AT_ONCE = 4;

/** Sends the files of records that the server already holds, one record at a time. */
export function createUploadQueue({ services, keys, store, confirmUser, mediaFiles }) {
  const { media, callables } = services;
  const queue = createQueue({
    keys,
    services,
    pickNext: (waiting) => groupsOf(waiting.filter(isFree).slice(0, 1)),
    send: ([upload]) => send(upload),
    onChange: (uploads, uploadsHeldBy) => store.setState({ uploads, uploadsHeldBy }),
  });

  const isQueued = (id) => store.getState().uploads.some((upload) => upload.id === id);

  /** An upload waits while its record is being created, or is about to be deleted. */
  const isFree = ({ id, plotId }) =>
    !store
      .getState()
      .writes.some(
        (write) => !write.failure && write.kind !== 'update' && [id, plotId].includes(write.id),
      );

  async function sendFile({ key, contentType }) {
    const uri = await mediaFiles.heldUri(key);
    await confirmUser();
    await media.put(key, { uri, contentType }, (share) =>
      store.setState(({ sharesSent }) => ({ sharesSent: { ...sharesSent, [key]: share } })),
    );
  }

  /** A file that has arrived moves to the front, so that the first `sent` files are always there. */
  async function sendFiles(upload) {
    let { files, sent } = upload;
    let failure = null;

    // After a failure no file starts, and those on their way finish.
    async function sendAndCount(file) {
      if (failure || !isQueued(upload.id)) return;
      try {
        await sendFile(file);
        files = [file, ...files.filter((other) => other !== file)];
        sent += 1;
        await queue.change([upload], { files, sent });
      } catch (error) {
        failure ??= error;
      }
    }

    await pMap(files.slice(sent), sendAndCount, { concurrency: FILES_AT_ONCE });
    store.setState({ sharesSent: {} });
    if (failure) throw failure;
  }

  async function send(upload) {
    const { id, workspaceId, finish } = upload;
    await sendFiles(upload);
    if (!isQueued(id)) return;
    await confirmUser();
    await callables.call(finish.name, { workspaceId, ...finish.data });
    await mediaFiles.release(upload);
  }

  async function discard(uploads) {
    await queue.remove(uploads);
    await Promise.all(uploads.map(mediaFiles.release));
  }

  return {
    load: queue.load,
    stop: queue.stop,
    sendNow: queue.sendNow,
    discard,

    discardUnder(deletedIds) {
      const isUnder = ({ id, plotId }) => deletedIds.includes(id) || deletedIds.includes(plotId);
      return discard(store.getState().uploads.filter(isUnder));
    },

    /** Queues the files of a new record, once the server has that record. */
    async addFilesOf({ upload, ...write }) {
      if (!isQueued(write.id)) await queue.add([{ ...write, ...upload, kind: 'upload', sent: 0 }]);
    },

    async retry(uploads) {
      // If the server refused the closing call, it may lack any of the files.
      const refusedAtEnd = uploads.filter(
        ({ failure, sent, files }) => failure && sent === files.length,
      );
      await queue.change(refusedAtEnd, { sent: 0 });
      await queue.retry(uploads);
    },
  };
}
