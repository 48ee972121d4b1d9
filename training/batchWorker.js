// Answers each view size that trainNetwork.js posts with a batch, while the network learns from the last.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import seedrandom from 'seedrandom';
import { drawByWeight } from './chance.js';
import { makeExample } from './examples.js';
import { loadPhoto } from './photos.js';
import { surroundingsAmong } from './surroundings.js';

const BATCH_SIZE = 64;

/** Photos are drawn more often the more they resemble a grower's own. */
function weightOf({ source, setting, species }) {
  if (source === 'plantdoc') return 10;
  if (species === 'none') return 0.6;
  return setting === 'field' ? 1.4 : 1;
}

const { rows, photoFolder, seed } = workerData;
const random = seedrandom.alea(seed);
const photos = await Promise.all(rows.map((row) => loadPhoto(photoFolder, row)));
const draws = drawByWeight(random, photos, weightOf);
const surroundingsOf = surroundingsAmong(photos);

for await (const [sizePx] of on(parentPort, 'message')) {
  const examples = [];
  while (examples.length < BATCH_SIZE) {
    const photo = draws.next().value;
    examples.push(await makeExample(random, photo, surroundingsOf(photo), sizePx));
  }
  const inputs = examples.map(({ input }) => input);
  const views = new Float32Array(BATCH_SIZE * inputs[0].length);
  inputs.forEach((input, index) => views.set(input, index * input.length));
  const classNames = examples.map(({ className }) => className);
  parentPort.postMessage({ views, sizePx, classNames }, [views.buffer]);
}
