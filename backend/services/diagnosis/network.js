import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import layers from '@tensorflow/tfjs-layers';
import { readPixels } from './readPixels.js';

const INPUT_SIDE_PX = 224;
/** Most symptoms are colours. Without them the scores count for less, and the answer is uncertain. */
const GREYSCALE_WEIGHT = 0.4;

/** Loads a trained network. The function returned gives a photo's score for each of `classes`. */
export async function loadNetwork(folder, classes) {
  await tf.setBackend('wasm');
  const { modelTopology, weightsManifest } = JSON.parse(
    await readFile(path.join(folder, 'model.json')),
  );
  const weightData = new Uint8Array(await readFile(path.join(folder, 'weights.bin'))).buffer;
  const model = await layers.loadLayersModel(
    tf.io.fromMemory({ modelTopology, weightSpecs: weightsManifest[0].weights, weightData }),
  );

  return async function score(bytes) {
    const { pixels, greyscale } = await readPixels(bytes, INPUT_SIDE_PX);
    const scores = tf.tidy(() => {
      const levels = tf.tensor(new Float32Array(pixels), [INPUT_SIDE_PX, INPUT_SIDE_PX, 3]);
      const photo = tf.sub(tf.div(levels, 127.5), 1);
      // Mirrored across its diagonal, the photo gives a second opinion.
      const mirrored = tf.reverse(tf.transpose(photo, [1, 0, 2]), [0, 1]);
      return tf.mean(model.predict(tf.stack([photo, mirrored])), 0).arraySync();
    });
    const weight = greyscale ? GREYSCALE_WEIGHT : 1;
    return Object.fromEntries(classes.map((name, index) => [name, weight * scores[index]]));
  };
}
