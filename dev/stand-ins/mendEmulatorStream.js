// Two faults of the Firestore emulator's listeners, which would each leave a screen waiting.

const LOOK_AGAIN_MS = 1000;

/**
 * When one write both changes a listener's result and ends another listener, the emulator omits the
 * message that makes the SDK report the change. Leaving a workspace does that to the list of
 * workspaces. A new connection delivers it.
 */
const reconnectingWatch = (records) => (workspaceId, onMembers, onFailure) =>
  records.watchMembers(workspaceId, onMembers, (failure) => {
    onFailure(failure);
    records.reconnect();
  });

/**
 * When two writes overlap, the emulator can deliver a new document with a time that the SDK has
 * already passed, and the SDK ignores it. So a missing record is asked for again. The SDK keeps its
 * answer while anyone listens, so all listeners stop before any starts.
 */
function repeatingWatch(records) {
  const watchers = new Set();
  let timer;

  function lookAgain() {
    watchers.forEach((watcher) => watcher.stop());
    watchers.forEach(start);
  }

  function start(watcher) {
    function receive(record) {
      watcher.onRecord(record);
      if (record) return;
      clearTimeout(timer);
      timer = setTimeout(lookAgain, LOOK_AGAIN_MS);
    }
    watcher.stop = records.watchRecord(watcher.address, receive, watcher.onFailure);
  }

  return (address, onRecord, onFailure) => {
    const watcher = { address, onRecord, onFailure };
    watchers.add(watcher);
    start(watcher);
    return () => {
      watchers.delete(watcher);
      watcher.stop();
    };
  };
}

/** The same services, with listeners that get past both faults. */
export const mendEmulatorStream = ({ records, ...others }) => ({
  ...others,
  records: {
    ...records,
    watchMembers: reconnectingWatch(records),
    watchRecord: repeatingWatch(records),
  },
});
