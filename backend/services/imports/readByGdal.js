import { isOnEarth } from '@leafwall/core/geo/bounds.js';
import { distanceM } from '@leafwall/core/geo/localPlane.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { deserialize } from 'flatgeobuf/geojson';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gdal, gdalFolder, takeGdalError } from '../gdal.js';
import { checkFeatureCount } from './bulk.js';
import { firstCorner } from './shapes.js';

// GDAL writes FlatGeobuf five times as fast as GeoJSON, and rounds nothing.
const OUTPUT = [
  ['-f', 'FlatGeobuf', '-lco', 'SPATIAL_INDEX=NO'],
  ['-nlt', 'GEOMETRY', '-nlt', 'CONVERT_TO_LINEAR', '-dim', 'XY'],
  // A register's 18-digit id does not fit in a JavaScript number.
  ['-mapFieldType', 'Integer64=String'],
  // A box round everything, which leaves out the features that have no geometry.
  ['-spat', '-1e15', '-1e15', '1e15', '1e15'],
].flat();

const WGS_84 = 'EPSG:4326';
/** Within a metre of WGS 84. GDAL knows the shift of some old European datums only to this one. */
const ETRS_89 = 'EPSG:4258';
const NO_DATUM = '+proj=longlat +ellps=WGS84';
/** The equatorial radius of every datum of the satellite age. */
const MODERN_RADIUS_M = 6378137;
const LEAST_SHIFT_M = 0.01;

function isOnOldDatum(projjson) {
  // A definition of this type spells out its own shift.
  if (projjson.type === 'BoundCRS') return false;
  return !JSON.stringify(projjson).includes(MODERN_RADIUS_M);
}

// Where GDAL knows no shift it applies none and says nothing, which can put a field 400 m out.
async function withDatumShift(featuresIn, system) {
  const unshifted = firstCorner(await featuresIn(NO_DATUM));
  if (!unshifted) return [];
  for (const target of [WGS_84, ETRS_89]) {
    const features = await featuresIn(target);
    if (distanceM(unshifted, firstCorner(features)) > LEAST_SHIFT_M) return features;
  }
  throw new Refusal('imports.unknownDatum', { system });
}

async function readLayer({ name, featureCount, geometryFields }, convert) {
  const [{ type, coordinateSystem } = {}] = geometryFields;
  if (featureCount === 0 || !type) return { features: [], count: 0 };
  if (type.includes('Point')) return { features: [], count: featureCount };
  checkFeatureCount(featureCount, type);

  const system = coordinateSystem?.projjson;
  const featuresIn = (target) => convert(system ? ['-t_srs', target, name] : [name]);
  const features = await (system && isOnOldDatum(system)
    ? withDatumShift(featuresIn, system.name)
    : featuresIn(WGS_84));
  const corners = features.map((feature) => firstCorner([feature])).filter(Boolean);
  if (corners.length > 0 && !corners.some(isOnEarth)) throw new Refusal('imports.noProjection');
  return { features, count: featureCount };
}

function refusalFor(error, format) {
  return /proj|coordinate (transf|oper)|crs|srs/i.test(error)
    ? new Refusal('imports.unknownProjection')
    : new Refusal('imports.brokenFile', { format: format.name });
}

async function checked(format, call) {
  takeGdalError();
  const result = await call().catch(() => null);
  const error = takeGdalError();
  if (error || !result) throw refusalFor(error, format);
  return result;
}

async function featuresOfFile(file) {
  const features = [];
  for await (const feature of deserialize(new Uint8Array(await readFile(file)))) {
    features.push(feature);
  }
  return features;
}

/**
 * The layers of a source, each { features, count }: GeoJSON in WGS 84, and how many the layer had,
 * pins included. `parts` holds the source's files by ending, the main one first.
 */
export async function readByGdal(parts, format) {
  const id = randomUUID();
  const sourceOf = (ending) => path.join(gdalFolder, `${id}.${ending}`);
  let dataset;

  async function convert(options) {
    const { real } = await checked(format, () =>
      gdal.ogr2ogr(dataset, [...OUTPUT, ...options], `${id}-${randomUUID()}`),
    );
    return checked(format, () => featuresOfFile(real));
  }

  try {
    const endings = Object.keys(parts);
    await Promise.all(endings.map((ending) => writeFile(sourceOf(ending), parts[ending])));
    const { layers } = await checked(format, async () => {
      [dataset] = (await gdal.open(sourceOf(endings[0]))).datasets;
      return format.drivers.includes(dataset.info.driverShortName) && dataset.info;
    });
    const read = [];
    for (const layer of layers.filter(({ name }) => !format.ignoredLayers?.includes(name))) {
      read.push(await readLayer(layer, convert));
    }
    return read;
  } finally {
    if (dataset) await gdal.close(dataset);
    const written = (await readdir(gdalFolder)).filter((name) => name.startsWith(id));
    await Promise.all(written.map((name) => rm(path.join(gdalFolder, name))));
  }
}
