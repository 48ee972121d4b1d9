const RESTART_AFTER_MS = 5 * 1000;

/** Firestore ends a listener for good at its first error. This starts it again. */
export function restartOnFailure(delay, watch) {
  let stop;
  function start() {
    stop = watch(() => {
      stop = delay(RESTART_AFTER_MS, start);
    });
  }
  start();
  return () => stop();
}
