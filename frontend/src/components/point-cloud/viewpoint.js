import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

const { clamp, degToRad } = MathUtils;

/** From the walker's side and towards one end, so that height and thickness both show. */
export const OPENING_VIEWPOINT = {
  turn: degToRad(48),
  tilt: degToRad(14),
  zoom: 1,
  rightPx: 0,
  downPx: 0,
};

const RADIANS_PER_PX = degToRad(0.5);
const TILT = { min: 0, max: degToRad(85) };
const ZOOM = { min: 0.5, max: 12 };
const FIELD_OF_VIEW_DEGREES = 30;
/** The share of the picture that the canopy fills at first. The rest is for its labels. */
const OPENING_FILL = 0.84;

export const turned = (viewpoint, rightPx, downPx) => ({
  ...viewpoint,
  turn: viewpoint.turn - rightPx * RADIANS_PER_PX,
  tilt: clamp(viewpoint.tilt + downPx * RADIANS_PER_PX, TILT.min, TILT.max),
});

/** The slide is kept as at zoom 1, so that zooming holds the middle of the picture still. */
export const slid = (viewpoint, rightPx, downPx) => ({
  ...viewpoint,
  rightPx: viewpoint.rightPx + rightPx / viewpoint.zoom,
  downPx: viewpoint.downPx + downPx / viewpoint.zoom,
});

export const zoomed = (viewpoint, factor) => ({
  ...viewpoint,
  zoom: clamp(viewpoint.zoom * factor, ZOOM.min, ZOOM.max),
});

// Zooming narrows the lens and never moves it, so no corner of the box gets behind the camera.
function orbitCamera({ turn, tilt, zoom }, box, aspect) {
  const target = new Vector3(0, 0, box.topM / 2);
  const distanceM = 4 * Math.hypot(box.halfLengthM, box.halfThicknessM, box.topM / 2);
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, aspect, distanceM / 4, distanceM * 2);
  camera.up.set(0, 0, 1);
  camera.position
    .set(Math.sin(turn) * Math.cos(tilt), -Math.cos(turn) * Math.cos(tilt), Math.sin(tilt))
    .multiplyScalar(distanceM)
    .add(target);
  camera.lookAt(target);
  camera.zoom = zoom;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  return camera;
}

function zoomThatFits(box, aspect) {
  const camera = orbitCamera(OPENING_VIEWPOINT, box, aspect);
  let reach = 0;
  for (const x of [-box.halfLengthM, box.halfLengthM]) {
    for (const y of [-box.halfThicknessM, box.halfThicknessM]) {
      for (const z of [0, box.topM]) {
        const seen = new Vector3(x, y, z).project(camera);
        reach = Math.max(reach, Math.abs(seen.x), Math.abs(seen.y));
      }
    }
  }
  return OPENING_FILL / reach;
}

/** The three camera that looks at a canopy `box` from `viewpoint`, in a picture of this size. */
export function cameraAt(viewpoint, box, { width, height }) {
  const aspect = width / height;
  const { zoom, rightPx, downPx } = viewpoint;
  const camera = orbitCamera({ ...viewpoint, zoom: zoom * zoomThatFits(box, aspect) }, box, aspect);
  camera.setViewOffset(width, height, -rightPx * zoom, -downPx * zoom, width, height);
  return camera;
}
