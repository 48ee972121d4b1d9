import startGdal from 'gdal3.js/node.js';
import { mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const packageFolder = path.dirname(createRequire(import.meta.url).resolve('gdal3.js'));

/** Where GDAL writes its files. */
export const gdalFolder = await mkdtemp(path.join(tmpdir(), 'leafwall-gdal-'));

// A process has one GDAL, which finds its WebAssembly only by a relative path.
export const gdal = await startGdal({
  path: path.relative(process.cwd(), packageFolder),
  dest: gdalFolder,
  env: {
    // A Shapefile's holes are told by where they lie, since many programs wind rings either way.
    OGR_ORGANIZE_POLYGONS: 'DEFAULT',
    SHAPE_RESTORE_SHX: 'YES',
  },
});
