// Builds the model that the backend loads, and prints its figures on left-out photos.
// Started again with the same --out, it resumes.
// Usage: node training/buildModel.js --photos FOLDER --out FOLDER [--networks MODEL_FOLDER]
import './tensorflowSettings.js';
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { groups, index } from 'd3-array';
import { assertRightWhenSure, figuresOf, fitTemperature, mixAsOnAFarm } from './calibration.js';
import { computeOnce } from './checkpoint.js';
import { createFitter } from './classifier.js';
import { describeViews } from './features.js';
import { joinNetworks, readNetworks, withClassifier, writeModel } from './modelFiles.js';
import { assertFewPhotoClassesListed, listTrainingPhotos } from './photos.js';
import { UNSEEN_SOURCES } from './sources.js';
import { trainNetworks } from './trainNetworks.js';

const text = { type: 'string' };
const { values: options } = parseArgs({
  options: { photos: text, out: text, networks: text },
});
assert(options.photos && options.out, 'Give --photos and --out.');
const photoFolder = options.photos;
const workFile = (name) => path.join(options.out, 'work', name);

/** Returns the folder that it saved them in. */
async function trainAndSaveNetworks(photos) {
  const rows = photos.filter(({ source }) => !UNSEEN_SOURCES.includes(source));
  const checkpointFile = workFile('training.bin');
  const networks = await trainNetworks({ rows, photoFolder, checkpointFile });
  const folder = workFile('networks');
  await writeModel(folder, joinNetworks(networks));
  return folder;
}

const photos = await listTrainingPhotos(photoFolder);
assertFewPhotoClassesListed(photos);
const networksFolder = options.networks ?? (await trainAndSaveNetworks(photos));

const described = await computeOnce(workFile('views.bin'), () =>
  describeViews({ networksFolder, rows: photos, photoFolder }),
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

const printFigures = (sets) =>
  console.table(sets.map(([set, ofSet]) => ({ set, ...figuresOf(ofSet, temperature) })));
const kindOf = ({ taught }) => (taught ? 'taught' : 'untaught');
printFigures([
  ['as on a farm', mix],
  ...groups(unseen, kindOf),
  ...groups(unseen, (photo) => `${photo.source}, ${kindOf(photo)}`),
]);

assertRightWhenSure(mix, temperature);
const classifier = fitWithout(() => false);
await writeModel(options.out, withClassifier(await readNetworks(networksFolder), classifier));
await writeFile(
  path.join(options.out, 'calibration.json'),
  `${JSON.stringify({ temperature, classes }, null, 2)}\n`,
);

const olives = photos
  .filter(isOlive)
  .flatMap((olive) => fitWithout((photo) => photo === olive).leftOut);
printFigures([['olive, one left out', olives]]);
