import { Refusal } from '@leafwall/core/records/Refusal.js';

/** A first GPS fix can take longer than the walk. This soon after it, the user is still there. */
const LATE_FIX_MS = 60 * 1000;

const errorM = ({ locationSource, locationAccuracyM }) =>
  locationSource === 'gps' ? (locationAccuracyM ?? Number.MAX_VALUE) : Infinity;
const surerOf = (kept, offered) => (errorM(offered) < errorM(kept) ? offered : kept);
const isUpright = ({ width, height }) => height >= width;

/** A scan in the making. Its id is fixed from the start, so finishing twice makes one scan. */
export const startWalk = ({ scanId, now, place }) => ({
  scanId,
  capturedAt: now,
  place,
  photoCount: 0,
});

const takenAt = (walk, { now, place }) => ({ lastPhotoAt: now, place: surerOf(walk.place, place) });

export function withPhoto(walk, photo, moment) {
  const upright = walk.upright ?? isUpright(photo);
  if (isUpright(photo) !== upright) throw new Refusal('scans.phoneTurned');
  return {
    ...walk,
    // A film's frames may be taken much later and somewhere else.
    ...(!photo.filmed && takenAt(walk, moment)),
    film: photo.filmed ? { readToSeconds: photo.seconds } : null,
    photoCount: walk.photoCount + 1,
    filmed: photo.filmed,
    upright,
    focal35mm: walk.focal35mm ?? photo.focal35mm ?? null,
  };
}

/** A walk has a `film` from when filming ends until all its frames are taken. */
export const withFilm = (walk, moment) => ({
  ...walk,
  ...takenAt(walk, moment),
  filmed: true,
  film: { readToSeconds: 0 },
});

/** Where the walk took place. Where the phone is now counts only just after the last photo. */
export function placeOfWalk(walk, { now, place }) {
  const stillThere = Date.parse(now) - Date.parse(walk.lastPhotoAt) <= LATE_FIX_MS;
  return stillThere && walk.place.locationSource !== 'gps' ? place : walk.place;
}
