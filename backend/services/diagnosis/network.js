import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import layers from '@tensorflow/tfjs-layers';
import { readPixels } from './readPixels.js';

const LARGE_VIEW_PX = 256;
const SMALL_VIEW_PX = 192;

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
    const { pixels, shape } = await readPixels(bytes, LARGE_VIEW_PX);
    const scores = tf.tidy(() => {
      const large = tf.sub(tf.div(tf.tensor(new Float32Array(pixels), [1, ...shape]), 127.5), 1);
      // Smaller, and mirrored across its diagonal, the photo gives a second opinion.
      const small = tf.image.resizeBilinear(large, [SMALL_VIEW_PX, SMALL_VIEW_PX], false, true);
      const views = [large, tf.transpose(small, [0, 2, 1, 3])];
      return tf.mean(tf.concat(views.map((view) => model.predict(view))), 0).arraySync();
    });
    return Object.fromEntries(classes.map((name, index) => [name, scores[index]]));
  };
}
