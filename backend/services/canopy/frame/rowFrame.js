import { Refusal } from '@leafwall/core/records/Refusal.js';
import { max, quantile, range } from 'd3-array';
import {
  centroid,
  cross,
  dot,
  perpendicularPart,
  radians,
  scale,
  subtract,
  transform,
  transpose,
  unit,
} from '../../reconstruction/maths/vectors.js';
import { inFrame, selectPhotos } from '../../reconstruction/scene.js';
import { findGround } from './ground.js';

/** How far from square-on to the row a photo may look. */
const MIN_FACING = Math.cos(radians(50));
/** The row lies within, and the ground is fitted out to, these times the distance of the nearest things. */
const ROW_REACH = 1.3;
const GROUND_REACH = 2;
/** From a crouch to a tractor's seat. Outside it, the marker is not the size that we were told. */
const CAMERA_HEIGHT_M = { min: 0.8, max: 2.8 };
/** How far a walk may stray from a straight line, as a share of its distance from those things. */
const MAX_WANDER = 0.45;
const TOP_EDGE_PX = 30;

const facesRow = ({ rotation: [right] }, along) => dot(right, along) >= MIN_FACING;

/** Whether most photos have some of these points at their top edge. */
function reachTopEdge(points, photos) {
  const edgeY = TOP_EDGE_PX - photos[0].image.height / 2;
  const atEdge = points.flatMap(({ sightings }) => sightings.filter(({ y }) => y < edgeY));
  return new Set(atEdge.map(({ photo }) => photo)).size > photos.length / 2;
}

/** A scene in its row's frame, without the photos that look along the row. */
export const photosFacingRow = (scene) =>
  selectPhotos(
    scene,
    range(scene.cameras.length).filter((photo) => facesRow(scene.cameras[photo], [1, 0, 0])),
  );

/**
 * The frame of a straight section that is walked from left to right: x along the walk, y from the
 * walker to the row and z up from the ground. Its first camera is at x = `startX`, y = 0.
 */
export function rowFrameOf({ photos, cameras, points }, startX) {
  const start = cameras[0].centre;
  const chord = unit(subtract(cameras.at(-1).centre, start));
  const facing = cameras.filter((camera) => facesRow(camera, chord));
  if (facing.length < cameras.length / 2) throw new Refusal('walk.notFacingRow');
  const across = unit(
    perpendicularPart(centroid(facing.map(({ rotation }) => rotation[2])), chord),
  );
  const walker = {
    axes: [chord, across, cross(chord, across)],
    origin: centroid(cameras.map(({ centre }) => centre)),
  };

  const positions = points.map(({ position }) => inFrame(walker, position));
  const nearestM = quantile(positions, 0.25, ([, y]) => y);
  const wanderM = max(cameras, ({ centre }) => Math.abs(dot(subtract(centre, start), across)));
  if (wanderM > MAX_WANDER * nearestM) throw new Refusal('walk.notFacingRow');
  const ground = findGround(positions.filter(([, y]) => y < GROUND_REACH * nearestM));
  if (!ground) {
    const ofRow = points.filter((_, index) => positions[index][1] < ROW_REACH * nearestM);
    throw new Refusal(reachTopEdge(ofRow, photos) ? 'walk.topOutOfFrame' : 'walk.noGround');
  }
  const { normal, onGround } = ground;
  const cameraHeightM = -dot(normal, onGround);
  if (cameraHeightM < CAMERA_HEIGHT_M.min || cameraHeightM > CAMERA_HEIGHT_M.max) {
    throw new Refusal('walk.unlikelyScale');
  }

  const up = transform(transpose(walker.axes), normal);
  const along = unit(perpendicularPart(chord, up));
  const startHeightM = cameraHeightM + dot(subtract(start, walker.origin), up);
  const origin = subtract(subtract(start, scale(up, startHeightM)), scale(along, startX));
  return { axes: [along, cross(up, along), up], origin };
}
