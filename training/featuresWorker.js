// Gives features.js the networks' features of each view of some of the photos.
import tf from '@tensorflow/tfjs-node';
import { Piscina } from 'piscina';
import { readNetworks } from './modelFiles.js';
import { loadPhotos } from './photos.js';
import { createViewMaker } from './views.js';

const { networksFolder, rows, photoFolder } = Piscina.workerData;
const networks = await readNetworks(networksFolder);
const photos = await loadPhotos(photoFolder, rows);
const viewsOf = createViewMaker(photos, photoFolder);

const featuresOf = ({ input, shape }) =>
  tf.tidy(() => networks.predictOnBatch(tf.tensor(input, [1, ...shape])).dataSync());

export default async function describePhotos({ start, end }) {
  const described = [];
  for (const photo of photos.slice(start, end)) {
    for await (const view of viewsOf(photo)) {
      const { file, className, whole } = view;
      described.push({ file, className, whole, features: featuresOf(view) });
    }
  }
  return described;
}
