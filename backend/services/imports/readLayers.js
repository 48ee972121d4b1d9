import { Refusal } from '@leafwall/core/records/Refusal.js';
import { checkBulk } from './bulk.js';
import { formatOf, isBlank } from './formats.js';
import { isShapefile } from './shapefileParts.js';
import { isZip, unpack } from './unpack.js';

const SHAPEFILE_PART = /\.(dbf|prj|cpg)$/i;

function looseFile(path, bytes) {
  if (isBlank(bytes)) throw new Refusal('imports.emptyFile');
  if (isShapefile(bytes) || SHAPEFILE_PART.test(path)) throw new Refusal('imports.looseShapefile');
  return { path, bytes };
}

/** The layers of a file or of a zip's files, each { path, features, count }, in WGS 84. */
export async function readLayers(fileName, bytes) {
  const files = isZip(bytes) ? unpack(bytes) : [looseFile(fileName, bytes)];
  const sources = files
    .filter(({ path }) => !SHAPEFILE_PART.test(path))
    .map((file) => ({ ...file, format: formatOf(file.bytes) }))
    .filter(({ format }) => format);
  if (sources.length === 0) {
    throw new Refusal(isZip(bytes) ? 'imports.nothingInArchive' : 'imports.unknownFormat');
  }
  checkBulk(sources);

  const layers = [];
  for (const source of sources) {
    const read = await source.format.read(source, files);
    layers.push(...read.map((layer) => ({ path: source.path, ...layer })));
  }
  return layers;
}
