// Writes an exported model's calibration.json, from the photos of `train/` that its training held out.
// Usage: node backend/scripts/calibrateDiseaseModel.js PHOTO_FOLDER MODEL_FOLDER
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { coverageOf } from '@leafwall/core/diagnosis/coverage.js';
import { least, max, mean, quantile, range } from 'd3-array';
import { loadNetwork } from '../services/diagnosis/network.js';
import { rankCandidates, resemblanceTo } from '../services/diagnosis/rankCandidates.js';
import { labelledPhotos } from './photos/labelledPhotos.js';

// Quantiles of the held-out photos. Higher ones catch more unknown diseases, but doubt more right
// answers. "Healthy" is held to the higher standard, since a missed disease is the worst mistake.
const DISEASED_QUANTILES = { unfamiliar: 0.03, familiar: 0.06 };
const HEALTHY_QUANTILES = { unfamiliar: 0.1, familiar: 0.18 };
const SURELY_NOT_PLANT_QUANTILE = 0.25;
const TEMPERATURES = range(30, 150, 5).map((hundredths) => hundredths / 100);

const [photoFolder, modelFolder] = process.argv.slice(2);
const { classes, heldOut } = JSON.parse(await readFile(path.join(modelFolder, 'run.json')));
const score = await loadNetwork(modelFolder, classes);
const photos = [];
for (const photo of await labelledPhotos(photoFolder)) {
  if (heldOut.includes(photo.file) && classes.includes(photo.disease)) {
    photos.push({ ...photo, scores: await score(await photo.read()) });
  }
}

const plants = photos.filter(({ group }) => group !== 'none');
const nonPlants = photos.filter(({ group }) => group === 'none');

const closest = plants.map(({ subject, scores }) =>
  max(coverageOf(subject).diseases, (disease) => resemblanceTo(disease, scores)),
);
const limitsAt = ({ unfamiliar, familiar }) => ({
  unfamiliar: quantile(closest, unfamiliar),
  familiar: quantile(closest, familiar),
});
const resemblance = {
  diseased: limitsAt(DISEASED_QUANTILES),
  healthy: limitsAt(HEALTHY_QUANTILES),
  surelyNotPlant: quantile(nonPlants, SURELY_NOT_PLANT_QUANTILE, ({ disease, scores }) =>
    resemblanceTo(disease, scores),
  ),
};

const brierScoreAt = (temperature) =>
  mean(plants, ({ disease, subject, scores }) => {
    const [first] = rankCandidates(scores, subject, { temperature, resemblance }).candidates;
    return first && (first.probability - Number(first.disease === disease)) ** 2;
  });
const calibration = { temperature: least(TEMPERATURES, brierScoreAt), resemblance };

await writeFile(
  path.join(modelFolder, 'calibration.json'),
  `${JSON.stringify({ ...calibration, classes }, null, 2)}\n`,
);
console.log(`From ${photos.length} held-out photos:`, calibration);
