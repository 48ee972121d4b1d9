import { BYTES_PER_MB, IMPORT_LIMITS } from '@leafwall/core/imports/importLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { unzipSync } from 'fflate';

const MAP_FILE = /\.(shp|dbf|prj|cpg|kml|geojson|json|gpkg|gml|gpx|xml)$/i;
/** The Finder zips a hidden twin of each file, with the same ending and none of its content. */
const FINDER_TWIN = /(^|\/)\._/;

export const isZip = (bytes) => bytes.toString('latin1', 0, 2) === 'PK';

/** The map files in a zip, each { path, bytes }. A file's size is checked before it is inflated. */
export function unpack(zip) {
  let unpackedBytes = 0;

  function isWanted({ name, size, originalSize }) {
    if (!MAP_FILE.test(name) || FINDER_TWIN.test(name)) return false;
    unpackedBytes += Math.max(size, originalSize);
    if (unpackedBytes > IMPORT_LIMITS.unpackedMb * BYTES_PER_MB) {
      throw new Refusal('imports.unpacksTooLarge', { limit: IMPORT_LIMITS.unpackedMb });
    }
    return true;
  }

  try {
    return Object.entries(unzipSync(zip, { filter: isWanted })).map(([path, bytes]) => ({
      path,
      bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('imports.brokenArchive');
  }
}
