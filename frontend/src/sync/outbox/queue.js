import { oneAtATime } from '../../utils/oneAtATime';
import { TemporaryFailure, UNEXPECTED, UNREACHABLE } from '../../services/TemporaryFailure';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60 * 1000;
/** An entry that keeps making the server fail is set aside, so that the rest can go. */
export const MOST_SERVER_ERRORS = 10;

const toStoredFailure = ({ reason = UNEXPECTED, values = {} }) => ({ reason, values });

function isAmong(chosen) {
  const places = new Set(chosen.map(({ place }) => place));
  return ({ place }) => places.has(place);
}

/**
 * Work that is saved on the phone first and sent later, in order. `pickNext(waiting)` chooses the
 * groups of entries for the next `send(entries)`. A group leaves once sent. After a TemporaryFailure
 * it is tried again; after any other failure it stays, with its `failure`, until retried or removed.
 */
export function createQueue({ keys, services, pickNext, send, onChange }) {
  const { delay, errorLog } = services;
  let entries = [];
  let lastPlace = 0;
  let heldBy = null;
  let waitMs = FIRST_WAIT_MS;
  let cancelWait = null;
  let nextRound = null;
  const serverErrors = new Map();

  function publish(next) {
    entries = next;
    onChange(entries, heldBy);
  }

  const save = (changed) => keys.writeAll(changed.map((entry) => [entry.place, entry]));
  // Storage and memory change together, so that a late update cannot bring back a removed entry.
  const inTurn = oneAtATime((edit) => edit());

  const change = (chosen, fields) =>
    inTurn(async () => {
      const isChosen = isAmong(chosen);
      const next = entries.map((entry) => (isChosen(entry) ? { ...entry, ...fields } : entry));
      await save(next.filter(isChosen));
      publish(next);
    });

  const remove = (chosen) =>
    inTurn(async () => {
      const isChosen = isAmong(chosen);
      await keys.removeAll(chosen.map(({ place }) => place));
      publish(entries.filter((entry) => !isChosen(entry)));
    });

  function isWorthAnotherTry({ place }, failure) {
    if (!(failure instanceof TemporaryFailure)) return false;
    if (failure.reason !== UNEXPECTED) return true;
    serverErrors.set(place, (serverErrors.get(place) ?? 0) + 1);
    return serverErrors.get(place) < MOST_SERVER_ERRORS;
  }

  async function sendGroup(group) {
    try {
      await send(group);
    } catch (failure) {
      if (isWorthAnotherTry(group[0], failure)) throw failure;
      errorLog.record(failure, 'queue');
      return change(group, { failure: toStoredFailure(failure) });
    }
    return remove(group);
  }

  async function sendGroups(groups) {
    if (groups.length === 1) return sendGroup(groups[0]);
    try {
      await send(groups.flat());
    } catch (failure) {
      if (failure.reason === UNREACHABLE) throw failure;
      // One group can spoil the request. Halving finds it, and lets the others through.
      const half = Math.ceil(groups.length / 2);
      await sendGroups(groups.slice(0, half));
      return sendGroups(groups.slice(half));
    }
    return remove(groups.flat());
  }

  function setHeldBy(failure) {
    if (failure === heldBy) return;
    heldBy = failure;
    publish(entries);
  }

  /** Sends until nothing waits or a temporary failure stops it. Never rejects. */
  const sendRound = oneAtATime(async () => {
    nextRound = null;
    cancelWait?.();
    setHeldBy(null);
    while (keys.isOpen()) {
      const groups = pickNext(entries.filter(({ failure }) => !failure));
      if (groups.length === 0) return;
      try {
        await sendGroups(groups);
      } catch (failure) {
        return backOff(failure);
      }
      waitMs = FIRST_WAIT_MS;
    }
  });

  /** However often it is asked during a round, only one more follows. */
  const sendSoon = () => (nextRound ??= sendRound());

  function backOff(failure) {
    if (!keys.isOpen()) return;
    errorLog.record(failure, 'queue');
    setHeldBy(failure);
    cancelWait = delay(waitMs, sendSoon);
    waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
  }

  /** For when the cause of a failure has probably passed. */
  function sendNow() {
    waitMs = FIRST_WAIT_MS;
    return sendSoon();
  }

  return {
    change,
    remove,
    sendNow,
    stop: () => cancelWait?.(),

    async load() {
      const stored = (await keys.readAll()).sort((a, b) => a.place - b.place);
      lastPlace = stored.at(-1)?.place ?? 0;
      publish(stored);
    },

    async add(items) {
      await inTurn(async () => {
        const added = items.map((item) => ({ ...item, place: ++lastPlace, failure: null }));
        await save(added);
        publish([...entries, ...added]);
      });
      sendSoon();
    },

    async retry(chosen) {
      await change(
        chosen.filter(({ failure }) => failure),
        { failure: null },
      );
      sendNow();
    },
  };
}
