import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import layers from '@tensorflow/tfjs-layers';
import { readView } from './readView.js';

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
    const { input, shape } = await readView(bytes);
    const [scores] = tf.tidy(() => model.predict(tf.tensor(input, [1, ...shape])).arraySync());
    return Object.fromEntries(classes.map((name, index) => [name, scores[index]]));
  };
}
