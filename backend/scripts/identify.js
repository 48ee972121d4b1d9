import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { CROPS, ORGANS, SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { identify } from '../services/diagnosis/identifier.js';
import { choice } from './choice.js';
import { typedPath } from './walks/folders.js';

const USAGE =
  'Usage: npm run -s identify -- --crop CROP [--species SPECIES] [--organ ORGAN] PHOTO...';
const REFUSALS = {
  'diagnosis.empty': 'The file is empty.',
  'diagnosis.unreadable': 'The file is damaged, or is not a JPEG, PNG or WebP photo.',
  'diagnosis.tooLarge': `The photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
};

function readCommand() {
  const text = { type: 'string' };
  const { values, positionals: files } = parseArgs({
    options: { crop: text, species: text, organ: text },
    allowPositionals: true,
  });
  const crop = choice('crop', values.crop, CROPS);
  // The citrus classes are named for the genus, so it is taken as a species too.
  const speciesOfCrop =
    crop === 'citrus' ? [...SPECIES_BY_CROP.citrus, crop] : SPECIES_BY_CROP[crop];
  const species = values.species && choice('species', values.species, speciesOfCrop);
  const organ = values.organ && choice('organ', values.organ, ORGANS);
  if (files.length === 0) throw new Error('Name at least one photo.');
  return { files, subject: { crop, species, organ } };
}

async function lineFor(file, subject) {
  try {
    const bytes = await readFile(typedPath(file));
    const { plant, candidates } = await identify(bytes, subject);
    return { file, plant, candidates };
  } catch (failure) {
    const error = REFUSALS[failure.reason] ?? failure.message;
    console.error(`${file}: ${error}`);
    process.exitCode = 1;
    return { file, error };
  }
}

try {
  const { files, subject } = readCommand();
  for (const file of files) console.log(JSON.stringify(await lineFor(file, subject)));
} catch (failure) {
  console.error(`${failure.message}\n${USAGE}`);
  process.exitCode = 2;
}
