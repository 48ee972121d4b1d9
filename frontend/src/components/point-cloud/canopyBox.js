import { Vector3 } from 'three';

const EDGE_MARGIN_PX = 12;
const STEPS_ALONG_ROW = 200;

/** The measured foliage, as a box in the cloud's frame: centred on the walk and on the row. */
export const canopyBox = ({ stretchM, thicknessM, crownWidthM, foliageBaseM, heightM }) => ({
  halfLengthM: stretchM / 2,
  halfThicknessM: (crownWidthM ?? thicknessM) / 2,
  baseM: foliageBaseM,
  topM: foliageBaseM + heightM,
});

/**
 * The box as `camera` sees it, in pixels: its nearer long `face`, a `section` across it, and the
 * edges of that section that stand for `height` and `thickness`.
 */
export function boxOnScreen(box, camera, { width, height }) {
  function pixel(x, y, z) {
    const seen = new Vector3(x, y, z).project(camera);
    return { x: ((1 + seen.x) * width) / 2, y: ((1 - seen.y) * height) / 2 };
  }
  const post = (x, y) => ({ foot: pixel(x, y, box.baseM), top: pixel(x, y, box.topM) });

  const nearX = camera.position.x >= 0 ? box.halfLengthM : -box.halfLengthM;
  const nearY = camera.position.y >= 0 ? box.halfThicknessM : -box.halfThicknessM;
  const isInView = ({ x }) => x >= EDGE_MARGIN_PX && x <= width - EDGE_MARGIN_PX;

  // The section stands at the nearer end, and moves along the row when that leaves the picture.
  const places = Array.from(
    { length: STEPS_ALONG_ROW },
    (_, step) => nearX * (1 - (2 * step) / STEPS_ALONG_ROW),
  );
  const sectionX =
    places.find((x) => [nearY, -nearY].every((y) => isInView(pixel(x, y, box.topM)))) ?? nearX;

  const nearest = post(sectionX, nearY);
  const across = post(sectionX, -nearY);
  const [nearEnd, farEnd] = [post(nearX, nearY), post(-nearX, nearY)];
  return {
    section: [nearest.foot, nearest.top, across.top, across.foot],
    face: [nearEnd.foot, nearEnd.top, farEnd.top, farEnd.foot],
    height: [nearest.foot, nearest.top],
    thickness: [nearest.top, across.top],
  };
}
