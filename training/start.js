import { readFile } from 'node:fs/promises';
import path from 'node:path';
import tf from '@tensorflow/tfjs-node';
import { BATCH_NORM_EPSILON } from './batchNorm.js';

/** Batch norm ignores a kernel's size, but a small one is moved too far by each step. */
const LEAST_KERNEL_DEVIATION = 0.06;

/** An exported `model`, with its `classes` and `heldOut` photos. */
export async function readModel(folder) {
  const model = await tf.loadLayersModel(tf.io.fileSystem(path.join(folder, 'model.json')));
  return { model, ...JSON.parse(await readFile(path.join(folder, 'run.json'))) };
}

/** Takes over the model's first network. Its folded batch norms are measured anew on `images`. */
export function startFrom(model, { layers, classifier }, images) {
  const weightsOf = (className) =>
    model.layers
      .filter((layer) => layer.getClassName() === className)
      .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))
      .map((layer) => layer.getWeights());
  const convolutions = weightsOf('Conv2D');
  let map = images;
  layers.forEach((layer, index) => {
    const [kernel, bias] = convolutions[index];
    if (layer.pooled) map = tf.maxPool(map, 2, 2, 'same');
    const convolved = tf.conv2d(map, kernel, layer.strides, 'same').add(bias);
    const { mean, variance } = tf.moments(convolved, [0, 1, 2]);
    const deviation = layer.kernel.square().mean().sqrt().maximum(LEAST_KERNEL_DEVIATION);
    const gain = kernel.square().mean([0, 1, 2]).sqrt().div(deviation);
    layer.kernel.assign(kernel.div(gain));
    layer.scale.assign(variance.add(gain.square().mul(BATCH_NORM_EPSILON)).sqrt());
    layer.offset.assign(mean);
    map = layer.residual ? map.add(convolved.relu()) : convolved.relu();
  });
  classifier.assign(weightsOf('Dense')[0][0]);
}
