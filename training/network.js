import tf from '@tensorflow/tfjs-node';
import { normaliseAndRectify } from './batchNorm.js';

const FEATURE_WIDTH = 512;
const RUNNING_MOMENTUM = 0.95;
const DROPOUT = 0.2;

const PLAIN = { kernelSize: 3, strides: 1, pooled: false, residual: false };
/** Halving by the maximum keeps small spots, and learns much faster than a stride does. */
const halving = (filters) => ({ ...PLAIN, filters, pooled: true });
const residual = (filters) => ({ ...PLAIN, filters, residual: true });
const LAYERS = [
  { ...PLAIN, filters: 24, strides: 2 },
  ...[halving(32), residual(32)],
  ...[halving(64), residual(64)],
  ...[halving(128), residual(128), residual(128)],
  ...[halving(256), residual(256)],
  { ...PLAIN, filters: FEATURE_WIDTH, kernelSize: 1 },
];

/** A network with random weights. */
export function createNetwork(classCount, random) {
  const randomWeights = (shape, deviation) =>
    tf.variable(tf.randomNormal(shape, 0, deviation, 'float32', random()));
  const layers = LAYERS.map((layer, index) => {
    const { filters, kernelSize } = layer;
    const inputs = index === 0 ? 3 : LAYERS[index - 1].filters;
    return {
      ...layer,
      kernel: randomWeights(
        [kernelSize, kernelSize, inputs, filters],
        1 / (kernelSize * Math.sqrt(inputs)),
      ),
      scale: tf.variable(tf.fill([filters], layer.residual ? 0.5 : 1)),
      offset: tf.variable(tf.zeros([filters])),
      mean: tf.variable(tf.zeros([filters]), false),
      variance: tf.variable(tf.ones([filters]), false),
    };
  });
  const classifier = randomWeights([FEATURE_WIDTH, classCount], 0.01);
  const ofLayers = layers.flatMap(({ kernel, scale, offset, mean, variance }) => [
    kernel,
    scale,
    offset,
    mean,
    variance,
  ]);
  const variables = [...ofLayers, classifier];
  const trainable = variables.filter((variable) => variable.trainable);
  return { layers, classifier, variables, trainable };
}

/** One training pass: the class scores. */
export function runNetwork({ layers, classifier }, images, random) {
  const follow = (running, latest) =>
    running.assign(running.mul(RUNNING_MOMENTUM).add(tf.mul(latest, 1 - RUNNING_MOMENTUM)));
  let map = images;
  for (const layer of layers) {
    if (layer.pooled) map = tf.maxPool(map, 2, 2, 'same');
    const convolved = tf.conv2d(map, layer.kernel, layer.strides, 'same');
    const { output, mean, variance } = normaliseAndRectify(convolved, layer.scale, layer.offset);
    follow(layer.mean, mean);
    follow(layer.variance, variance);
    map = layer.residual ? map.add(output) : output;
  }
  // The maximum keeps one small lesion from being averaged away.
  const features = map
    .mean([1, 2])
    .add(map.max([1, 2]))
    .div(2);
  return tf.dropout(features, DROPOUT, null, random()).matMul(classifier);
}
