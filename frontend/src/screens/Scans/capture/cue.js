import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';

/** What to tell the walker now. `photoCount` includes the frames that a running film will give. */
export function cueFor({ phase, method, photoCount }) {
  if (phase === 'saving' || phase === 'reading') return phase;
  if (photoCount >= SCAN_PHOTOS.max) return 'full';

  const enough = photoCount >= SCAN_PHOTOS.min;
  if (phase === 'capturing' && method === 'film') return enough ? 'filmedEnough' : 'filming';
  if (enough) return 'enough';
  if (method === 'manual') return photoCount > 0 ? 'nextStep' : 'frame';
  if (phase === 'capturing') return 'walk';
  return photoCount > 0 ? 'resume' : 'frame';
}
