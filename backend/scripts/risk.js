import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { CROPS, SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { isTimeZone } from '@leafwall/core/time/days.js';
import { splitIntoDays } from '@leafwall/core/time/hours.js';
import { createFormat } from '@leafwall/core/units/createFormat.js';
import { driverText } from '@leafwall/core/wording/driverText.js';
import { decodeBuffer } from 'encoding-sniffer';
import { assessRisk } from '../services/risk/assessRisk.js';
import { hourlySeries } from '../services/weather/hourlySeries.js';
import { readStationCsv } from '../services/weather/readStationCsv.js';
import { translatorFor } from '../services/wording.js';
import { choice } from './choice.js';
import { typedPath } from './walks/folders.js';

const USAGE =
  'Usage: npm run -s risk -- HOURS.csv --crop CROP [--species SPECIES] --time-zone ZONE';

function readCommand() {
  const text = { type: 'string' };
  const { values, positionals } = parseArgs({
    options: { crop: text, species: text, 'time-zone': text },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(`Name one CSV file.\n${USAGE}`);
  const crop = choice('crop', values.crop, CROPS);
  const species = values.species && choice('species', values.species, SPECIES_BY_CROP[crop]);
  const timeZone = values['time-zone'];
  if (!timeZone || !isTimeZone(timeZone)) {
    throw new Error('--time-zone must name a time zone, such as Europe/Zurich.');
  }
  return { file: typedPath(positionals[0]), plot: { crop, species, timeZone } };
}

/** One row for each model and each day that the file has hours for, with its drivers in English. */
async function rowsOf(models, hours, timeZone) {
  const t = await translatorFor('en', ['infection']);
  const format = createFormat({ language: 'en', units: 'metric' });
  const daysInFile = new Set(splitIntoDays(hours, timeZone).map(({ day }) => day));
  return models.flatMap(({ id, days }) =>
    days
      .filter(({ day }) => daysInFile.has(day))
      .map(({ day, index, drivers }) => ({
        model: id,
        day,
        index,
        drivers: drivers.map((driver) => driverText(driver, t, format)),
      })),
  );
}

try {
  const { file, plot } = readCommand();
  const text = decodeBuffer(await readFile(file), { defaultEncoding: 'utf-8' });
  const { hours, notes } = readStationCsv(text, plot.timeZone);
  const models = assessRisk(plot, hourlySeries(hours));
  if (models.length === 0) notes.push(`There is no risk model for ${plot.species}.`);
  notes.forEach((note) => console.error(note));
  console.log(JSON.stringify(await rowsOf(models, hours, plot.timeZone), null, 2));
} catch (failure) {
  console.error(failure.message);
  process.exitCode = 2;
}
