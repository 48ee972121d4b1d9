import { sum } from 'd3-array';
import { solveSymmetric } from '../maths/linearSystems.js';
import { add, subtract, transform, transpose } from '../maths/vectors.js';
import { buildCameraSystem, listUnknowns } from './cameraSystem.js';
import { reprojectionError } from './lens.js';
import { POSE_TERMS } from './linearise.js';
import { moveCamera, refinePoint } from './refine.js';

/** Wind and a rolling shutter put true sightings about this far off. */
const LOSS_PX = 2;
/** Points follow a camera step under a wide loss, as the step leaves all their sightings off at once. */
const FOLLOWING_LOSS_PX = 20;
/** Caps the cost of a point that a trial step puts behind a camera. */
const WORST_ERROR_PX = 100;
/** A stabiliser shifts a photo by about this much. */
const SHIFT_SPREAD_PX = 10;
const FIRST_DAMPING = 1e-6;
const MIN_DAMPING = 1e-8;
/** A step that changes the cost by less than this share is the last. */
const SETTLED_GAIN = 0.003;

function costOf({ lens, cameras, positions }, points, focalGuess) {
  let cost =
    ((lens.focalPx - focalGuess.focalPx) / focalGuess.spreadPx) ** 2 +
    sum(cameras.filter(Boolean), ({ shift }) => (Math.hypot(...shift) / SHIFT_SPREAD_PX) ** 2);
  points.forEach(({ sightings }, index) => {
    for (const seen of sightings) {
      const errorPx = reprojectionError(lens, cameras[seen.photo], positions[index], seen);
      cost += LOSS_PX ** 2 * Math.log(1 + (Math.min(WORST_ERROR_PX, errorPx) / LOSS_PX) ** 2);
    }
  });
  return cost;
}

/** Tells the system that an unknown should step by `offset`, give or take `spread`. */
function addPrior({ matrix, rightSide }, { row }, offset, spread) {
  matrix[row][row] += 1 / spread ** 2;
  rightSide[row] += offset / spread ** 2;
}

function solveStep(bundle, points, unknowns, damping) {
  const { lens, cameras, focalGuess } = bundle;
  const system = buildCameraSystem(bundle, points, unknowns, LOSS_PX);
  const [focal] = unknowns.ofLens;
  if (focal) addPrior(system, focal, focalGuess.focalPx - lens.focalPx, focalGuess.spreadPx);
  unknowns.ofCamera.forEach((ofCamera, photo) => {
    ofCamera.slice(POSE_TERMS).forEach((shift, axis) => {
      addPrior(system, shift, -cameras[photo].shift[axis], SHIFT_SPREAD_PX);
    });
  });
  for (let row = 0; row < unknowns.count; row++) system.matrix[row][row] *= 1 + damping;
  return solveSymmetric(system.matrix, system.rightSide);
}

/** Moves a point with a camera whose focal length grows by `zoom`, so that it keeps its pixel. */
function carryPoint(position, before, after, zoom) {
  const [x, y, z] = transform(before.rotation, subtract(position, before.centre));
  return add(after.centre, transform(transpose(after.rotation), [x, y, zoom * z]));
}

/** Solving each point afresh, where the textbook moves it linearly, lets a bowed row straighten. */
function takeStep(bundle, points, { ofCamera, ofLens }, step) {
  const stepOf = (unknowns) => unknowns.map(({ row }) => step[row]);
  const cameras = bundle.cameras.map((camera, photo) =>
    ofCamera[photo].length > 0 ? moveCamera(camera, stepOf(ofCamera[photo])) : camera,
  );
  const [focalStep = 0, k1Step = 0] = stepOf(ofLens);
  const lens = { focalPx: bundle.lens.focalPx + focalStep, k1: bundle.lens.k1 + k1Step };
  const zoom = lens.focalPx / bundle.lens.focalPx;
  const moved = { lens, cameras };
  const positions = points.map(({ position, sightings }) => {
    const { photo } = sightings[0];
    const carried = carryPoint(position, bundle.cameras[photo], cameras[photo], zoom);
    const followed = refinePoint(moved, carried, sightings, FOLLOWING_LOSS_PX);
    return refinePoint(moved, followed, sightings, LOSS_PX);
  });
  return { lens, cameras, positions };
}

/**
 * Bundle adjustment by Levenberg-Marquardt under a Cauchy loss. Moves, in place, the cameras of
 * `photos` and the points that they see; if asked, also the lens and those photos' shifts.
 */
export function adjustBundle(bundle, { photos, movesLens, movesShifts, maxSteps }) {
  const points = [...new Set(photos.flatMap((photo) => bundle.pointsOfPhoto[photo]))].filter(
    (point) => point.position,
  );
  const unknowns = listUnknowns(bundle.cameras.length, photos, { movesLens, movesShifts });
  const positions = points.map((point) => point.position);
  let cost = costOf({ ...bundle, positions }, points, bundle.focalGuess);
  let damping = FIRST_DAMPING;

  for (let attempt = 0; attempt < maxSteps; attempt++) {
    const step = solveStep(bundle, points, unknowns, damping);
    const trial = step && takeStep(bundle, points, unknowns, step);
    const trialCost = trial ? costOf(trial, points, bundle.focalGuess) : Infinity;
    const gain = 1 - trialCost / cost;
    if (gain > 0) {
      bundle.lens = trial.lens;
      bundle.cameras = trial.cameras;
      points.forEach((point, index) => {
        point.position = trial.positions[index];
      });
      cost = trialCost;
    }
    if (Math.abs(gain) < SETTLED_GAIN) break;
    damping =
      gain > 0 ? Math.max(MIN_DAMPING, damping / 10) : Math.max(FIRST_DAMPING, damping) * 30;
  }
}
