import { groupsOf } from './groups';
import { createQueue } from './queue';

/** Sends the files of records that the server already holds, one file at a time. */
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

  async function prepare({ key, contentType }) {
    await media.prepare(key, { uri: await mediaFiles.heldUri(key), contentType });
  }

  async function sendFile({ id, files }, index) {
    const { key, contentType } = files[index];
    const uri = await mediaFiles.heldUri(key);
    await confirmUser();
    // The next file is signed while this one travels. Its failures show when its own turn comes.
    if (index + 1 < files.length) prepare(files[index + 1]).catch(() => {});
    await media.put(key, { uri, contentType }, (share) =>
      store.setState({ uploadProgress: { id, index, share } }),
    );
  }

  async function send(upload) {
    const { id, workspaceId, files, finish } = upload;
    for (let index = upload.sent; index < files.length; index += 1) {
      await sendFile(upload, index);
      await queue.change([upload], { sent: index + 1 });
      if (!isQueued(id)) return;
    }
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

    discardUnder: (deletedIds) =>
      discard(
        store
          .getState()
          .uploads.filter(
            ({ id, plotId }) => deletedIds.includes(id) || deletedIds.includes(plotId),
          ),
      ),

    async takeOver({ upload, ...write }) {
      if (!isQueued(write.id)) await queue.add([{ ...write, ...upload, kind: 'upload', sent: 0 }]);
    },

    async retry(uploads) {
      // If the server turned the batch down at the very end, it may lack any of the files.
      const turnedDown = uploads.filter(
        ({ failure, sent, files }) => failure && sent === files.length,
      );
      await queue.change(turnedDown, { sent: 0 });
      await queue.retry(uploads);
    },
  };
}
