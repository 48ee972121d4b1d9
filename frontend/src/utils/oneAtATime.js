/** Wraps async `work` so that each call starts only when the one before it has ended. */
export function oneAtATime(work) {
  let previous = Promise.resolve();
  return (...args) => {
    const run = () => work(...args);
    previous = previous.then(run, run);
    return previous;
  };
}
