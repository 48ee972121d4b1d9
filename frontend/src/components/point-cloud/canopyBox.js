import { Vector3 } from 'three';

/** The measured foliage, as a box in the cloud's frame: centred on the walk and on the row. */
export const canopyBox = ({ stretchM, thicknessM, foliageBaseM, heightM }) => ({
  halfLengthM: stretchM / 2,
  halfThicknessM: thicknessM / 2,
  baseM: foliageBaseM,
  topM: foliageBaseM + heightM,
});

/**
 * The box as `camera` sees it, in pixels: its nearer `end`, the nearer long `face`, and the edges
 * of that end that stand for `height` and `thickness`.
 */
export function boxOnScreen(box, camera, { width, height }) {
  function pixel(x, y, z) {
    const seen = new Vector3(x, y, z).project(camera);
    return { x: ((1 + seen.x) * width) / 2, y: ((1 - seen.y) * height) / 2 };
  }
  const post = (x, y) => ({ foot: pixel(x, y, box.baseM), top: pixel(x, y, box.topM) });

  const nearX = camera.position.x >= 0 ? box.halfLengthM : -box.halfLengthM;
  const nearY = camera.position.y >= 0 ? box.halfThicknessM : -box.halfThicknessM;
  const nearest = post(nearX, nearY);
  const across = post(nearX, -nearY);
  const along = post(-nearX, nearY);
  return {
    end: [nearest.foot, nearest.top, across.top, across.foot],
    face: [nearest.foot, nearest.top, along.top, along.foot],
    height: [nearest.foot, nearest.top],
    thickness: [nearest.top, across.top],
  };
}
