/** The reason why a call was refused, or 'accepted'. */
export const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? Promise.reject(error),
  );

/** Repeats a check until it passes, for the work that a trigger does. */
export const eventually = (check) => vi.waitFor(check, { timeout: 110_000, interval: 200 });
