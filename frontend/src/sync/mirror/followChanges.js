import { UNREACHABLE } from '../../services/TemporaryFailure';

/** At each change, Firestore goes through every document that any of its listeners holds. */
export const MOST_OLD_RECORDS = 200;

/**
 * Hands `accept` each change within `range()`, which moves on as changes are accepted. When the
 * listener holds many records from before the range, a new one replaces it. Returns its stop.
 */
export function followChanges({ records, range, accept, fetchBacklog, onAnswer, onFailure }) {
  let current = listen();

  // When the signal is back the listener answers again, and the backlog goes on from where it was.
  const failUnlessOffline = (failure) => failure.reason !== UNREACHABLE && onFailure(failure);

  function listen() {
    const heldStamps = new Map();
    let answer = [];

    function countOld() {
      const { since } = range();
      return [...heldStamps.values()].filter((updatedAt) => updatedAt < since).length;
    }

    async function receive({ records: changed, complete, end }) {
      changed.forEach(({ id, updatedAt }) => heldStamps.set(id, updatedAt));
      answer = answer.concat(changed);
      if (!complete) return accept(changed);

      await accept(changed, { records: answer.splice(0), end });
      fetchBacklog().then(onAnswer, failUnlessOffline);
      if (current === listener && countOld() > MOST_OLD_RECORDS) {
        listener.stop();
        current = listen();
      }
    }

    const onChanges = (changes) => receive(changes).catch(onFailure);
    const listener = { stop: records.watchChanges(range(), onChanges, onFailure) };
    return listener;
  }

  return () => {
    current.stop();
    current = null;
  };
}
