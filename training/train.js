// Trains the network from random weights. Started again with the same --out, it resumes.
// Usage: node train.js --photos FOLDER --teacher FILE --out FOLDER [--steps N] [--leave-out CLASS,CLASS]
import { on } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import tf from '@tensorflow/tfjs-node';
import seedrandom from 'seedrandom';
import { imitationLoss } from './imitation.js';
import { UNFAMILIAR_CLASS } from './lesions.js';
import { createNetwork, runNetwork, toLayersModel } from './network.js';
import { createOptimiser } from './optimiser.js';
import { listTrainingPhotos } from './photos.js';

const PEAK_LEARNING_RATE = 0.006;
const WARM_UP_STEPS = 100;
const LABEL_SMOOTHING = 0.1;
const TEACHER_WEIGHT = 1.25;
const PHOTOS_PER_HELD_OUT = 14;
const STEPS_PER_CHECKPOINT = 100;
const BATCHES_AHEAD = 3;

/** Small views teach most for their cost; the last part, near the size used in the app, teaches fine detail. */
function viewSizePx(progress) {
  if (progress < 0.15) return 96;
  if (progress < 0.55) return 128;
  return progress < 0.82 ? 160 : 192;
}

const text = { type: 'string' };
const { values: options } = parseArgs({
  options: {
    photos: text,
    teacher: text,
    out: text,
    steps: { ...text, default: '17000' },
    'leave-out': { ...text, default: '' },
  },
});
const steps = Number(options.steps);
const checkpointFile = path.join(options.out, 'checkpoint.bin');
const checkpoint = existsSync(checkpointFile)
  ? deserialize(await readFile(checkpointFile))
  : { step: 0, weights: [] };
const random = seedrandom.alea(`network ${checkpoint.step}`);

const leftOut = options['leave-out'].split(',');
const allRows = await listTrainingPhotos(options.photos);
// The PlantDoc photos are too few to spare.
const isHeldOut = (row, index) =>
  (index % PHOTOS_PER_HELD_OUT === 0 && row.source !== 'plantdoc') ||
  leftOut.includes(row.className);
const rows = allRows.filter((row, index) => !isHeldOut(row, index));
const classes = [...new Set(rows.map(({ className }) => className)), UNFAMILIAR_CLASS].sort();

const network = createNetwork(classes.length, random);
checkpoint.weights.forEach((values, index) =>
  network.variables[index].assign(tf.tensor(values, network.variables[index].shape)),
);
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

async function save(step) {
  let model;
  tf.tidy(() => {
    model = toLayersModel(network);
  });
  await model.save(`file://${options.out}`);
  model.dispose();
  const heldOut = allRows.filter(isHeldOut).map(({ file }) => file);
  await writeFile(path.join(options.out, 'run.json'), JSON.stringify({ classes, heldOut }));
  const weights = network.variables.map((variable) => variable.dataSync());
  await writeFile(checkpointFile, serialize({ step, weights }));
}

const worker = new Worker(new URL('./batchWorker.js', import.meta.url), {
  workerData: {
    rows,
    photoFolder: options.photos,
    teacherFile: options.teacher,
    seed: `batches ${checkpoint.step}`,
  },
});
const batches = on(worker, 'message');
const orderBatch = (step) => worker.postMessage(viewSizePx(step / steps));
for (let ahead = 1; ahead <= BATCHES_AHEAD; ahead++) orderBatch(checkpoint.step + ahead);

let losses = 0;
for (let step = checkpoint.step + 1; step <= steps; step++) {
  const [batch] = (await batches.next()).value;
  if (step + BATCHES_AHEAD <= steps) orderBatch(step + BATCHES_AHEAD);
  const learningRate = PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEPS, 1 - step / steps);
  losses += tf.tidy(() => learnFrom(batch, learningRate));
  if (step % STEPS_PER_CHECKPOINT === 0 || step === steps) {
    console.log(
      `step ${step} of ${steps}, loss ${(losses / STEPS_PER_CHECKPOINT).toFixed(3)}, ${Math.round(process.uptime())} s`,
    );
    losses = 0;
    await save(step);
  }
}
await worker.terminate();
