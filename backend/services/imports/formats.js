import { decodeBuffer } from 'encoding-sniffer';
import { readKml } from './readKml.js';
import { readTaskData } from './readTaskData.js';
import { isShapefile, shapefileParts } from './shapefileParts.js';

const OPENING_BYTES = 16384;

const decode = (bytes) => decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
/** The declaration goes, since the encoding that it names no longer holds. */
const xmlText = (bytes) => decode(bytes).replace(/^<\?xml.*?\?>\s*/s, '');

// GDAL tells the kinds of JSON apart by how they begin.
function jsonText(bytes) {
  const text = decode(bytes);
  if (text.startsWith('[')) return `{"type":"FeatureCollection","features":${text}}`;
  const isEsri = /"rings"\s*:\s*\[\s*\[/.test(text);
  return isEsri ? `{"geometryType":"esriGeometryPolygon",${text.slice(1)}` : text;
}

function byGdal({ partsOf, ...format }) {
  async function read(file, files) {
    // GDAL takes a second to start, which the other formats need not wait for.
    const { readByGdal } = await import('./readByGdal.js');
    return readByGdal(partsOf(file, files), format);
  }
  return { ...format, read };
}

const opensWith = (pattern) => (bytes) => pattern.test(decode(bytes.subarray(0, OPENING_BYTES)));
const xml = (pattern) => ({ matches: opensWith(pattern), itemMarks: ['<'] });

/** `itemMarks` are the characters to count for a text's bulk. `read` gives layers of { features, count }. */
const FORMATS = [
  byGdal({
    name: 'Shapefile',
    matches: isShapefile,
    drivers: ['ESRI Shapefile'],
    partsOf: shapefileParts,
  }),
  byGdal({
    name: 'GeoPackage',
    matches: opensWith(/^SQLite format 3.*GP(KG|1\d)/s),
    drivers: ['GPKG'],
    partsOf: ({ bytes }) => ({ gpkg: bytes }),
  }),
  byGdal({
    name: 'JSON',
    matches: opensWith(
      /^[{[].*"(Feature(Collection)?|features|geometryType|coordinates|geometries)"/s,
    ),
    itemMarks: [',', '{', '['],
    drivers: ['GeoJSON', 'GeoJSONSeq', 'ESRIJSON', 'TopoJSON', 'JSONFG'],
    partsOf: ({ bytes }) => ({ json: jsonText(bytes) }),
  }),
  { ...xml(/<(\w+:)?kml[\s>]/), read: ({ bytes }) => [readKml(decode(bytes))] },
  { ...xml(/<(ISO11783_TaskData|XFC)[\s>]/), read: ({ bytes }) => [readTaskData(decode(bytes))] },
  byGdal({
    name: 'GPX',
    ...xml(/<gpx[\s>]/),
    drivers: ['GPX'],
    ignoredLayers: ['route_points', 'track_points'],
    partsOf: ({ bytes }) => ({ gpx: xmlText(bytes) }),
  }),
  byGdal({
    name: 'GML',
    ...xml(/opengis\.net\/gml.*<(\w+:)?(featureMembers?|member)[\s>]/s),
    drivers: ['GML'],
    partsOf: ({ bytes }) => ({ gml: xmlText(bytes) }),
  }),
];

/** The content decides: files that reach a phone by mail or chat often lose their ending. */
export const formatOf = (bytes) => FORMATS.find(({ matches }) => matches(bytes));

export const isBlank = opensWith(/^$/);
