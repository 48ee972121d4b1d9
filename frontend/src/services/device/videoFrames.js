import { createVideoPlayer } from 'expo-video';
import { WALK_JPEG } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { saveSmallJpeg } from './saveSmallJpeg';

const FRAME_LIMITS = { maxWidth: WALK_JPEG.longSidePx, maxHeight: WALK_JPEG.longSidePx };

// Until the film is loaded it has no duration, and iOS gives no frames.
const load = (player, uri) =>
  new Promise((resolve, reject) => {
    const resolveIfLoaded = () => player.duration > 0 && resolve();
    player.addListener('sourceLoad', resolveIfLoaded);
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') reject(new Refusal('scans.filmUnreadable'));
      else resolveIfLoaded();
    });
    player.replaceAsync(uri).catch(reject);
  });

async function frameAt(player, seconds) {
  const [frame] = await player.generateThumbnailsAsync([seconds], FRAME_LIMITS);
  try {
    return await saveSmallJpeg(frame, WALK_JPEG);
  } finally {
    frame.release();
  }
}

/** Opens a film for as long as `read({ durationSeconds, frameAt(seconds) })` runs. */
export async function readFilm(film, read) {
  const player = createVideoPlayer(null);
  try {
    await load(player, film.uri);
    await read({
      durationSeconds: player.duration,
      frameAt: (seconds) => frameAt(player, seconds),
    });
  } finally {
    player.release();
  }
}
