import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gdal, gdalFolder } from '../gdal.js';

const inFolder = (name) => path.join(gdalFolder, name);

/**
 * The GeoJSON features that ogr2ogr makes of a source, with its `options`. `parts` holds the
 * source's files by ending, the main one first.
 */
export async function featuresByGdal(parts, options = []) {
  const id = randomUUID();
  const endings = Object.keys(parts);
  const sourceOf = (ending) => inFolder(`${id}-source.${ending}`);
  try {
    await Promise.all(endings.map((ending) => writeFile(sourceOf(ending), parts[ending])));
    const { datasets } = await gdal.open(sourceOf(endings[0]));
    await gdal
      .ogr2ogr(datasets[0], ['-f', 'GeoJSON', ...options], id)
      .finally(() => gdal.close(datasets[0]));
    return JSON.parse(await readFile(inFolder(`${id}.geojson`))).features;
  } finally {
    const written = (await readdir(gdalFolder)).filter((name) => name.startsWith(id));
    await Promise.all(written.map((name) => rm(inFolder(name))));
  }
}
