import { array, boolean, object } from 'yup';
import { LANGUAGE_CODES, UNIT_SYSTEMS } from '../enums.js';
import { choiceOf, day, id, INVALID, optional, REQUIRED } from './fields.js';
import { MAP_LAYERS } from './map.js';

export const CONTENTS_BY_FORMAT = {
  pdf: [...MAP_LAYERS, 'scans', 'risk', 'observations', 'doses', 'operations'],
  csv: ['scans', 'observations', 'operations', 'sprays', 'trapCounts'],
  tiff: MAP_LAYERS,
  shp: [...MAP_LAYERS, 'scans'],
  isoxml: ['prescription'],
  // The spray register as a PDF.
  register: ['sprays'],
};
/** What the Export screen offers. The register has a screen of its own. */
export const EXPORT_FORMATS = ['pdf', 'csv', 'tiff', 'shp', 'isoxml'];
/** Those of them that can hold the whole workspace. A map is always one plot's. */
export const WORKSPACE_FORMATS = ['csv', 'shp'];

export const exportRequestSchema = object({
  format: choiceOf(Object.keys(CONTENTS_BY_FORMAT)),
  plotId: id().when(['format', 'contents'], {
    is: (format, contents) =>
      [...WORKSPACE_FORMATS, 'register'].includes(format) &&
      ![contents].flat().some((content) => MAP_LAYERS.includes(content)),
    then: optional,
  }),
  contents: array()
    .required()
    .min(1, REQUIRED)
    .test('ofFormat', INVALID, (contents, { parent }) =>
      contents?.every((content) => CONTENTS_BY_FORMAT[parent.format]?.includes(content)),
    ),
  from: optional(day()),
  to: optional(day()).test({
    name: 'afterFrom',
    message: { key: 'exports.endsBeforeStart' },
    skipAbsent: true,
    test: (to, { parent }) => !parent.from || parent.from <= to,
  }),
  decimalComma: boolean().default(false),
  language: choiceOf(LANGUAGE_CODES).default('en'),
  units: choiceOf(UNIT_SYSTEMS).default('metric'),
});
