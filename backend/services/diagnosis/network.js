import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import layers from '@tensorflow/tfjs-layers';
import { readPixels } from './readPixels.js';

const VIEW_PX = 240;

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
    const { pixels, shape } = await readPixels(bytes, VIEW_PX);
    const scores = tf.tidy(() => {
      const view = tf.sub(tf.div(tf.tensor(new Float32Array(pixels), [1, ...shape]), 127.5), 1);
      return model.predict(view).arraySync()[0];
    });
    return Object.fromEntries(classes.map((name, index) => [name, scores[index]]));
  };
}
