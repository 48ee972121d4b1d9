import { areaHa } from '@leafwall/core/geo/area.js';
import { areRings, boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { checkFieldCount, checkFileSize, IMPORT_LIMITS } from '@leafwall/core/geo/importLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { labelFields } from './labelFields.js';
import { readLayers } from './readLayers.js';
import { polygonsIn, toBoundary } from './shapes.js';
import { toLngLat } from './toLngLat.js';

function checkCounts(parts) {
  if (parts.length === 0) throw new Refusal('imports.noFields');
  checkFieldCount(parts.length);
  if (!parts.every(areRings)) throw new Refusal('imports.badCoordinates');
  if (parts.flat().reduce((count, ring) => count + ring.length, 0) > IMPORT_LIMITS.corners) {
    throw new Refusal('imports.tooManyCorners', { limit: IMPORT_LIMITS.corners });
  }
}

function toField({ name, details, rings }) {
  const boundary = toBoundary(rings);
  const fault = boundaryFault(boundary);
  return { name, details, fault, ...(fault ? {} : { boundary, areaHa: areaHa(boundary) }) };
}

/**
 * The fields of a GeoJSON, KML, KMZ or zipped Shapefile, in file order, one for each polygon.
 * Each has a `fault`, or else its `boundary` and `areaHa`. `skipped` counts the
 * features that enclose no area, such as pins and paths.
 */
export async function readFields(fileName, bytes) {
  checkFileSize(bytes.length);
  const layers = await readLayers(fileName, bytes);
  const features = layers.flatMap(({ path, crs, features: inLayer }) =>
    inLayer.map((feature) => ({
      path,
      crs,
      properties: feature?.properties ?? {},
      parts: polygonsIn(feature?.geometry),
    })),
  );
  const areas = features.filter(({ parts }) => parts.length > 0);
  checkCounts(areas.flatMap(({ parts }) => parts));

  const placed = await toLngLat(labelFields(areas, fileName));
  return { fields: placed.map(toField), skipped: features.length - areas.length };
}
