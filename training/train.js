// Trains one network, from random weights or from those of the run in --start.
// Started again with the same --out, it resumes.
// Usage: node train.js --photos FOLDER --teacher FILE --out RUN
//          [--start RUN] [--seed WORD] [--steps N] [--rate PEAK] [--leave-out CLASS,CLASS]
import assert from 'node:assert/strict';
import { on } from 'node:events';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import tf from '@tensorflow/tfjs-node';
import seedrandom from 'seedrandom';
import { assertSamePhotos, hasCheckpoint, readCheckpoint, writeCheckpoint } from './checkpoint.js';
import { imitationLoss } from './imitation.js';
import { UNFAMILIAR_CLASS } from './lesions.js';
import { createNetwork, runNetwork, setWeights } from './network.js';
import { createOptimiser } from './optimiser.js';
import { listTrainingPhotos } from './photos.js';

const WARM_UP_STEPS = 100;
const LABEL_SMOOTHING = 0.1;
const TEACHER_WEIGHT = 1.25;
const PHOTOS_PER_HELD_OUT = 14;
const STEPS_PER_CHECKPOINT = 100;
const BATCHES_AHEAD = 3;

/** Small views teach most for their cost; the last part, near the size used in the app, teaches fine detail. */
function viewSizePx(progress) {
  if (progress < 0.3) return 128;
  if (progress < 0.6) return 160;
  return progress < 0.82 ? 192 : 224;
}

const text = { type: 'string' };
const { values: options } = parseArgs({
  options: {
    photos: text,
    teacher: text,
    out: text,
    start: text,
    seed: { ...text, default: 'first' },
    steps: { ...text, default: '11000' },
    rate: { ...text, default: '0.004' },
    'leave-out': { ...text, default: '' },
  },
});
const steps = Number(options.steps);
assert(Number.isInteger(steps), '--steps takes a whole number, in digits alone.');
const peakLearningRate = Number(options.rate);
assert(peakLearningRate > 0, '--rate takes a number such as 0.004.');
const resumed = hasCheckpoint(options.out) ? await readCheckpoint(options.out) : null;
const stepsDone = resumed?.step ?? 0;
const seed = `${options.seed} ${stepsDone}`;
const random = seedrandom.alea(`network ${seed}`);

const leftOut = options['leave-out'].match(/\w+/g) ?? [];
const allRows = await listTrainingPhotos(options.photos);
for (const name of leftOut) {
  const known = allRows.some(({ className }) => className === name);
  assert(known, `There is no class ${name} to leave out.`);
}
// The PlantDoc photos are too few to spare.
const isHeldOut = (row, index) =>
  (index % PHOTOS_PER_HELD_OUT === 0 && row.source !== 'plantdoc') ||
  leftOut.includes(row.className);
const rows = allRows.filter((row, index) => !isHeldOut(row, index));
const heldOut = allRows.filter(isHeldOut).map(({ file }) => file);
const classes = [...new Set(rows.map(({ className }) => className)), UNFAMILIAR_CLASS].sort();

const network = createNetwork(classes.length, random);
const earlier = resumed ?? (options.start && (await readCheckpoint(options.start)));
if (earlier) {
  assertSamePhotos(earlier, { classes, heldOut });
  setWeights(network, earlier.weights);
}
const takeStep = createOptimiser(network);

function learnFrom({ views, sizePx, classNames, lessons }, learningRate) {
  const images = tf.tensor(views, [classNames.length, sizePx, sizePx, 3]);
  const answers = tf.oneHot(
    classNames.map((name) => classes.indexOf(name)),
    classes.length,
  );
  const { value: loss, grads } = tf.variableGrads(
    () => {
      const { scores, guesses } = runNetwork(network, images, random);
      return tf.addN([
        tf.losses.softmaxCrossEntropy(answers, scores, undefined, LABEL_SMOOTHING),
        ...lessons.map((lesson, index) =>
          imitationLoss(guesses[index], lesson).mul(TEACHER_WEIGHT),
        ),
      ]);
    },
    network.variables.filter(({ trainable }) => trainable),
  );
  takeStep(grads, learningRate);
  return loss.arraySync();
}

const worker = new Worker(new URL('./batchWorker.js', import.meta.url), {
  workerData: {
    rows,
    photoFolder: options.photos,
    teacherFile: options.teacher,
    seed: `batches ${seed}`,
  },
});
const batches = on(worker, 'message');
const orderBatch = (step) => worker.postMessage(viewSizePx(step / steps));
for (let ahead = 1; ahead <= BATCHES_AHEAD; ahead++) orderBatch(stepsDone + ahead);

let losses = 0;
for (let step = stepsDone + 1; step <= steps; step++) {
  const [batch] = (await batches.next()).value;
  if (step + BATCHES_AHEAD <= steps) orderBatch(step + BATCHES_AHEAD);
  const learningRate = peakLearningRate * Math.min(step / WARM_UP_STEPS, 1 - step / steps);
  losses += tf.tidy(() => learnFrom(batch, learningRate));
  if (step % STEPS_PER_CHECKPOINT === 0 || step === steps) {
    console.log(
      `step ${step} of ${steps}, loss ${(losses / STEPS_PER_CHECKPOINT).toFixed(3)}, ${Math.round(process.uptime())} s`,
    );
    losses = 0;
    const weights = network.variables.map((variable) => variable.dataSync());
    await writeCheckpoint(options.out, { step, steps, weights, classes, heldOut });
  }
}
await worker.terminate();
