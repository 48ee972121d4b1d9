// The model as the backend loads it: the networks side by side, and a classifier on their features.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import tf from '@tensorflow/tfjs-node';
import { BATCH_NORM_EPSILON } from './batchNorm.js';

const FEATURES_LAYER = 'features';

/** A network's features of the `photo`, as layers, with each batch norm folded into its convolution. */
function toLayers({ layers }, photo) {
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
  return tf.layers
    .average()
    .apply([
      tf.layers.globalAveragePooling2d({}).apply(map),
      tf.layers.globalMaxPooling2d({}).apply(map),
    ]);
}

/** One model that gives the features of all the trained `networks`. */
export function joinNetworks(networks) {
  const photo = tf.input({ shape: [null, null, 3] });
  const parts = networks.map((network) => toLayers(network, photo));
  const features = tf.layers.concatenate({ name: FEATURES_LAYER }).apply(parts);
  return tf.model({ inputs: photo, outputs: features });
}

/** The joined networks of a saved model, without its classifier. */
export async function readNetworks(folder) {
  const model = await tf.loadLayersModel(tf.io.fileSystem(path.resolve(folder, 'model.json')));
  return tf.model({ inputs: model.inputs, outputs: model.getLayer(FEATURES_LAYER).output });
}

/** One model that gives the class scores. */
export function withClassifier(networks, { kernel, bias }) {
  const scores = tf.layers
    .dense({ name: 'classifier', units: bias.size, weights: [kernel, bias] })
    .apply(networks.output);
  return tf.model({ name: 'diseases', inputs: networks.inputs, outputs: scores });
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

export async function writeModel(folder, model) {
  const weights = model.weights.map(quantise);
  const modelTopology = model.toJSON(null, false);
  const weightsManifest = [{ paths: ['weights.bin'], weights: weights.map(({ spec }) => spec) }];

  await mkdir(folder, { recursive: true });
  const write = (file, contents) => writeFile(path.join(folder, file), contents);
  await write('model.json', JSON.stringify({ modelTopology, weightsManifest }));
  await write(
    'weights.bin',
    Buffer.concat(weights.map(({ levels }) => Buffer.from(levels.buffer))),
  );
}
