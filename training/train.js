// Trains the network from random weights. Started again with the same --out, it resumes.
// Usage: node train.js --photos FOLDER --lessons FILE --out FOLDER [--steps 8000] [--minutes N] [--leave-out CLASS,CLASS]
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import tf from '@tensorflow/tfjs-node';
import seedrandom from 'seedrandom';
import { drawByWeight } from './chance.js';
import { makeExample, UNFAMILIAR_CLASS } from './examples.js';
import { findLeafMask } from './leafMask.js';
import { createNetwork, LESSON_WIDTH, runNetwork, toLayersModel } from './network.js';
import { createOptimiser } from './optimiser.js';
import { loadTrainingPhotos } from './photos.js';

const BATCH_SIZE = 64;
const PEAK_LEARNING_RATE = 0.003;
const WARM_UP_STEPS = 100;
const LABEL_SMOOTHING = 0.1;
const TEACHER_WEIGHT = 2.5;
const PHOTOS_PER_HELD_OUT = 14;
const STEPS_PER_CHECKPOINT = 100;
/** A step that took longer was paused, and a pause spends none of the time budget. */
const LONGEST_STEP_MS = 10_000;

/** Small views teach most for their cost; the last part, near the size used in the app, teaches fine detail. */
function viewSizePx(progress) {
  if (progress < 0.55) return 128;
  return progress < 0.82 ? 160 : 192;
}

/** Photos are drawn more often the more they resemble a grower's own. */
function weightOf({ source, setting, species }) {
  if (source === 'plantdoc') return 4;
  if (species === 'none') return 0.7;
  return setting === 'field' ? 1.3 : 1;
}

function cosineDistance(guesses, lessons) {
  const unit = (vectors) => vectors.mul(vectors.square().sum(-1, true).add(1e-6).rsqrt());
  return tf.sub(1, unit(guesses).mul(unit(lessons)).sum(-1).mean());
}

function stack(arrays, shape) {
  const values = new Float32Array(arrays.length * arrays[0].length);
  arrays.forEach((array, index) => values.set(array, index * array.length));
  return tf.tensor(values).reshape([arrays.length, ...shape]);
}

const text = { type: 'string' };
const { values: options } = parseArgs({
  options: {
    photos: text,
    lessons: text,
    out: text,
    steps: { ...text, default: '8000' },
    minutes: { ...text, default: 'Infinity' },
    'leave-out': { ...text, default: '' },
  },
});
const checkpointFile = path.join(options.out, 'checkpoint.bin');
const checkpoint = existsSync(checkpointFile)
  ? deserialize(await readFile(checkpointFile))
  : { step: 0, progress: 0, weights: [] };
let { step, progress } = checkpoint;
const random = seedrandom.alea(`leafwall ${step}`);

const lessons = deserialize(await readFile(options.lessons));
const leftOut = options['leave-out'].split(',');
const allPhotos = await loadTrainingPhotos(options.photos);
const isHeldOut = (photo, index) =>
  index % PHOTOS_PER_HELD_OUT === 0 || leftOut.includes(photo.className);
const photos = allPhotos.filter((photo, index) => !isHeldOut(photo, index));
for (const photo of photos) {
  photo.lesson = lessons.get(photo.file);
  photo.mask = photo.setting === 'lab' && photo.organ === 'leaf' ? findLeafMask(photo) : null;
}
const backgrounds = photos.filter(
  ({ setting, label }) => setting === 'field' && ['healthy', 'not_plant'].includes(label),
);
const classes = [...new Set(photos.map(({ className }) => className)), UNFAMILIAR_CLASS].sort();

const network = createNetwork(classes.length, random);
checkpoint.weights.forEach((values, index) =>
  network.variables[index].assign(tf.tensor(values, network.variables[index].shape)),
);
const takeStep = createOptimiser(network);
const draws = drawByWeight(random, photos, weightOf);

function learnFromBatch() {
  const sizePx = viewSizePx(progress);
  const examples = Array.from({ length: BATCH_SIZE }, () =>
    makeExample(random, draws.next().value, backgrounds, sizePx),
  );
  const images = stack(
    examples.map(({ pixels }) => pixels),
    [sizePx, sizePx, 3],
  );
  const taught = stack(
    examples.map(({ lesson }) => lesson),
    [-1, LESSON_WIDTH],
  );
  const answers = tf.oneHot(
    examples.map(({ className }) => classes.indexOf(className)),
    classes.length,
  );
  const { value: loss, grads } = tf.variableGrads(
    () => {
      const { scores, guesses } = runNetwork(network, images, random);
      const imitation = cosineDistance(guesses, taught).add(
        cosineDistance(guesses.mean(1), taught.mean(1)),
      );
      return tf.losses
        .softmaxCrossEntropy(answers, scores, undefined, LABEL_SMOOTHING)
        .add(imitation.mul(TEACHER_WEIGHT));
    },
    network.variables.filter(({ trainable }) => trainable),
  );
  takeStep(grads, PEAK_LEARNING_RATE * Math.min(1, step / WARM_UP_STEPS) * (1 - progress));
  return loss.arraySync();
}

async function save() {
  let model;
  tf.tidy(() => {
    model = toLayersModel(network);
  });
  await model.save(`file://${options.out}`);
  model.dispose();
  const heldOut = allPhotos.filter(isHeldOut).map(({ file }) => file);
  await writeFile(path.join(options.out, 'run.json'), JSON.stringify({ classes, heldOut }));
  await writeFile(
    checkpointFile,
    serialize({
      step,
      progress,
      weights: network.variables.map((variable) => variable.dataSync()),
    }),
  );
}

while (progress < 1) {
  const startedMs = Date.now();
  step++;
  const loss = tf.tidy(learnFromBatch);
  const stepMs = Math.min(LONGEST_STEP_MS, Date.now() - startedMs);
  // On a slow machine --minutes shortens the schedule, so the learning rate still ends at zero.
  progress += Math.max(1 / Number(options.steps), stepMs / (Number(options.minutes) * 60_000));
  if (step % 20 === 0)
    console.log(`step ${step}, ${(100 * progress).toFixed(2)}%, loss ${loss.toFixed(3)}`);
  if (step % STEPS_PER_CHECKPOINT === 0 || progress >= 1) await save();
}
