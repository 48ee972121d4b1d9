import { Refusal } from '@leafwall/core/records/Refusal.js';

/** A first GPS fix can take longer than the walk. This soon after it, the user is still there. */
const LATE_FIX_MS = 60 * 1000;

const errorM = ({ locationSource, locationAccuracyM }) =>
  locationSource === 'gps' ? (locationAccuracyM ?? Number.MAX_VALUE) : Infinity;
const surerOf = (kept, offered) => (errorM(offered) < errorM(kept) ? offered : kept);
const isUpright = ({ width, height }) => height >= width;

/** A scan in the making. Its id is fixed from the start, so finishing twice makes one scan. */
export const startWalk = (firstPhoto, { scanId, now, place }) => ({
  scanId,
  capturedAt: now,
  place,
  photoCount: 0,
  filmed: firstPhoto.filmed,
  upright: isUpright(firstPhoto),
  focal35mm: firstPhoto.focal35mm ?? null,
});

export function withPhoto(walk, photo, { now, place }) {
  if (isUpright(photo) !== walk.upright) throw new Refusal('scans.phoneTurned');
  return {
    ...walk,
    photoCount: walk.photoCount + 1,
    lastPhotoAt: now,
    place: surerOf(walk.place, place),
  };
}

/** Where the walk took place. Where the phone is now counts only just after the last photo. */
export function placeOfWalk(walk, { now, place }) {
  const stillThere = Date.parse(now) - Date.parse(walk.lastPhotoAt) <= LATE_FIX_MS;
  return stillThere && walk.place.locationSource !== 'gps' ? place : walk.place;
}
