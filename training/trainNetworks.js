// Each network learns in a worker of its own, while this thread makes the next batches for all.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createBatchMaker } from './batches.js';
import { readCheckpoint, writeCheckpoint } from './checkpoint.js';
import { UNFAMILIAR_CLASS } from './lesions.js';
import { createNetwork } from './network.js';
import { loadPhotos } from './photos.js';
import { STEP_COUNT } from './schedule.js';
import { setValues } from './variables.js';

/** One for each network. */
const SEEDS = ['a', 'b', 'c'];
const STEPS_PER_CHECKPOINT = 20;

/** The batches up to the next checkpoint. None once training is done. */
async function makeBatchesAfter(stepsDone, makeBatch) {
  const lastStep = Math.min(stepsDone + STEPS_PER_CHECKPOINT, STEP_COUNT);
  const batches = [];
  for (let step = stepsDone + 1; step <= lastStep; step++) batches.push(await makeBatch(step));
  return batches;
}

async function teach(worker, batches) {
  worker.postMessage(batches);
  const [result] = await once(worker, 'message');
  return result;
}

/** Trains the networks from random weights on the photos of `rows`. It resumes from its `checkpointFile`. */
export async function trainNetworks({ rows, photoFolder, checkpointFile }) {
  const settings = { steps: STEP_COUNT, photos: rows.length };
  const resumed = (await readCheckpoint(checkpointFile)) ?? { settings, step: 0, results: [] };
  assert.deepEqual(resumed.settings, settings, `${checkpointFile} is of a different run.`);
  let { step, results } = resumed;

  const classes = [...new Set(rows.map(({ className }) => className)), UNFAMILIAR_CLASS].sort();
  const workers = SEEDS.map((seed, index) => {
    const workerData = { classes, seed, saved: results[index] };
    return new Worker(new URL('./networkWorker.js', import.meta.url), { workerData });
  });
  const photos = await loadPhotos(photoFolder, rows);
  const makeBatch = createBatchMaker(photos);

  let batches = await makeBatchesAfter(step, makeBatch);
  while (batches.length > 0) {
    const learning = Promise.all(workers.map((worker) => teach(worker, batches)));
    step += batches.length;
    batches = await makeBatchesAfter(step, makeBatch);
    results = await learning;
    await writeCheckpoint(checkpointFile, { settings, step, results });
    const losses = results.map(({ loss }) => loss.toFixed(3));
    console.log(`Step ${step} of ${STEP_COUNT}, losses ${losses.join(', ')}`);
  }
  await Promise.all(workers.map((worker) => worker.terminate()));

  return results.map(({ weights }) => {
    const network = createNetwork(classes.length, Math.random);
    setValues(network.variables, weights);
    return network;
  });
}
