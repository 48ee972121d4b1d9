import { FRAME_GAP_SECONDS, framesIn } from '@leafwall/frontend/src/services/capture/frameTimes';

/** A film of the sample camera is a JSON file that lists the photos that it played. */
export const sampleFilm = (frames) => ({
  uri: `data:application/json,${encodeURIComponent(JSON.stringify(frames))}`,
});

export const readSampleFilm = (frames, read, shrink) =>
  read({
    durationSeconds: frames.length * FRAME_GAP_SECONDS,
    frameAt: (seconds) => shrink(frames[framesIn(seconds)]),
  });
