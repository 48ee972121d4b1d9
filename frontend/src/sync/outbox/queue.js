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
 * next entry for `send`, or several for `sendTogether`. An entry leaves once sent. After a TemporaryFailure it
 * is tried again; after any other failure it stays, with its `failure`, until retried or removed.
 */
export function createQueue({ keys, delay, pickNext, send, sendTogether, onChange }) {
  let entries = [];
  let lastPlace = 0;
  let setback = null;
  let waitMs = FIRST_WAIT_MS;
  let cancelWait = null;
  let nextRound = null;
  const serverErrors = new Map();

  function publish(next) {
    entries = next;
    onChange(entries, setback);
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

  async function sendOne(entry) {
    try {
      await send(entry);
    } catch (failure) {
      if (isWorthAnotherTry(entry, failure)) throw failure;
      return change([entry], { failure: toStoredFailure(failure) });
    }
    return remove([entry]);
  }

  async function sendSeveral(batch) {
    try {
      await sendTogether(batch);
    } catch (failure) {
      if (failure.reason === UNREACHABLE) throw failure;
      // One entry can spoil the batch, so each gets its own answer.
      for (const entry of batch) await sendOne(entry);
      return;
    }
    await remove(batch);
  }

  function noteSetback(failure) {
    if (failure === setback) return;
    setback = failure;
    publish(entries);
  }

  /** Sends until nothing waits or a setback stops it. Never rejects. */
  const sendRound = oneAtATime(async () => {
    nextRound = null;
    cancelWait?.();
    noteSetback(null);
    while (keys.isOpen()) {
      const batch = pickNext(entries.filter(({ failure }) => !failure));
      if (batch.length === 0) return;
      try {
        await (batch.length === 1 ? sendOne(batch[0]) : sendSeveral(batch));
      } catch (failure) {
        return backOff(failure);
      }
      waitMs = FIRST_WAIT_MS;
    }
  });

  /** However often it is asked during a round, only one more follows. */
  const drain = () => (nextRound ??= sendRound());

  function backOff(failure) {
    if (!keys.isOpen()) return;
    noteSetback(failure);
    cancelWait = delay(waitMs, drain);
    waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
  }

  /** For when the cause of a setback has probably passed. */
  function sendNow() {
    waitMs = FIRST_WAIT_MS;
    return drain();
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
      drain();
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
