import tf from '@tensorflow/tfjs-node';
import { BATCH_NORM_EPSILON, normaliseAndRectify } from './batchNorm.js';

/** Five halvings leave one cell of features for each 32 px of the photo, in the teacher too. */
export const CELL_PX = 32;
/** How many of the main axes of the teacher's features the network imitates. */
export const LESSON_WIDTH = 192;

const FEATURE_WIDTH = 512;
const RUNNING_MOMENTUM = 0.95;
const DROPOUT = 0.2;

const halving = (filters) => ({ filters, kernelSize: 3, strides: 2, residual: false });
const residual = (filters) => ({ filters, kernelSize: 3, strides: 1, residual: true });
const LAYERS = [
  halving(16),
  ...[halving(32), residual(32)],
  ...[halving(64), residual(64)],
  ...[halving(128), residual(128), residual(128)],
  ...[halving(256), residual(256)],
  { filters: FEATURE_WIDTH, kernelSize: 1, strides: 1, residual: false },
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
  const projection = randomWeights([FEATURE_WIDTH, LESSON_WIDTH], 0.04);
  const ofLayers = layers.flatMap(({ kernel, scale, offset, mean, variance }) => [
    kernel,
    scale,
    offset,
    mean,
    variance,
  ]);
  return { layers, classifier, projection, variables: [...ofLayers, classifier, projection] };
}

/** One training pass: the class scores, and for each cell its guess at the teacher's features. */
export function runNetwork({ layers, classifier, projection }, images, random) {
  const follow = (running, latest) =>
    running.assign(running.mul(RUNNING_MOMENTUM).add(tf.mul(latest, 1 - RUNNING_MOMENTUM)));
  let map = images;
  for (const layer of layers) {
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
  return {
    scores: tf.dropout(features, DROPOUT, null, random()).matMul(classifier),
    guesses: map
      .reshape([-1, FEATURE_WIDTH])
      .matMul(projection)
      .reshape([images.shape[0], -1, LESSON_WIDTH]),
  };
}

/** The network as the backend loads it, with each batch norm folded into its convolution. */
export function toLayersModel({ layers, classifier }) {
  const photo = tf.input({ shape: [null, null, 3] });
  let map = photo;
  for (const layer of layers) {
    const { filters, kernelSize, strides } = layer;
    const gain = layer.scale.div(layer.variance.add(BATCH_NORM_EPSILON).sqrt());
    const weights = [layer.kernel.mul(gain), layer.offset.sub(layer.mean.mul(gain))];
    const output = tf.layers
      .conv2d({ filters, kernelSize, strides, padding: 'same', activation: 'relu', weights })
      .apply(map);
    map = layer.residual ? tf.layers.add().apply([map, output]) : output;
  }
  const pooled = [
    tf.layers.globalAveragePooling2d({}).apply(map),
    tf.layers.globalMaxPooling2d({}).apply(map),
  ];
  const features = tf.layers.average().apply(pooled);
  const scores = tf.layers
    .dense({ units: classifier.shape[1], useBias: false, weights: [classifier] })
    .apply(features);
  return tf.model({ inputs: photo, outputs: scores });
}
