import { WALK_JPEG } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { pause } from '../../utils/delay';
import { FRAME_GAP_SECONDS, frameTimes } from './frameTimes';

/** The least time between automatic photos. A slow camera takes longer. */
export const PHOTO_GAP_MS = 500;
/** A walk can spare a second of film. A longer run fails because the phone has stopped decoding. */
const MOST_FRAMES_LOST_IN_A_ROW = 4;

async function takeOne({ viewfinder, photos, keep }) {
  const original = await viewfinder.takePhoto();
  if (!original) return false;
  const small = await photos.shrink(original, WALK_JPEG);
  photos.discard(original);
  // Shrinking drops the EXIF, so the focal length goes along separately.
  await keep({ ...small, focal35mm: original.focal35mm, filmed: false });
  return true;
}

async function takeSeries(capture) {
  for (let taken = 0; taken < capture.room && capture.isWanted(); taken++) {
    const [gotPhoto] = await Promise.all([takeOne(capture), pause(PHOTO_GAP_MS)]);
    if (!gotPhoto) return;
  }
}

/** Takes the frames of the walk's saved film, from where the last try stopped. */
export async function readSavedFilm({ photos, keep, savedFilm, room, onFilmed }) {
  onFilmed();
  const film = await savedFilm.open();
  let anyFrameKept = film.readToSeconds > 0;
  await photos.readFilm(film, async ({ durationSeconds, frameAt }) => {
    const unread = frameTimes(durationSeconds).filter((seconds) => seconds > film.readToSeconds);
    let lostInARow = 0;
    for (const seconds of unread.slice(0, room)) {
      const frame = await frameAt(seconds).catch(() => null);
      lostInARow = frame ? 0 : lostInARow + 1;
      if (lostInARow > MOST_FRAMES_LOST_IN_A_ROW) throw new Refusal('scans.filmUnreadable');
      if (!frame) continue;
      await keep({ ...frame, filmed: true, seconds });
      anyFrameKept = true;
    }
  });
  if (!anyFrameKept) throw new Refusal('scans.filmUnreadable');
  await savedFilm.remove();
}

async function takeFilm(capture) {
  const { viewfinder, photos, savedFilm, room } = capture;
  const film = await viewfinder.film({ maxSeconds: Math.ceil(room * FRAME_GAP_SECONDS) });
  await savedFilm.save(film);
  photos.discard(film);
  await readSavedFilm(capture);
}

/** The ways to photograph a walk. Each hands at most `room` small photos to `keep`, in order. */
export const CAPTURE_METHODS = { auto: takeSeries, manual: takeOne, film: takeFilm };

/** Film and photos see through different crops of the lens, so one walk never mixes them. */
export function methodsFor(walk) {
  const methods = Object.keys(CAPTURE_METHODS);
  if (!walk?.photoCount) return methods;
  return methods.filter((method) => (method === 'film') === walk.filmed);
}
