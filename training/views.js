// The views of the training photos that the classifier learns from, as the networks' features.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import tf from '@tensorflow/tfjs-node';
import { rollup, sort } from 'd3-array';
import seedrandom from 'seedrandom';
import { readView } from '../backend/services/diagnosis/readView.js';
import { makeDistantExample, makeExample } from './examples.js';
import { loadPhoto } from './photos.js';
import { UNSEEN_SOURCES, VARIED_SOURCES } from './sources.js';
import { surroundingsAmong } from './surroundings.js';

const ALTERED_PX = 224;
const ALTERED_VIEWS_PER_CLASS = 200;
const MOST_ALTERED_VIEWS = 12;
const BATCH_SIZE = 8;

/** Yields each photo `whole`, as the app reads it, then altered as in training, and healthy foliage from afar. */
async function* viewsOf(rows, photoFolder) {
  const photos = await Promise.all(rows.map((row) => loadPhoto(photoFolder, row)));
  // A photo that is left out later must not show in the background of another.
  const surroundingsOf = surroundingsAmong(
    photos.filter(({ source }) => !UNSEEN_SOURCES.includes(source)),
  );
  const classSizes = rollup(
    rows,
    ({ length }) => length,
    ({ className }) => className,
  );
  for (const photo of photos) {
    const { file, className, source } = photo;
    const whole = await readView(await readFile(path.join(photoFolder, file)));
    yield { file, className, whole: true, ...whole };

    const altered = { file, whole: false, shape: [ALTERED_PX, ALTERED_PX, 3] };
    const random = seedrandom.alea(file);
    const share = Math.ceil(ALTERED_VIEWS_PER_CLASS / classSizes.get(className));
    const wanted = VARIED_SOURCES.includes(source) ? MOST_ALTERED_VIEWS : share;
    for (let made = 0; made < Math.min(wanted, MOST_ALTERED_VIEWS); made++) {
      const example = await makeExample(random, photo, surroundingsOf(photo), ALTERED_PX);
      yield { ...altered, ...example };
    }
    if (photo.label === 'healthy' && photo.setting === 'field') {
      const randomAfar = seedrandom.alea(`afar ${file}`);
      yield {
        ...altered,
        ...makeDistantExample(randomAfar, photo, surroundingsOf(photo), ALTERED_PX),
      };
    }
  }
}

function describeBatch(networks, batch) {
  const described = tf.tidy(() => {
    const images = tf.stack(batch.map(({ input, shape }) => tf.tensor(input, shape)));
    return networks.predictOnBatch(images).arraySync();
  });
  return batch.map(({ file, className, whole }, index) => ({
    file,
    className,
    whole,
    features: Float32Array.from(described[index]),
  }));
}

/** `{ file, className, whole, features }` for every view. Views of one shape are run together, for speed. */
export async function describeViews(networks, rows, photoFolder) {
  const described = [];
  const waitingByShape = {};
  for await (const view of viewsOf(rows, photoFolder)) {
    const waiting = (waitingByShape[view.shape] ??= []);
    waiting.push(view);
    if (waiting.length < BATCH_SIZE) continue;
    described.push(...describeBatch(networks, waiting));
    delete waitingByShape[view.shape];
  }
  const rest = Object.values(waitingByShape).flatMap((batch) => describeBatch(networks, batch));
  return sort(
    [...described, ...rest],
    ({ file }) => file,
    ({ whole }) => whole,
  );
}
