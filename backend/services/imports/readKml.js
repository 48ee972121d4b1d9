import { Refusal } from '@leafwall/core/records/Refusal.js';
import { allNamed, childrenNamed, parseHtml, parseXml, textOf } from './xml.js';

// GDAL's WebAssembly build lacks libkml, and its other KML reader drops every column but the name.

function toCorner(position) {
  const numbers = position.split(',').map((part) => (part === '' ? NaN : Number(part)));
  if (![2, 3].includes(numbers.length) || !numbers.every(Number.isFinite)) {
    throw new Refusal('imports.badCoordinates');
  }
  return numbers.slice(0, 2);
}

/** Positions are "11.3,43.4,0 11.4,43.4,0", or come with a comma after each, or a space after each comma. */
function cornersIn(element) {
  const words = textOf(childrenNamed(element, 'coordinates')).split(/\s+/).filter(Boolean);
  const positions = words.every((word) => /.,./.test(word))
    ? words.map((word) => word.replace(/,$/, ''))
    : words.join(' ').replace(/ ?, ?/g, ',').split(' ');
  return positions.map(toCorner);
}

const ringsIn = (polygon, side) =>
  childrenNamed(polygon, side)
    .flatMap((boundary) => childrenNamed(boundary, 'LinearRing'))
    .map(cornersIn);

const COLLECTIONS = [
  'MultiGeometry',
  'MultiPolygon',
  'MultiLineString',
  'GeometryCollection',
  'MultiTrack',
];

function geometryOf(parent) {
  const polygons = childrenNamed(parent, 'Polygon').map((polygon) => [
    ...ringsIn(polygon, 'outerBoundaryIs'),
    ...ringsIn(polygon, 'innerBoundaryIs'),
  ]);
  const lines = childrenNamed(parent, 'LineString', 'LinearRing').map(cornersIn);
  const tracks = childrenNamed(parent, 'Track').map((track) =>
    childrenNamed(track, 'coord').map((step) => toCorner(textOf(step).trim().replace(/\s+/g, ','))),
  );
  return {
    type: 'GeometryCollection',
    geometries: [
      { type: 'MultiPolygon', coordinates: polygons },
      { type: 'MultiLineString', coordinates: [...lines, ...tracks] },
      ...childrenNamed(parent, ...COLLECTIONS).map(geometryOf),
    ],
  };
}

/** ArcGIS and several registers write their columns as an HTML table in the description. */
function describedColumns(description) {
  if (!description.includes('<')) return [['description', description]];
  const page = parseHtml(description);
  const rows = allNamed(page, 'tr')
    .map((row) => childrenNamed(row, 'th', 'td').map(textOf))
    .filter((cells) => cells.length === 2);
  return rows.length > 0 ? rows : [['description', page.children.map(textOf).join(' ')]];
}

function propertiesOf(placemark) {
  const data = allNamed(placemark, 'Data').map((column) => [
    column,
    childrenNamed(column, 'value'),
  ]);
  const simpleData = allNamed(placemark, 'SimpleData').map((column) => [column, column]);
  const columns = [
    ['name', textOf(childrenNamed(placemark, 'name'))],
    ...describedColumns(textOf(childrenNamed(placemark, 'description'))),
    ...[...data, ...simpleData].map(([{ attribs }, value]) => [attribs.name, textOf(value)]),
  ];
  return Object.fromEntries(columns.filter(([name, text]) => name && text));
}

export function readKml(text) {
  const placemarks = allNamed(parseXml(text, 'KML'), 'Placemark');
  const features = placemarks
    .filter((placemark) => allNamed(placemark, 'LinearRing', 'LineString', 'Track').length > 0)
    .map((placemark) => ({ properties: propertiesOf(placemark), geometry: geometryOf(placemark) }));
  return { features, count: placemarks.length };
}
