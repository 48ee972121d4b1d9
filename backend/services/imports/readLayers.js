import { Refusal } from '@leafwall/core/records/Refusal.js';
import { decodeBuffer } from 'encoding-sniffer';
import { readGeoJson } from './readGeoJson.js';
import { readKml } from './readKml.js';
import { isShapefile, readShapefile } from './readShapefile.js';
import { isZip, unpack } from './unpack.js';

function readText(bytes) {
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
  if (text === '') throw new Refusal('imports.emptyFile');
  if (/^[{[]/.test(text)) return readGeoJson(text);
  if (/<(kml:)?kml[\s>]/.test(text)) return readKml(text);
  throw new Refusal('imports.unknownFormat');
}

async function readArchive(bytes) {
  const files = unpack(bytes);
  const layers = [];
  for (const file of files) {
    const { path } = file;
    if (/\.shp$/i.test(path)) layers.push({ path, ...(await readShapefile(file, files)) });
    if (/\.(kml|geojson|json)$/i.test(path)) layers.push({ path, ...readText(file.bytes) });
  }
  if (layers.length === 0) throw new Refusal('imports.nothingInArchive');
  return layers;
}

/**
 * A file's layers, each { path, crs, features }, where a null `crs` means none is stated.
 * The content decides the format: files that reach a phone by mail or chat often lose their ending.
 */
export async function readLayers(fileName, bytes) {
  if (isZip(bytes)) return readArchive(bytes);
  if (isShapefile(bytes) || /\.(dbf|prj|cpg)$/i.test(fileName)) {
    throw new Refusal('imports.looseShapefile');
  }
  return [{ path: fileName, ...readText(bytes) }];
}
