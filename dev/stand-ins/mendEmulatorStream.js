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
 * already passed, and the SDK ignores it. So a missing document is asked for again. The SDK keeps its
 * answer while anyone listens, so all listeners of one repeater stop before any starts.
 */
function createRepeater() {
  const watchers = new Set();
  let timer;

  function lookAgain() {
    watchers.forEach((watcher) => watcher.stop());
    watchers.forEach(start);
  }

  function start(watcher) {
    function receive(answer) {
      watcher.onAnswer(answer);
      if (answer !== null) return;
      clearTimeout(timer);
      timer = setTimeout(lookAgain, LOOK_AGAIN_MS);
    }
    watcher.stop = watcher.watch(watcher.address, receive, watcher.onFailure);
  }

  return (watch) => (address, onAnswer, onFailure) => {
    const watcher = { watch, address, onAnswer, onFailure };
    watchers.add(watcher);
    start(watcher);
    return () => {
      watchers.delete(watcher);
      watcher.stop();
    };
  };
}

/** The same services, with listeners that get past both faults. */
export function mendEmulatorStream({ records, ...others }) {
  const repeatForRecords = createRepeater();
  const repeatForUser = createRepeater();
  return {
    ...others,
    records: {
      ...records,
      watchMembers: reconnectingWatch(records),
      watchRecord: repeatForRecords(records.watchRecord),
      // Both listen to the user's document.
      watchProfile: repeatForUser(records.watchProfile),
      watchReachable: repeatForUser(records.watchReachable),
    },
  };
}
