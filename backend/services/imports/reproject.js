import { Refusal } from '@leafwall/core/records/Refusal.js';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gdal, gdalFolder } from '../gdal.js';

/**
 * Corners in `crs`, as WGS 84. An ESRI .prj names its datum without giving the shift, and GDAL
 * knows it. proj4 applies none, which puts a field 75 m out in Gauss-Boaga and 170 m out in ED50.
 */
export async function reproject(corners, crs) {
  const id = randomUUID();
  const [source, result] = [`${id}-source`, id].map((name) =>
    path.join(gdalFolder, `${name}.geojson`),
  );
  // Through files, since gdal3.js's gdaltransform returns garbage for a system that it cannot read.
  await writeFile(
    source,
    JSON.stringify({ type: 'MultiPoint', coordinates: corners.map(([x, y]) => [x, y]) }),
  );
  const { datasets } = await gdal.open(source);
  try {
    await gdal.ogr2ogr(datasets[0], ['-f', 'GeoJSON', '-s_srs', crs, '-t_srs', 'EPSG:4326'], id);
    return JSON.parse(await readFile(result)).features[0].geometry.coordinates;
  } catch {
    throw new Refusal('imports.unknownProjection');
  } finally {
    await gdal.close(datasets[0]);
    await Promise.all([source, result].map((file) => rm(file, { force: true })));
  }
}
