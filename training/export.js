// Writes the model that the backend loads: the networks of some runs side by side, with their scores averaged.
// Usage: node export.js MODEL_FOLDER RUN...
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import tf from '@tensorflow/tfjs-node';
import { BATCH_NORM_EPSILON } from './batchNorm.js';
import { assertSamePhotos, readCheckpoint } from './checkpoint.js';
import { createNetwork, setWeights } from './network.js';

const average = (parts) => (parts.length === 1 ? parts[0] : tf.layers.average().apply(parts));

/** A network's scores for the `photo`, as layers, with each batch norm folded into its convolution. */
function toLayers({ layers, classifier }, photo) {
  let map = photo;
  for (const layer of layers) {
    const { filters, kernelSize, strides } = layer;
    const gain = layer.scale.div(layer.variance.add(BATCH_NORM_EPSILON).sqrt());
    const weights = [layer.kernel.mul(gain), layer.offset.sub(layer.mean.mul(gain))];
    if (layer.pooled) map = tf.layers.maxPooling2d({ poolSize: 2, padding: 'same' }).apply(map);
    const output = tf.layers
      .conv2d({ filters, kernelSize, strides, padding: 'same', activation: 'relu', weights })
      .apply(map);
    map = layer.residual ? tf.layers.add().apply([map, output]) : output;
  }
  const features = average([
    tf.layers.globalAveragePooling2d({}).apply(map),
    tf.layers.globalMaxPooling2d({}).apply(map),
  ]);
  return tf.layers
    .dense({ units: classifier.shape[1], useBias: false, weights: [classifier] })
    .apply(features);
}

/** A weight in TensorFlow.js's 16-bit form, which halves the file. */
function quantise(weight) {
  const values = weight.read();
  const min = values.min().arraySync();
  const scale = (values.max().arraySync() - min) / 0xffff;
  const quantization = { dtype: 'uint16', min, scale };
  return {
    spec: { name: weight.originalName, shape: weight.shape, dtype: 'float32', quantization },
    levels: Uint16Array.from(values.dataSync(), (value) => Math.round((value - min) / scale)),
  };
}

const [folder, ...runs] = process.argv.slice(2);
const checkpoints = await Promise.all(runs.map(readCheckpoint));
const { classes, heldOut } = checkpoints[0];
const photo = tf.input({ shape: [null, null, 3] });
const scores = checkpoints.map((checkpoint) => {
  assert.equal(checkpoint.step, checkpoint.steps, 'Every run must be finished.');
  assertSamePhotos(checkpoint, { classes, heldOut });
  const network = createNetwork(classes.length, Math.random);
  setWeights(network, checkpoint.weights);
  return toLayers(network, photo);
});
const model = tf.model({ inputs: photo, outputs: average(scores) });
const weights = model.weights.map(quantise);

await mkdir(folder, { recursive: true });
const write = (file, contents) => writeFile(path.join(folder, file), contents);
const modelTopology = model.toJSON(null, false);
const weightsManifest = [{ paths: ['weights.bin'], weights: weights.map(({ spec }) => spec) }];
await write('model.json', JSON.stringify({ modelTopology, weightsManifest }));
await write('weights.bin', Buffer.concat(weights.map(({ levels }) => Buffer.from(levels.buffer))));
await write('run.json', JSON.stringify({ classes, heldOut }));
