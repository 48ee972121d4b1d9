import { Refusal } from '@leafwall/core/records/Refusal.js';
import { least, min, quantile, sum } from 'd3-array';
import { distance } from '../../reconstruction/maths/vectors.js';
import { inFrame, sceneInFrame } from '../../reconstruction/scene.js';
import { photosFacingRow, rowFrameOf } from './rowFrame.js';
import { splitIntoSections } from './sections.js';

export const MIN_WALK_M = 2.5;
/** A walk that has lost a stretch is still measured if this much of it remains. */
const MIN_REMAINDER_M = 4;
/** Sparse points above this are mostly plants, not weeds. */
const PLANT_HEIGHT_M = 0.5;
const MIN_PLANT_POINTS = 50;
/** Leaves cannot be told apart once a pixel covers more of the foliage than this. */
const MAX_PIXEL_M = 0.01;

const lengthOf = ({ cameras }) => distance(cameras[0].centre, cameras.at(-1).centre);

/** The section with its `frame`, or with the `refusal` that says why it has none. */
function tryToFrame(section, startX) {
  try {
    return { section, frame: rowFrameOf(section, startX) };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    return { section, refusal };
  }
}

/** How far from the walker the nearest foliage is. */
function faceYOf(scenes) {
  const plantPoints = scenes
    .flatMap(({ points }) => points.map(({ position }) => position))
    .filter(([, , z]) => z > PLANT_HEIGHT_M);
  if (plantPoints.length < MIN_PLANT_POINTS) throw new Refusal('walk.noFoliage');
  // The lowest quarter may still be tall weeds, which stand nearer than the row.
  const lowZ = quantile(plantPoints, 0.25, ([, , z]) => z);
  const faceY = quantile(
    plantPoints.filter(([, , z]) => z > lowZ),
    0.02,
    ([, y]) => y,
  );
  if (faceY > MAX_PIXEL_M * scenes[0].lens.focalPx) throw new Refusal('walk.tooFar');
  return faceY;
}

/**
 * Lays the sections of a walk end to end, so that a row that bends or climbs becomes straight and
 * level: x from 0 to `walkedM`, y from the walker to the row, z up from the ground.
 *
 * Returns their `scenes` and the `row`: { walkedM, faceY, markerCentre }. A section that cannot be
 * stood up is left out; if the marker was in it, its centre is null.
 */
export function straightenWalk({ scene, markerCentre, breakAtPhoto }) {
  const sections = splitIntoSections(scene);
  const walkedM = sum(sections, lengthOf);
  if (breakAtPhoto && walkedM < MIN_REMAINDER_M) {
    throw new Refusal('walk.brokenWalk', { photo: breakAtPhoto });
  }
  if (walkedM < MIN_WALK_M) throw new Refusal('walk.tooShort');

  const tries = sections.map((section, index) =>
    tryToFrame(section, sum(sections.slice(0, index), lengthOf)),
  );
  const refusal = tries.find(({ frame }) => !frame)?.refusal;
  const scenes = tries.flatMap(({ section, frame }) =>
    frame ? photosFacingRow(sceneInFrame(frame, section)) : [],
  );
  if (refusal && sum(scenes, lengthOf) < MIN_REMAINDER_M) throw refusal;

  const { frame } = least(tries, ({ section }) =>
    min(section.cameras, ({ centre }) => distance(centre, markerCentre)),
  );
  const row = {
    walkedM,
    faceY: faceYOf(scenes),
    markerCentre: frame ? inFrame(frame, markerCentre) : null,
  };
  return { scenes, row, refusal };
}
