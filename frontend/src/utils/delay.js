/** Runs `work` after `waitMs`. Returns the function that calls it off. */
export function delay(waitMs, work) {
  const timer = setTimeout(work, waitMs);
  return () => clearTimeout(timer);
}

export const pause = (waitMs) => new Promise((resolve) => setTimeout(resolve, waitMs));
