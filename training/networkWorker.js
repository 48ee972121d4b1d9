// Holds one network. It learns from each list of batches that trainNetworks.js posts, and answers
// with their mean loss and all that it needs to resume.
import { parentPort, workerData } from 'node:worker_threads';
import tf from '@tensorflow/tfjs-node';
import { mean } from 'd3-array';
import seedrandom from 'seedrandom';
import { createNetwork, runNetwork } from './network.js';
import { createOptimiser } from './optimiser.js';
import { setValues, valuesOf } from './variables.js';

const LABEL_SMOOTHING = 0.1;

const { classes, seed, saved } = workerData;
const network = createNetwork(classes.length, seedrandom.alea(seed));
const optimiser = createOptimiser(network);
if (saved) {
  setValues(network.variables, saved.weights);
  setValues(optimiser.variables, saved.momentum);
}

function learnFrom({ step, views, sizePx, classNames }) {
  const images = tf.tensor(views, [classNames.length, sizePx, sizePx, 3]);
  const classIndexes = classNames.map((name) => classes.indexOf(name));
  const answers = tf.oneHot(classIndexes, classes.length);
  const { value, grads } = tf.variableGrads(() => {
    const scores = runNetwork(network, images, seedrandom.alea(`${seed} ${step}`));
    return tf.losses.softmaxCrossEntropy(answers, scores, undefined, LABEL_SMOOTHING);
  }, network.trainable);
  optimiser.takeStep(grads, step);
  return value.arraySync();
}

parentPort.on('message', (batches) => {
  const losses = batches.map((batch) => tf.tidy(() => learnFrom(batch)));
  parentPort.postMessage({
    loss: mean(losses),
    weights: valuesOf(network.variables),
    momentum: valuesOf(optimiser.variables),
  });
});
