import {
  BufferAttribute,
  BufferGeometry,
  Color,
  LinearSRGBColorSpace,
  Points,
  PointsMaterial,
  Scene,
  WebGLRenderer,
} from 'three';
import { palette } from '../../constants/colors';

/** Large enough for neighbouring points to close up into leaves. */
const POINT_SIZE = 0.035;

/** The little of a canvas that three asks for. A phone has only the context. */
const canvasAround = (gl) => ({
  width: gl.drawingBufferWidth,
  height: gl.drawingBufferHeight,
  getContext: () => gl,
  addEventListener() {},
  removeEventListener() {},
});

function pointsOf({ positions, colors }) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('color', new BufferAttribute(colors, 3, true));
  return new Points(geometry, new PointsMaterial({ size: POINT_SIZE, vertexColors: true }));
}

/** Returns `paint(camera)`, which draws the cloud once. Its buffers are freed with the context. */
export function createCloudPainter(gl, cloud) {
  const renderer = new WebGLRenderer({ canvas: canvasAround(gl) });
  // The photos' colours are already sRGB, so they must pass through unconverted.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.setClearColor(new Color().setStyle(palette.forest, LinearSRGBColorSpace));
  const scene = new Scene().add(pointsOf(cloud));

  return (camera) => {
    renderer.render(scene, camera);
    gl.endFrameEXP();
  };
}
