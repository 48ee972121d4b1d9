import { gdal, gdalFolder } from '@leafwall/backend/services/gdal.js';
import { zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { geoJsonText } from '../fieldShapes.mjs';

export function zipOf(files) {
  const entries = Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export const zipShapefile = (parts) =>
  zipOf(
    Object.fromEntries(Object.entries(parts).map(([ending, bytes]) => [`farm.${ending}`, bytes])),
  );

/** The { shp, dbf, prj, cpg } that GDAL writes for some features in a coordinate system. */
export async function shapefileOf(features, crs = 'EPSG:4326', encoding = 'UTF-8') {
  const id = randomUUID();
  const fileFor = (ending) => path.join(gdalFolder, `${id}.${ending}`);
  writeFileSync(fileFor('geojson'), geoJsonText(features));
  const { datasets } = await gdal.open(fileFor('geojson'));
  await gdal.ogr2ogr(
    datasets[0],
    ['-f', 'ESRI Shapefile', '-t_srs', crs, '-lco', `ENCODING=${encoding}`],
    id,
  );
  await gdal.close(datasets[0]);
  return Object.fromEntries(
    ['shp', 'dbf', 'prj', 'cpg'].map((ending) => [ending, readFileSync(fileFor(ending))]),
  );
}

/** A .shp ends with the points of its last ring, each two doubles. */
export function withLastRingReversed(shp, pointCount) {
  const POINT_BYTES = 16;
  const lastFirst = Array.from({ length: pointCount }, (_, index) => {
    const end = shp.length - index * POINT_BYTES;
    return shp.subarray(end - POINT_BYTES, end);
  });
  return Buffer.concat([shp.subarray(0, -pointCount * POINT_BYTES), ...lastFirst]);
}

function placemark({ properties, geometry }) {
  const rings = geometry.coordinates.map((ring, index) => {
    const side = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    const positions = ring.map((corner) => `${corner},0`).join('\n');
    return `<${side}><LinearRing><coordinates>${positions}</coordinates></LinearRing></${side}>`;
  });
  return `<Placemark><name>${properties.name}</name><Polygon>${rings.join('')}</Polygon></Placemark>`;
}

export const kmlText = (
  features,
  encoding = 'UTF-8',
) => `<?xml version="1.0" encoding="${encoding}"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
${features.map(placemark).join('\n')}
</Document></kml>`;
