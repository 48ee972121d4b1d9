import { readFile } from 'node:fs/promises';
import { hasStartDate, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { unknownRisk } from '@leafwall/core/advice/risk.js';
import { hoursBetween, splitIntoDays } from '@leafwall/core/time/hours.js';
import { createFormat } from '@leafwall/core/units/createFormat.js';
import { boundsOfDay } from '@leafwall/core/weather/rainSeries.js';
import { driverText } from '@leafwall/core/wording/driverText.js';
import { decodeBuffer } from 'encoding-sniffer';
import { assessRisk } from '../services/risk/assessRisk.js';
import { MOST_MISSING_SHARE } from '../services/risk/missingHours.js';
import { hourlySeries } from '../services/weather/hourlySeries.js';
import { readStationCsv } from '../services/weather/readStationCsv.js';
import { translatorFor } from '../services/wording.js';
import { readRiskOptions } from './riskOptions.js';

function notesOnModels(plot) {
  const models = modelsOf(plot);
  if (models.length === 0) return [`There is no risk model for ${plot.species}.`];
  const optionFor = ({ id, needs }) =>
    needs === 'bloom' ? '--bloom FROM/TO' : `--first-catch ${id}=DATE`;
  return models
    .filter((model) => !hasStartDate(plot, model))
    .map((model) => `${model.id} is left out: it needs ${optionFor(model)}.`);
}

/** A file may begin or end within a day. What its hours show stands, but they cannot show a 0. */
function withHoursCutOff(risk, cutOff) {
  if (cutOff === 0 || risk.index === null) return risk;
  if (risk.index === 0 && cutOff > 24 * MOST_MISSING_SHARE) return unknownRisk(risk.day);
  return { ...risk, drivers: [...risk.drivers, { code: 'hoursMissing', hours: cutOff }] };
}

function hoursCutOffByDay(series, timeZone) {
  const days = splitIntoDays(series, timeZone);
  return new Map(
    [days[0], days.at(-1)].map(({ day, hours }) => {
      const { startsAt, endsAt } = boundsOfDay(day, timeZone);
      return [day, hoursBetween(startsAt, endsAt) - hours.length];
    }),
  );
}

/** One row for each model and each day that the file has hours for, with its drivers in English. */
async function rowsOf(plot, hours) {
  const t = await translatorFor('en', ['infection']);
  const format = createFormat({ language: 'en', units: 'metric' });
  const series = hourlySeries(hours);
  const daysInFile = new Set(splitIntoDays(hours, plot.timeZone).map(({ day }) => day));
  const cutOffOn = hoursCutOffByDay(series, plot.timeZone);
  return assessRisk(plot, series).flatMap(({ id, days }) =>
    days
      .filter(({ day }) => daysInFile.has(day))
      .map((risk) => withHoursCutOff(risk, cutOffOn.get(risk.day) ?? 0))
      .map((risk) => ({
        model: id,
        ...risk,
        drivers: risk.drivers.map((driver) => driverText(driver, t, format)),
      })),
  );
}

try {
  const { file, plot } = readRiskOptions(process.argv.slice(2));
  const text = decodeBuffer(await readFile(file), { defaultEncoding: 'utf-8' });
  const { hours, notes } = readStationCsv(text, plot.timeZone);
  [...notes, ...notesOnModels(plot)].forEach((note) => console.error(note));
  console.log(JSON.stringify(await rowsOf(plot, hours), null, 2));
} catch (failure) {
  console.error(failure.message);
  process.exitCode = 2;
}
