import { Refusal } from '@leafwall/core/records/Refusal.js';
import { placeCameras } from './cameras/placeCameras.js';
import { linkPhotos } from './features/linkPhotos.js';
import { usablePhotos } from './photos/usablePhotos.js';

/** A run of fewer photos between breaks is a scrap, as shuffled photos leave. */
const MIN_RUN_PHOTOS = 8;

/**
 * Works out where each photo of a walk was taken. Returns a `scene` of unknown scale. If the walk
 * has a break, the scene is the stretch with the marker, and `breakAtPhoto` numbers the break.
 */
export async function placePhotos({ paths, focal35mm, workers, onStage }) {
  await onStage?.('matching');
  const run = await linkPhotos(await usablePhotos(paths, workers), workers);
  if (run.breakAtPhoto && run.photos.length < MIN_RUN_PHOTOS) {
    throw new Refusal('walk.brokenWalk', { photo: run.breakAtPhoto });
  }
  await onStage?.('placing');
  const { scene, breakAtPhoto } = placeCameras(run, focal35mm);
  return { scene, breakAtPhoto: breakAtPhoto ?? run.breakAtPhoto };
}
