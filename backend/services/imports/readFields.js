import { areaHa } from '@leafwall/core/geo/area.js';
import { areRings } from '@leafwall/core/geo/boundaryFault.js';
import { guessColumns } from '@leafwall/core/imports/guessColumns.js';
import {
  checkFieldCount,
  checkFileSize,
  IMPORT_LIMITS,
} from '@leafwall/core/imports/importLimits.js';
import { labelFields, textIn } from '@leafwall/core/imports/labelFields.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { group, sum } from 'd3-array';
import { parse } from 'node:path';
import { cellText, columnTable } from './columnTable.js';
import { cutHoles } from './cutHoles.js';
import { readLayers } from './readLayers.js';
import { polygonsIn } from './shapes.js';
import { toBoundaries } from './toBoundaries.js';

function checkCounts(polygons) {
  if (polygons.length === 0) throw new Refusal('imports.noFields');
  checkFieldCount(polygons.length);
  if (!polygons.every(areRings)) throw new Refusal('imports.badCoordinates');
  if (sum(polygons.flat(), (ring) => ring.length) > IMPORT_LIMITS.corners) {
    throw new Refusal('imports.tooManyCorners', { limit: IMPORT_LIMITS.corners });
  }
}

const featuresWithArea = (layers) =>
  layers
    .flatMap(({ path, features }) =>
      features.map(({ properties, geometry }) => ({
        path,
        properties,
        polygons: polygonsIn(geometry),
      })),
    )
    .filter(({ polygons }) => polygons.length > 0);

function toFields(shapes) {
  return [...group(shapes, ({ feature }) => feature)].flatMap(([{ details, source }, parts]) =>
    parts.map(({ fault, boundary, mended }, index) => ({
      details,
      source,
      part: index + 1,
      parts: parts.length,
      fault,
      ...(boundary && { boundary, mended, areaHa: areaHa(boundary) }),
    })),
  );
}

/**
 * The `fields` of a boundary file, in file order, one for each polygon. Each has a `fault`, or else
 * its `boundary` and `areaHa`, and in `details` its text in each of the file's `columns`. They are
 * labelled by the guess in `picks`. `skipped` counts the features that enclose no area, such as
 * pins and paths, and `madeHoles` the shapes that became holes.
 */
export async function readFields(fileName, bytes) {
  checkFileSize(bytes.length);
  const layers = await readLayers(fileName, bytes);
  const features = featuresWithArea(layers);
  checkCounts(features.flatMap(({ polygons }) => polygons));

  const { columns, rows } = columnTable(features);
  const picks = guessColumns(columns, rows);
  const manyFiles = features.some(({ path }) => path !== features[0].path);
  const shapes = features.flatMap(({ path, polygons }, index) => {
    const feature = {
      details: rows[index],
      source: cellText(parse(manyFiles ? path : fileName).name),
      nameless: textIn(rows[index], Object.values(picks).flat()) === '',
    };
    return polygons.flatMap(toBoundaries).map((shape) => ({ ...shape, feature }));
  });

  const fields = labelFields(toFields(cutHoles(shapes)), picks);
  return {
    columns,
    picks,
    fields,
    skipped: sum(layers, ({ count }) => count) - features.length,
    madeHoles: shapes.length - fields.length,
  };
}
