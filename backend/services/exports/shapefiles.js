import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gdal, gdalFolder } from '../gdal.js';
import { mapLayer, scanLayer } from './shapeLayers.js';

const PARTS = ['shp', 'shx', 'dbf', 'prj', 'cpg'];

function toGeoJson({ rows, fields }) {
  const propertiesOf = (row) =>
    Object.fromEntries(Object.entries(fields).map(([name, { read }]) => [name, read(row)]));
  const features = rows.map((row) => ({
    type: 'Feature',
    geometry: row.geometry,
    properties: propertiesOf(row),
  }));
  return JSON.stringify({ type: 'FeatureCollection', name: 'layer', features });
}

// Left to guess, GDAL would make text of a column of blanks, and whole numbers of round rates.
function typedSelect(fields) {
  const casts = Object.entries(fields).map(([name, { type }]) => `CAST(${name} AS ${type})`);
  return `SELECT ${casts.join(', ')} FROM layer`;
}

/** One layer's files, as [extension, bytes]. */
async function writeShapefile(layer) {
  const id = randomUUID();
  const fileOf = (extension) => path.join(gdalFolder, `${id}.${extension}`);
  try {
    await writeFile(fileOf('geojson'), toGeoJson(layer));
    const { datasets } = await gdal.open(fileOf('geojson'), ['DATE_AS_STRING=YES']);
    const options = ['-f', 'ESRI Shapefile', '-lco', 'ENCODING=UTF-8'];
    await gdal.ogr2ogr(datasets[0], [...options, '-sql', typedSelect(layer.fields)], id);
    await gdal.close(datasets[0]);
    return await Promise.all(PARTS.map(async (part) => [part, await readFile(fileOf(part))]));
  } finally {
    await Promise.all(['geojson', ...PARTS].map((part) => rm(fileOf(part), { force: true })));
  }
}

export async function writeFiles({ maps, lists, plot, stem }) {
  const layers = maps.map((map) => mapLayer(map, plot));
  if (lists.scans?.length > 0) layers.push(scanLayer(lists.scans));

  const files = {};
  for (const layer of layers) {
    for (const [extension, bytes] of await writeShapefile(layer)) {
      files[`${stem}_${layer.name}.${extension}`] = bytes;
    }
  }
  return files;
}
