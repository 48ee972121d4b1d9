import { placeCameras } from './cameras/placeCameras.js';
import { linkPhotos } from './features/linkPhotos.js';
import { usablePhotos } from './photos/usablePhotos.js';

/**
 * Works out where each photo of a walk was taken. Returns a scene of unknown scale: the `photos`
 * that were used, their `cameras`, the `lens` and the sparse `points`.
 */
export async function placePhotos({ paths, focal35mm, minParallaxPx, workers, onStage }) {
  await onStage?.('matching');
  const walk = await linkPhotos(await usablePhotos(paths, workers), workers, minParallaxPx);
  await onStage?.('placing');
  return { ...walk, ...placeCameras(walk, focal35mm) };
}
