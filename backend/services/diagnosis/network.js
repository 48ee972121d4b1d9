import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import layers from '@tensorflow/tfjs-layers';
import { readPixels } from './readPixels.js';

const INPUT_SIDE_PX = 224;

/** Loads a trained network. The function returned gives a photo's class `scores` and its `features`, of length 1. */
export async function loadNetwork(folder) {
  await tf.setBackend('wasm');
  const { modelTopology, weightsManifest } = JSON.parse(
    await readFile(path.join(folder, 'model.json')),
  );
  const weightData = new Uint8Array(await readFile(path.join(folder, 'weights.bin'))).buffer;
  const model = await layers.loadLayersModel(
    tf.io.fromMemory({ modelTopology, weightSpecs: weightsManifest[0].weights, weightData }),
  );

  return async function look(bytes) {
    const pixels = await readPixels(bytes, INPUT_SIDE_PX);
    return tf.tidy(() => {
      const levels = tf.tensor(new Float32Array(pixels), [INPUT_SIDE_PX, INPUT_SIDE_PX, 3]);
      const photo = tf.sub(tf.div(levels, 127.5), 1);
      const views = tf.stack([photo, tf.transpose(photo, [1, 0, 2])]);
      const [scores, features] = model.predict(views).map((output) => tf.mean(output, 0));
      return {
        scores: scores.arraySync(),
        features: tf.div(features, tf.norm(features)).arraySync(),
      };
    });
  };
}
