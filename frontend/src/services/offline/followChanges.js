/** At each change, Firestore goes through every document that any of its listeners holds. */
export const MOST_OLD_RECORDS = 200;

/**
 * Hands `accept` each change within `range()`, which moves on as changes are accepted. When the
 * listener holds many records from before the range, a new one replaces it. Returns its stop.
 */
export function followChanges({ records, range, accept, onAnswer, onFailure }) {
  let current = listen();

  function listen() {
    const heldStamps = new Map();
    let answer = [];

    function countOld() {
      const { since } = range();
      return [...heldStamps.values()].filter((updatedAt) => updatedAt < since).length;
    }

    async function receive({ records: changed, complete }) {
      changed.forEach(({ id, updatedAt }) => heldStamps.set(id, updatedAt));
      answer = answer.concat(changed);
      if (!complete) return accept(changed);

      onAnswer();
      await accept(changed, answer.splice(0));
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
