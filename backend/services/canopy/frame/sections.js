import { greatest, range } from 'd3-array';
import { centroid, distance, dot, subtract } from '../../reconstruction/maths/vectors.js';
import { selectPhotos } from '../../reconstruction/scene.js';

/** Over about this length a row is straight and its ground is near a plane, even on a contour. */
const SECTION_M = 7;

/** The photos between the two that are furthest apart, from left to right as the walker saw the row. */
function onePass(cameras) {
  const furthestFrom = (from) =>
    greatest(range(cameras.length), (photo) =>
      distance(cameras[photo].centre, cameras[from].centre),
    );
  const end = furthestFrom(0);
  const [first, last] = [end, furthestFrom(end)].sort((a, b) => a - b);
  const pass = range(first, last + 1);
  const right = centroid(pass.map((photo) => cameras[photo].rotation[0]));
  const walksRight = dot(subtract(cameras[last].centre, cameras[first].centre), right) > 0;
  return walksRight ? pass : pass.toReversed();
}

/**
 * Cuts a scene in metres into sections of equal length, from left to right, each starting at the
 * last photo of the one before. If the walk doubles back, one pass is kept.
 */
export function splitIntoSections(scene) {
  const pass = onePass(scene.cameras);
  const progress = pass.map((photo) =>
    distance(scene.cameras[photo].centre, scene.cameras[pass[0]].centre),
  );
  const walkedM = progress.at(-1);
  const count = Math.max(1, Math.round(walkedM / SECTION_M));
  const cutAt = (cut) => progress.findIndex((metres) => metres >= walkedM * (cut / count));
  return range(count).map((section) =>
    selectPhotos(scene, pass.slice(cutAt(section), cutAt(section + 1) + 1)),
  );
}
