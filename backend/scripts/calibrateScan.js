// Refits the calibration of each crop that has scenes of known size in a folder.
import { readFile, writeFile } from 'node:fs/promises';
import { CALIBRATION_FILE, fitCalibration, UNCALIBRATED } from '../services/canopy/calibration.js';
import { measureWalk } from '../services/canopy/measureWalk.js';
import { photosIn, scenesIn, typedPath } from './walks/folders.js';

if (process.argv.length !== 3) {
  console.error('Usage: node backend/scripts/calibrateScan.js FOLDER_OF_SCENES');
  process.exit(2);
}

const rows = [];
for (const { name, folder, crop, plantSpacingM, truth } of await scenesIn(
  typedPath(process.argv[2]),
)) {
  console.log(`Measuring ${name}`);
  const photos = await photosIn(folder);
  const { cloud, ...measured } = await measureWalk({
    photos,
    plantSpacingM,
    calibration: UNCALIBRATED,
  });
  rows.push({ crop, measured, truth });
}

const calibration = JSON.parse(await readFile(CALIBRATION_FILE, 'utf8'));
for (const crop of new Set(rows.map((row) => row.crop))) {
  calibration.crops[crop] = fitCalibration(rows.filter((row) => row.crop === crop));
}
const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
await writeFile(CALIBRATION_FILE, `${JSON.stringify(calibration, rounded, 2)}\n`);
console.table(calibration.crops);
