import { Box2, MathUtils, PerspectiveCamera, Vector2, Vector3 } from 'three';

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
const OPENING_FILL = 0.86;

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

/** The zoom and slide that make the plants, from the ground up, fill the opening picture. */
function openingFit(box, { width, height }) {
  const camera = orbitCamera(OPENING_VIEWPOINT, box, width / height);
  const seen = new Box2();
  for (const x of [-box.halfLengthM, box.halfLengthM]) {
    for (const y of [-box.halfThicknessM, box.halfThicknessM]) {
      for (const z of [0, box.topM]) seen.expandByPoint(new Vector3(x, y, z).project(camera));
    }
  }
  // Projected points run from -1 to 1 across the picture, with y upwards.
  const extent = seen.getSize(new Vector2());
  const zoom = (2 * OPENING_FILL) / Math.max(extent.x, extent.y);
  const middle = seen.getCenter(new Vector2()).multiplyScalar(zoom / 2);
  return { zoom, rightPx: -middle.x * width, downPx: middle.y * height };
}

/** The three camera that looks at a canopy `box` from `viewpoint`, in a picture of this size. */
export function cameraAt({ turn, tilt, zoom, rightPx, downPx }, box, { width, height }) {
  const fit = openingFit(box, { width, height });
  const camera = orbitCamera({ turn, tilt, zoom: zoom * fit.zoom }, box, width / height);
  const offsetX = -(fit.rightPx + rightPx) * zoom;
  const offsetY = -(fit.downPx + downPx) * zoom;
  camera.setViewOffset(width, height, offsetX, offsetY, width, height);
  return camera;
}
