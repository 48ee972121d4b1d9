import assert from 'node:assert/strict';
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import tf from '@tensorflow/tfjs-node';
import seedrandom from 'seedrandom';
import { readCheckpoint, writeCheckpoint } from './checkpoint.js';
import { UNFAMILIAR_CLASS } from './lesions.js';
import { createNetwork, runNetwork, setWeights } from './network.js';
import { createOptimiser } from './optimiser.js';

const PEAK_LEARNING_RATE = 0.004;
const WARM_UP_STEPS = 100;
const LABEL_SMOOTHING = 0.1;
const STEPS_PER_CHECKPOINT = 50;
const BATCHES_AHEAD = 3;

/** Small views teach most for their cost; the last part, near the size used in the app, teaches fine detail. */
function viewSizePx(progress) {
  if (progress < 0.5) return 128;
  if (progress < 0.75) return 160;
  return progress < 0.9 ? 192 : 224;
}

/** Returns the function that learns from one batch and gives its loss. */
function createLearner(network, classes, random) {
  const takeStep = createOptimiser(network);
  const trainable = network.variables.filter((variable) => variable.trainable);
  return function learnFrom({ views, sizePx, classNames }, learningRate) {
    const images = tf.tensor(views, [classNames.length, sizePx, sizePx, 3]);
    const classIndexes = classNames.map((name) => classes.indexOf(name));
    const answers = tf.oneHot(classIndexes, classes.length);
    const { value, grads } = tf.variableGrads(() => {
      const scores = runNetwork(network, images, random);
      return tf.losses.softmaxCrossEntropy(answers, scores, undefined, LABEL_SMOOTHING);
    }, trainable);
    takeStep(grads, learningRate);
    return value.arraySync();
  };
}

/** Trains one network from random weights on the photos of `rows`. It resumes from its `checkpointFile`. */
export async function trainNetwork({ rows, photoFolder, checkpointFile, ...run }) {
  const { steps } = run;
  const settings = { ...run, photos: rows.length };
  const resumed = await readCheckpoint(checkpointFile);
  const stepsDone = resumed?.step ?? 0;
  const seed = `${run.seed} ${stepsDone}`;
  const random = seedrandom.alea(`network ${seed}`);
  const classes = [...new Set(rows.map(({ className }) => className)), UNFAMILIAR_CLASS].sort();
  const network = createNetwork(classes.length, random);
  if (resumed) {
    assert.deepEqual(resumed.settings, settings, `${checkpointFile} is of a different run.`);
    setWeights(network, resumed.weights);
  }
  if (stepsDone === steps) return network;

  const learnFrom = createLearner(network, classes, random);
  const worker = new Worker(new URL('./batchWorker.js', import.meta.url), {
    workerData: { rows, photoFolder, seed: `batches ${seed}` },
  });
  const batches = on(worker, 'message');
  const orderBatch = (step) => worker.postMessage(viewSizePx(step / steps));
  for (let ahead = 1; ahead <= BATCHES_AHEAD; ahead++) orderBatch(stepsDone + ahead);

  for (let step = stepsDone + 1; step <= steps; step++) {
    const [batch] = (await batches.next()).value;
    if (step + BATCHES_AHEAD <= steps) orderBatch(step + BATCHES_AHEAD);
    const learningRate = PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEPS, 1 - step / steps);
    const loss = tf.tidy(() => learnFrom(batch, learningRate));
    if (step % STEPS_PER_CHECKPOINT === 0 || step === steps) {
      console.log(`Network ${run.seed}: step ${step} of ${steps}, loss ${loss.toFixed(3)}`);
      const weights = network.variables.map((variable) => variable.dataSync());
      await writeCheckpoint(checkpointFile, { settings, step, weights });
    }
  }
  await worker.terminate();
  return network;
}
