/** At a slow walk this puts frames about 15 cm apart, the step that a scan joins best. */
export const FRAME_GAP_SECONDS = 0.25;

export const framesIn = (durationSeconds) => Math.floor(durationSeconds / FRAME_GAP_SECONDS);

/** When to take frames from a film. None falls on its very end, where iOS has no exact frame. */
export const frameTimes = (durationSeconds) =>
  Array.from(
    { length: framesIn(durationSeconds) },
    (_, index) => (index + 0.5) * FRAME_GAP_SECONDS,
  );
