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

/** Has GDAL write some features with ogr2ogr's `options`. Gives a reader of the result's files by ending. */
async function writtenByGdal(features, options) {
  const id = randomUUID();
  const fileFor = (ending) => path.join(gdalFolder, `${id}.${ending}`);
  writeFileSync(fileFor('geojson'), geoJsonText(features, { name: 'plots' }));
  const { datasets } = await gdal.open(fileFor('geojson'));
  await gdal.ogr2ogr(datasets[0], options, id);
  await gdal.close(datasets[0]);
  return (ending) => readFileSync(fileFor(ending));
}

/** The { shp, dbf, prj, cpg } that GDAL writes for some features in a coordinate system. */
export async function shapefileOf(features, crs = 'EPSG:4326', encoding = 'UTF-8') {
  const options = ['-f', 'ESRI Shapefile', '-t_srs', crs, '-lco', `ENCODING=${encoding}`];
  const read = await writtenByGdal(features, options);
  return Object.fromEntries(['shp', 'dbf', 'prj', 'cpg'].map((ending) => [ending, read(ending)]));
}

export const geoPackageOf = async (features, crs) =>
  (await writtenByGdal(features, ['-f', 'GPKG', '-t_srs', crs]))('gpkg');

export const gmlOf = async (features, crs) =>
  (await writtenByGdal(features, ['-f', 'GML', '-t_srs', crs]))('gml');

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

export const esriJsonText = (features) =>
  JSON.stringify({
    geometryType: 'esriGeometryPolygon',
    spatialReference: { wkid: 4326 },
    fields: [{ name: 'name', type: 'esriFieldTypeString' }],
    features: features.map(({ properties, geometry }) => ({
      attributes: properties,
      geometry: { rings: geometry.coordinates },
    })),
  });

function track({ properties, geometry }) {
  const segments = geometry.coordinates.map(
    (line) =>
      `<trkseg>${line.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('')}</trkseg>`,
  );
  return `<trk><name>${properties.name}</name>${segments.join('')}</trk>`;
}

/** Each ring or line of a feature is one segment of its track. */
export const gpxText = (features) => `<?xml version="1.0"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${features.map(track).join('\n')}
</gpx>`;

function partfield({ properties, geometry }, index) {
  const rings = geometry.coordinates.map((ring, place) => {
    const points = ring.map(([lng, lat]) => `<PNT A="2" C="${lat}" D="${lng}"/>`);
    return `<LSG A="${place === 0 ? 1 : 2}">${points.join('')}</LSG>`;
  });
  return `<PFD A="PFD${index}" C='${properties.name}' D="0"><PLN A="1">${rings.join('')}</PLN></PFD>`;
}

export const taskDataText = (features, root = 'ISO11783_TaskData') => `<?xml version="1.0"?>
<${root}>
${features.map(partfield).join('\n')}
</${root}>`;
