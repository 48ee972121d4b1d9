import { findFeatures } from '../features/findFeatures.js';
import { findMarker } from '../marker/findMarker.js';
import { refineCorners } from '../marker/refineCorners.js';
import { sharedCopy } from '../sharedArray.js';
import { toGrey } from './greyImage.js';
import { readPhoto } from './readPhoto.js';

/** The marker sets every measure's scale, so its edges are fitted at twice the working size. */
const MARKER_ZOOM = 2;
const QUALITY_STRIDE_PX = 7;
const COARSE_STEP_PX = 4;

/** Contrast between adjacent pixels against that between distant ones. Blur lowers only the first. */
function sharpnessAlong(pixels, stride) {
  let fine = 0;
  let coarse = 1;
  for (let at = 0; at < pixels.length - COARSE_STEP_PX * stride; at += QUALITY_STRIDE_PX) {
    fine += (pixels[at + stride] - pixels[at]) ** 2;
    coarse += (pixels[at + COARSE_STEP_PX * stride] - pixels[at]) ** 2;
  }
  return fine / coarse;
}

function brightnessOf(pixels) {
  let total = 0;
  for (let at = 0; at < pixels.length; at += QUALITY_STRIDE_PX) total += pixels[at];
  return (total * QUALITY_STRIDE_PX) / pixels.length;
}

async function locateMarker(path, grey) {
  const rough = findMarker(grey);
  if (!rough) return null;
  const large = await readPhoto(path, {
    width: MARKER_ZOOM * grey.width,
    height: MARKER_ZOOM * grey.height,
  });
  const enlarge = (position) => MARKER_ZOOM * (position + 0.5) - 0.5;
  const corners = refineCorners(
    toGrey(large),
    rough.map(({ x, y }) => ({ x: enlarge(x), y: enlarge(y) })),
  );
  if (!corners) return null;
  return corners.map(({ x, y }) => ({
    x: (x - (large.width - 1) / 2) / MARKER_ZOOM,
    y: (y - (large.height - 1) / 2) / MARKER_ZOOM,
  }));
}

/**
 * All that one photo tells on its own; null if it is damaged. Features and marker corners are in
 * pixels of the working size, from the middle of the photo.
 */
export async function studyPhoto({ path, size }) {
  const image = await readPhoto(path, size);
  if (!image) return null;
  const grey = toGrey(image);
  return {
    path,
    image: { ...image, rgb: sharedCopy(image.rgb) },
    brightness: brightnessOf(grey.pixels),
    sharpness: Math.min(sharpnessAlong(grey.pixels, 1), sharpnessAlong(grey.pixels, grey.width)),
    features: findFeatures(grey),
    markerCorners: await locateMarker(path, grey),
  };
}
