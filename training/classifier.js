// Logistic regression on the networks' features. It takes seconds, so it can be fitted again and
// again with different photos left out.
import tf from '@tensorflow/tfjs-node';
import { group as groupBy } from 'd3-array';
import seedrandom from 'seedrandom';
import { ENOUGH_PHOTOS } from '../core/diagnosis/taughtClasses.js';
import { drawByWeight } from './chance.js';
import { VARIED_SOURCES } from './sources.js';

const STEPS = 600;
const BATCH_SIZE = 256;
const PEAK_LEARNING_RATE = 0.002;
const WEIGHT_DECAY = 0.03;
const WEIGHT_OF_VARIED_SOURCES = 3;

/** Each view's features, standardised, and then a 1 whose weight is the bias. */
function standardise(views) {
  const width = views[0].features.length;
  const values = new Float32Array(views.length * width);
  views.forEach(({ features }, index) => values.set(features, index * width));
  const features = tf.tensor(values, [views.length, width]);
  const { mean, variance } = tf.moments(features, 0);
  const deviation = variance.sqrt().add(0.001);
  const ones = tf.ones([views.length, 1]);
  return { inputs: features.sub(mean).div(deviation).concat(ones, 1), mean, deviation };
}

/** The weights that map `inputs` to `answers`, from batches of the rows that `draws` yields. */
function descend(inputs, answers, draws) {
  const weights = tf.variable(tf.zeros([inputs.shape[1], answers.shape[1]]));
  const adam = tf.train.adam(0, 0.9, 0.99, 1e-8);
  for (let step = 0; step < STEPS; step++) {
    const rows = Array.from({ length: BATCH_SIZE }, () => draws.next().value);
    adam.learningRate = PEAK_LEARNING_RATE * (1 - step / STEPS);
    tf.tidy(() => {
      const batch = inputs.gather(rows);
      const errors = batch.matMul(weights).softmax().sub(answers.gather(rows)).div(BATCH_SIZE);
      const gradient = tf.matMul(batch, errors, true).add(weights.mul(WEIGHT_DECAY));
      adam.applyGradients({ [weights.name]: gradient });
    });
  }
  return weights;
}

/**
 * Returns the function that fits a classifier on the views of all photos but those that `isLeftOut`.
 * That gives its `kernel` and `bias`, and each `leftOut` photo with its `scores` by class and
 * whether its class was still `taught` on enough photos.
 */
export function createFitter(views, classes) {
  const { inputs, mean, deviation } = tf.tidy(() => standardise(views));
  const classIndexes = views.map(({ className }) => classes.indexOf(className));
  const answers = tf.oneHot(classIndexes, classes.length).toFloat();
  const weightOf = (row) =>
    VARIED_SOURCES.includes(views[row].photo.source) ? WEIGHT_OF_VARIED_SOURCES : 1;

  return function fitWithout(isLeftOut) {
    const kept = [...views.keys()].filter((row) => !isLeftOut(views[row].photo));
    const draws = drawByWeight(seedrandom.alea('classifier'), kept, weightOf);
    const [ofFeatures, ofOnes] = descend(inputs, answers, draws).split([mean.size, 1]);
    const kernel = ofFeatures.div(deviation.expandDims(1));
    const bias = ofOnes.flatten().sub(tf.dot(mean, kernel));

    const keptPhotos = groupBy(
      kept.map((row) => views[row]),
      ({ className }) => className,
      ({ file }) => file,
    );
    function score({ photo, features }) {
      const values = tf.tidy(() => tf.dot(tf.tensor(features), kernel).add(bias).arraySync());
      const scores = classes.map((name, index) => [
        name,
        keptPhotos.has(name) ? values[index] : -Infinity,
      ]);
      const taught = keptPhotos.get(photo.className)?.size >= ENOUGH_PHOTOS;
      return { ...photo, taught, scores: Object.fromEntries(scores) };
    }
    const leftOut = views.filter(({ whole, photo }) => whole && isLeftOut(photo)).map(score);
    return { kernel, bias, leftOut };
  };
}
