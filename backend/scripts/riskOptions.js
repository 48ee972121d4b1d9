import { parseArgs } from 'node:util';
import { modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { CROPS, SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { isDay, isTimeZone } from '@leafwall/core/time/days.js';
import { choice } from './choice.js';
import { typedPath } from './walks/folders.js';

const USAGE = `Usage: npm run -s risk -- HOURS.csv --crop CROP [--species SPECIES] --time-zone ZONE
         [--first-catch PEST=DATE]... [--bloom FROM/TO]`;

const modelsNeeding = (planting, what) =>
  modelsOf(planting)
    .filter(({ needs }) => needs === what)
    .map(({ id }) => id);

function firstCatchesOf(typedCatches, planting) {
  const pests = modelsNeeding(planting, 'firstCatch');
  const firstCatches = {};
  for (const typed of typedCatches) {
    const [name, day] = typed.split('=').map((part) => part.trim());
    const pest = pests.find((id) => id.toLowerCase() === name.toLowerCase());
    if (pests.length === 0) throw new Error('--first-catch is for fruit and citrus crops.');
    if (!isDay(day)) throw new Error(`Write --first-catch like ${pests[0]}=2024-05-01.`);
    if (!pest) throw new Error(`--first-catch must name one of: ${pests.join(', ')}.`);
    if (firstCatches[pest]) throw new Error(`--first-catch names ${pest} twice.`);
    firstCatches[pest] = day;
  }
  return firstCatches;
}

function bloomOf(typed, planting) {
  if (typed === undefined) return {};
  if (modelsNeeding(planting, 'bloom').length === 0) {
    throw new Error('--bloom is for fire blight, on apple and pear.');
  }
  const days = typed.split('/').map((part) => part.trim());
  if (days.length !== 2 || !days.every(isDay)) {
    throw new Error('Write --bloom like 2024-04-10/2024-04-28.');
  }
  const [bloomFrom, bloomTo] = days;
  if (bloomTo < bloomFrom) throw new Error('--bloom ends before it starts.');
  return { bloomFrom, bloomTo };
}

/** The command line's `file`, and a `plot` that has every one of its models switched on. */
export function readRiskOptions(args) {
  const text = { type: 'string' };
  const { values, positionals } = parseArgs({
    args,
    options: {
      crop: text,
      species: text,
      'time-zone': text,
      'first-catch': { ...text, multiple: true, default: [] },
      bloom: text,
    },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(`Name one CSV file.\n${USAGE}`);
  const crop = choice('crop', values.crop, CROPS);
  const species = values.species && choice('species', values.species, SPECIES_BY_CROP[crop]);
  const timeZone = values['time-zone'];
  if (!timeZone || !isTimeZone(timeZone)) {
    throw new Error('--time-zone must name a time zone, such as Europe/Zurich.');
  }
  const planting = { crop, species };
  const plot = {
    ...planting,
    timeZone,
    modelSwitches: Object.fromEntries(modelsOf(planting).map(({ id }) => [id, true])),
    firstCatches: firstCatchesOf(values['first-catch'], planting),
    ...bloomOf(values.bloom, planting),
  };
  return { file: typedPath(positionals[0]), plot };
}
