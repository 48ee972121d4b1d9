import { solveSymmetric } from '../maths/linearSystems.js';
import { buildCameraSystem, FIXED } from './cameraSystem.js';
import { reprojectionError } from './lens.js';
import { LENS_TERMS, POSE_TERMS } from './linearise.js';
import { moveCamera, refinePoint } from './refine.js';

const LOSS_PX = 0.7;
/** Points follow a camera step under a wide loss, as the step leaves all their sightings off at once. */
const FOLLOWING_LOSS_PX = 5;
/** Caps the cost of a point that a trial step puts behind a camera. */
const WORST_ERROR_PX = 100;
const FIRST_DAMPING = 1e-6;
const MIN_DAMPING = 1e-9;
/** A step that lowers the cost by less than this share is the last. */
const SETTLED_GAIN = 0.001;

function layOut(scene, photos, movesLens) {
  const poseColumns = new Int32Array(scene.cameras.length).fill(FIXED);
  photos.forEach((photo, index) => {
    poseColumns[photo] = index * POSE_TERMS;
  });
  const poseSize = photos.length * POSE_TERMS;
  return movesLens
    ? { poseColumns, lensColumn: poseSize, size: poseSize + LENS_TERMS }
    : { poseColumns, lensColumn: FIXED, size: poseSize };
}

function costOf({ lens, cameras, positions }, points, focalGuess) {
  let cost = ((lens.focalPx - focalGuess.focalPx) / focalGuess.spreadPx) ** 2;
  points.forEach(({ sightings }, index) => {
    for (const seen of sightings) {
      const errorPx = Math.min(
        WORST_ERROR_PX,
        reprojectionError(lens, cameras[seen.photo], positions[index], seen),
      );
      cost += LOSS_PX * LOSS_PX * Math.log(1 + (errorPx * errorPx) / (LOSS_PX * LOSS_PX));
    }
  });
  return cost;
}

function solveStep(scene, points, layout, damping) {
  const { matrix, rightSide } = buildCameraSystem(scene, points, layout, LOSS_PX);
  const { lensColumn } = layout;
  if (lensColumn !== FIXED) {
    const { focalPx, spreadPx } = scene.focalGuess;
    matrix[lensColumn][lensColumn] += 1 / spreadPx ** 2;
    rightSide[lensColumn] += (focalPx - scene.lens.focalPx) / spreadPx ** 2;
  }
  for (let row = 0; row < matrix.length; row++) matrix[row][row] *= 1 + damping;
  return solveSymmetric(matrix, rightSide);
}

/** Solving each point afresh, where the textbook moves it linearly, lets a bowed row straighten. */
function takeStep(scene, points, { poseColumns, lensColumn }, step) {
  const cameras = scene.cameras.map((camera, photo) => {
    const column = poseColumns[photo];
    return column === FIXED ? camera : moveCamera(camera, step.slice(column, column + POSE_TERMS));
  });
  const { focalPx, k1 } = scene.lens;
  const lens =
    lensColumn === FIXED
      ? scene.lens
      : { focalPx: focalPx + step[lensColumn], k1: k1 + step[lensColumn + 1] };
  const moved = { lens, cameras };
  const positions = points.map(({ position, sightings }) =>
    refinePoint(
      moved,
      refinePoint(moved, position, sightings, FOLLOWING_LOSS_PX),
      sightings,
      LOSS_PX,
    ),
  );
  return { lens, cameras, positions };
}

/**
 * Bundle adjustment by Levenberg-Marquardt under a Cauchy loss. Moves, in place, the cameras of
 * `photos` (in rising order), the points that they see and, if asked, the lens.
 */
export function adjustBundle(scene, { photos, movesLens, maxSteps }) {
  const points = [...new Set(photos.flatMap((photo) => scene.pointsOfPhoto[photo]))].filter(
    (point) => point.position,
  );
  const layout = layOut(scene, photos, movesLens);
  const positions = points.map((point) => point.position);
  let cost = costOf(
    { lens: scene.lens, cameras: scene.cameras, positions },
    points,
    scene.focalGuess,
  );
  let damping = FIRST_DAMPING;

  for (let attempt = 0; attempt < maxSteps; attempt++) {
    const step = solveStep(scene, points, layout, damping);
    const trial = step && takeStep(scene, points, layout, step);
    const trialCost = trial ? costOf(trial, points, scene.focalGuess) : Infinity;
    const gain = 1 - trialCost / cost;
    if (gain > 0) {
      scene.lens = trial.lens;
      scene.cameras = trial.cameras;
      points.forEach((point, index) => {
        point.position = trial.positions[index];
      });
      cost = trialCost;
    }
    if (Math.abs(gain) < SETTLED_GAIN) return;
    damping = gain > 0 ? Math.max(MIN_DAMPING, damping / 10) : damping * 30;
  }
}
