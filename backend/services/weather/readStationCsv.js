import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { parse } from 'csv-parse/sync';
import { converterOf, isPlausible, READING_RANGES } from './readings.js';
import { stationHours } from './stationHours.js';
import { createTimeReader } from './stationTimes.js';

const READINGS = ['tempC', 'rhPct', 'rainMm', 'windMs', 'leafWetMin'];
const COLUMNS = ['time', ...READINGS];
const OPTIONAL_COLUMNS = ['windMs', 'leafWetMin'];
const BLANK = /^(|-+|n\/?a|#n\/a|nan|null|none)$/i;
// No reading reaches 1,000, so a comma can only be a decimal mark.
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const FIXED_ZONE = /(UTC|GMT)([+-]\d\d?(:\d\d)?)?/;
/** A longer series has a mistyped year in it. */
const MOST_YEARS = 50;

const letters = (heading) => heading.toLowerCase().replace(/[^a-z\d]/g, '');

function columnsOf(headings, notes) {
  const names = headings.map((heading) =>
    COLUMNS.find((name) => letters(name) === letters(heading)),
  );
  for (const name of COLUMNS) {
    const count = names.filter((other) => other === name).length;
    if (count > 1) throw new Error(`The header has ${count} columns named ${name}.`);
    if (count === 0 && !OPTIONAL_COLUMNS.includes(name)) {
      throw new Error(`The header has no ${name} column. It should read ${COLUMNS}.`);
    }
  }
  if (!names.includes('leafWetMin')) notes.push('With no leafWetMin column, wetness is estimated.');
  return names;
}

function rowsOf(text, notes) {
  const lines = text.split(/\r\n?|\n/);
  const headerAt = lines.findIndex((line) => /tempc|rhpct/.test(letters(line)));
  if (headerAt === -1) throw new Error(`The file has no header. It should read ${COLUMNS}.`);
  // Title lines are blanked and not cut, so that messages give true line numbers.
  return parse(lines.fill('', 0, headerAt).join('\n'), {
    delimiter: lines[headerAt].match(/[;\t|]/)?.[0] ?? ',',
    columns: (headings) => columnsOf(headings, notes),
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count_less: true,
    on_record: (record, { lines: line }) => ({ line, ...record }),
  });
}

/** Between the header and the readings a logger writes units, and maybe a row such as "Avg, Sum". */
const isUnderHeader = (row) =>
  !/^\d/.test(row.time) && !READINGS.some((name) => DECIMAL.test(row[name]));

function converterIn(units, name) {
  if (BLANK.test(units[name] ?? '')) return (value) => value;
  const convert = converterOf(name, units[name]);
  if (convert) return convert;
  throw new Error(`Line ${units.line}: ${name} is in an unknown unit, "${units[name]}".`);
}

function readingOf(row, name, convert, notes) {
  const text = (row[name] ?? '').trim().replace('−', '-');
  if (BLANK.test(text)) return null;
  if (!DECIMAL.test(text)) {
    throw new Error(`Line ${row.line}: ${name} is "${text}". Give a number, or leave it blank.`);
  }
  const value = convert(Number(text.replace(',', '.')));
  if (isPlausible(name, value)) return value;
  const range = READING_RANGES[name].join(' to ');
  notes.push(`Line ${row.line}: ${name} ${text} is outside ${range}, and is taken as missing.`);
  return null;
}

function rowsByInstant(rows, timeZone, notes) {
  const readTime = createTimeReader(
    rows.map(({ time }) => time),
    timeZone,
  );
  const rowAt = new Map();
  for (const row of rows) {
    const { line, time = '' } = row;
    const instants = readTime(time.trim());
    if (!instants) throw new Error(`Line ${line}: write the time "${time}" like 2024-05-31T14:00.`);
    const instant = instants.find((each) => !rowAt.has(each));
    if (instants.length === 0) {
      notes.push(`Line ${line} is left out: the clocks of ${timeZone} skipped ${time}.`);
    } else if (instant === undefined) {
      throw new Error(`Line ${line}: ${time} is already on line ${rowAt.get(instants[0]).line}.`);
    } else {
      rowAt.set(instant, row);
    }
  }
  return [...rowAt].sort(([a], [b]) => a - b);
}

/** A station's CSV as `hours` in time order, with `notes` on what was left out or assumed. */
export function readStationCsv(text, timeZone) {
  const notes = [];
  const lines = rowsOf(text, notes);
  const firstAt = lines.findIndex((row) => !isUnderHeader(row));
  if (firstAt === -1) throw new Error('The file has no hours under its header.');
  const units = firstAt > 0 ? lines[0] : {};
  const converters = READINGS.map((name) => [name, converterIn(units, name)]);
  const zoneOfTimes = units.time?.match(FIXED_ZONE)?.[0].replace('GMT', 'UTC') ?? timeZone;

  const timed = rowsByInstant(lines.slice(firstAt), zoneOfTimes, notes);
  if (timed.length === 0) throw new Error(notes.at(-1));
  const [[firstMs, first]] = timed;
  const rows = timed.map(([timeMs, row]) => {
    if ((timeMs - firstMs) / HOUR_MS > MOST_YEARS * 366 * 24) {
      throw new Error(
        `Line ${row.line}: ${row.time} is over ${MOST_YEARS} years after ${first.time}.`,
      );
    }
    const readings = converters.map(([name, convert]) => [
      name,
      readingOf(row, name, convert, notes),
    ]);
    return { ...row, timeMs, ...Object.fromEntries(readings) };
  });
  return { hours: stationHours(rows, timeZone, notes), notes };
}
