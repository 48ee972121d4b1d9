import { CROPS, PLOT_FORMS } from '@leafwall/core/records/enums.js';
import {
  FOCAL_35_MM,
  MARKER_SIDE_MM,
  PLANT_SPACING_M,
  ROW_SPACING_M,
} from '@leafwall/core/records/limits.js';
import { parseArgs } from 'node:util';
import { choice } from '../choice.js';
import { typedPath } from './folders.js';

const USAGE =
  'Usage: npm run -s scan -- FOLDER (--crop CROP --row-spacing METRES [--form hedge|trees]' +
  ' [--plant-spacing METRES] [--marker-side MM] [--ply FILE] | --cameras-only) [--focal-35 MM]';

const TEXT = { type: 'string' };
const OPTIONS = {
  crop: TEXT,
  'row-spacing': TEXT,
  form: { ...TEXT, default: 'hedge' },
  'plant-spacing': TEXT,
  'marker-side': { ...TEXT, default: String(MARKER_SIDE_MM.printed) },
  'focal-35': TEXT,
  ply: TEXT,
  'cameras-only': { type: 'boolean' },
};

/** No value here reaches a thousand, so a comma can only be a decimal one. */
function numberOption(values, name, { min, max }, unit) {
  const number = Number(values[name]?.replace(',', '.'));
  if (!(number >= min && number <= max)) {
    throw new Error(`--${name} must be a number of ${unit} from ${min} to ${max}.`);
  }
  return number;
}

/** What the arguments of `npm run scan` ask for. Throws an Error that says how to correct them. */
export function readScanCommand(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  const folder = typedPath(positionals[0]);
  const focal35mm =
    'focal-35' in values ? numberOption(values, 'focal-35', FOCAL_35_MM, 'millimetres') : null;
  if (values['cameras-only']) return { folder, focal35mm, camerasOnly: true };

  return {
    folder,
    focal35mm,
    crop: choice('crop', values.crop, CROPS),
    rowSpacingM: numberOption(values, 'row-spacing', ROW_SPACING_M, 'metres'),
    form: choice('form', values.form, PLOT_FORMS),
    plantSpacingM:
      'plant-spacing' in values
        ? numberOption(values, 'plant-spacing', PLANT_SPACING_M, 'metres')
        : null,
    markerSideMm: numberOption(values, 'marker-side', MARKER_SIDE_MM, 'millimetres'),
    plyFile: values.ply && typedPath(values.ply),
  };
}
