// Builds the model that the backend loads, and prints its figures on left-out photos.
// Started again with the same --out, it resumes.
// Usage: node training/buildModel.js --photos FOLDER --out FOLDER
//          [--networks MODEL_FOLDER] [--steps N]
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { groups, index } from 'd3-array';
import { figuresOf, fitTemperature, mixAsOnAFarm } from './calibration.js';
import { computeOnce } from './checkpoint.js';
import { createFitter } from './classifier.js';
import { joinNetworks, readNetworks, writeModel } from './modelFiles.js';
import { assertFewPhotoClassesListed, listTrainingPhotos } from './photos.js';
import { UNSEEN_SOURCES } from './sources.js';
import { trainNetwork } from './trainNetwork.js';
import { describeViews } from './views.js';

const SEEDS = ['a', 'b'];

const text = { type: 'string' };
const { values: options } = parseArgs({
  options: {
    photos: text,
    out: text,
    networks: text,
    steps: { ...text, default: '30000' },
  },
});
assert(options.photos && options.out, 'Give --photos and --out.');
const steps = Number(options.steps);
assert(Number.isInteger(steps), '--steps takes a whole number, in digits alone.');
const photoFolder = options.photos;
const workFile = (name) => path.join(options.out, 'work', name);

async function trainNetworks(photos) {
  const rows = photos.filter(({ source }) => !UNSEEN_SOURCES.includes(source));
  const networks = [];
  for (const seed of SEEDS) {
    const checkpointFile = workFile(`network-${seed}.bin`);
    networks.push(await trainNetwork({ rows, photoFolder, checkpointFile, seed, steps }));
  }
  return joinNetworks(networks);
}

const photos = await listTrainingPhotos(photoFolder);
assertFewPhotoClassesListed(photos);
const networks = await (options.networks ? readNetworks(options.networks) : trainNetworks(photos));

const described = await computeOnce(workFile('views.bin'), () =>
  describeViews(networks, photos, photoFolder),
);
const photoByFile = index(photos, ({ file }) => file);
const views = described.map((view) => ({ ...view, photo: photoByFile.get(view.file) }));
const classes = [...new Set(views.map(({ className }) => className))].sort();
const fitWithout = createFitter(views, classes);

// Olive has no class left without its sources, so its photos are left out one at a time instead.
const isOlive = ({ species }) => species === 'olive';
const unseen = UNSEEN_SOURCES.flatMap(
  (source) => fitWithout((photo) => photo.source === source).leftOut,
).filter((photo) => !isOlive(photo));
const mix = mixAsOnAFarm(unseen);
const temperature = fitTemperature(mix);

await writeModel(
  options.out,
  networks,
  fitWithout(() => false),
);
await writeFile(
  path.join(options.out, 'calibration.json'),
  `${JSON.stringify({ temperature, classes }, null, 2)}\n`,
);

const printFigures = (sets) =>
  console.table(sets.map(([set, ofSet]) => ({ set, ...figuresOf(ofSet, temperature) })));
const kindOf = ({ taught }) => (taught ? 'taught' : 'untaught');
printFigures([
  ['as on a farm', mix],
  ...groups(unseen, kindOf),
  ...groups(unseen, (photo) => `${photo.source}, ${kindOf(photo)}`),
]);
const olives = photos
  .filter(isOlive)
  .flatMap((olive) => fitWithout((photo) => photo === olive).leftOut);
printFigures([['olive, one left out', olives]]);
