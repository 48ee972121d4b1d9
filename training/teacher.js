import { readFile } from 'node:fs/promises';
import onnxProto from 'onnx-proto';
import { LESSONS } from './lessons.js';

process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

// For levels from -1 to 1.
const IMAGENET_MEAN = [-0.03, -0.088, -0.188];
const IMAGENET_DEVIATION = [0.458, 0.448, 0.45];

// The teacher centres each cell on its top left corner, and the network on its middle. Taking this
// much off the top and left of a view lines the cells of both lessons up to within 4 px.
const MARGIN_PX = 12;

function toPlanes(inputs, sizePx) {
  const sidePx = sizePx - MARGIN_PX;
  const planes = new Float32Array(inputs.length * 3 * sidePx * sidePx);
  let next = 0;
  for (const input of inputs) {
    for (let channel = 0; channel < 3; channel++) {
      const [mean, deviation] = [IMAGENET_MEAN[channel], IMAGENET_DEVIATION[channel]];
      for (let y = MARGIN_PX; y < sizePx; y++) {
        for (let x = MARGIN_PX; x < sizePx; x++)
          planes[next++] = (input[(y * sizePx + x) * 3 + channel] - mean) / deviation;
      }
    }
  }
  return new Tensor(planes, [inputs.length, 3, sidePx, sidePx]);
}

/** The function returned gives each lesson's values for some views: by view, feature, then cell. */
export async function openTeacher(file) {
  const { ModelProto } = onnxProto.onnx;
  const model = ModelProto.decode(await readFile(file));
  model.graph.output = LESSONS.map(({ node }) => ({ name: node }));
  const lastNeeded = model.graph.node.findIndex(({ output }) => output[0] === LESSONS.at(-1).node);
  model.graph.node = model.graph.node.slice(0, lastNeeded + 1);
  const session = await InferenceSession.create(ModelProto.encode(model).finish(), {
    intraOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  return async function teach(inputs, sizePx) {
    const maps = await session.run({ image: toPlanes(inputs, sizePx) });
    return LESSONS.map(({ node }) => maps[node].data);
  };
}
