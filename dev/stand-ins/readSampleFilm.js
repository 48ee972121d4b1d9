import { FRAME_GAP_SECONDS, framesIn } from '@leafwall/frontend/src/services/capture/frameTimes';

/** Reads a film of the sample camera, which is the list of photos that it played. */
export const readSampleFilm = ({ frames }, read, shrink) =>
  read({
    durationSeconds: frames.length * FRAME_GAP_SECONDS,
    frameAt: (seconds) => shrink(frames[framesIn(seconds)]),
  });
