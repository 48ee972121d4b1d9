import { Refusal } from '@leafwall/core/records/Refusal.js';
import { quantile } from '../reconstruction/maths/statistics.js';
import {
  centroid,
  cross,
  dot,
  length,
  multiply,
  perpendicularPart,
  radians,
  scale,
  subtract,
  transform,
  transpose,
  unit,
} from '../reconstruction/maths/vectors.js';
import { findGround } from './ground.js';
import { endsOfWalk } from './sections.js';

const MIN_STRETCH_M = 2.5;
/** How far from square-on to the row a photo may look. */
const MIN_FACING = Math.cos(radians(50));
/** The ground is fitted out to this many times the distance of the nearest things in view. */
const GROUND_REACH = 2;
/** From a crouch to a tractor's seat. Outside it, the marker is not the size that we were told. */
const CAMERA_HEIGHT_M = { min: 0.8, max: 2.8 };
/** Points above this are plants, not weeds. */
const PLANT_HEIGHT_M = 0.5;
const MIN_PLANT_POINTS = 50;
/** Leaves cannot be told apart once a pixel covers more of the foliage than this. */
const MAX_PIXEL_M = 0.008;
/** How far a walk may stray from a straight line, as a share of its distance from the foliage. */
const MAX_WANDER = 0.3;

/** The distance across the row within which `share` of the positions lie. */
function yOfNearest(positions, share) {
  const ys = positions.map(([, y]) => y);
  return quantile(ys, share);
}

/** The scene as seen from `origin`, along three new unit `axes`. */
function reframe(scene, axes, origin) {
  const move = (point) => transform(axes, subtract(point, origin));
  return {
    ...scene,
    cameras: scene.cameras.map(({ rotation, centre }) => ({
      rotation: multiply(rotation, transpose(axes)),
      centre: move(centre),
    })),
    points: scene.points.map(({ position, sightings }) => ({
      position: move(position),
      sightings,
    })),
    markerCentre: move(scene.markerCentre),
  };
}

function alignWithWalk(scene) {
  const centres = scene.cameras.map(({ centre }) => centre);
  const [first, last] = endsOfWalk(scene.cameras);
  const chord = subtract(centres[last], centres[first]);
  if (length(chord) < MIN_STRETCH_M) throw new Refusal('walk.tooShort');

  const rights = scene.cameras.map(({ rotation }) => rotation[0]);
  const along = unit(scale(chord, Math.sign(dot(chord, centroid(rights)))));
  const facings = rights.map((right) => dot(right, along));
  if (quantile(facings, 0.1) < MIN_FACING) throw new Refusal('walk.notFacingRow');
  const forward = centroid(scene.cameras.map(({ rotation }) => rotation[2]));
  const across = unit(perpendicularPart(forward, along));
  return reframe(scene, [along, across, cross(along, across)], centroid(centres));
}

function standOnGround(scene) {
  const positions = scene.points.map(({ position }) => position);
  const reachM = GROUND_REACH * yOfNearest(positions, 0.25);
  const { normal, onGround } = findGround(positions.filter(([, y]) => y < reachM));
  const along = unit(perpendicularPart([1, 0, 0], normal));
  const cameraHeightM = -dot(normal, onGround);
  if (cameraHeightM < CAMERA_HEIGHT_M.min || cameraHeightM > CAMERA_HEIGHT_M.max) {
    throw new Refusal('walk.unlikelyScale');
  }
  return reframe(scene, [along, cross(normal, along), normal], scale(normal, -cameraHeightM));
}

/**
 * Turns a scene in metres so that x runs along the walk to the walker's right, y from the walker
 * to the row and z up from the ground. Adds the sparse `plantPoints`, `faceY` where they start,
 * and the stretch that was walked, `fromX` to `toX`.
 */
export function toRowFrame(scene) {
  const row = standOnGround(alignWithWalk(scene));
  const xs = row.cameras.map(({ centre }) => centre[0]);
  const plantPoints = row.points
    .map(({ position }) => position)
    .filter(([, , z]) => z > PLANT_HEIGHT_M);
  if (plantPoints.length < MIN_PLANT_POINTS) throw new Refusal('walk.noFoliage');
  const faceY = yOfNearest(plantPoints, 0.02);
  if (faceY > MAX_PIXEL_M * scene.lens.focalPx) throw new Refusal('walk.unclearLeaves');
  if (row.cameras.some(({ centre }) => Math.abs(centre[1]) > MAX_WANDER * faceY)) {
    throw new Refusal('walk.notFacingRow');
  }
  return { ...row, plantPoints, faceY, fromX: Math.min(...xs), toX: Math.max(...xs) };
}
