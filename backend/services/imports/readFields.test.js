import { distanceM } from '@leafwall/core/geo/localPlane.js';
import { ringOf } from '@leafwall/core/geo/edges.js';
import { DOMParser } from '@xmldom/xmldom';
import {
  kmlText,
  shapefileOf,
  withLastRingReversed,
  zipOf,
  zipShapefile,
} from '../../../tests/support/server/boundaryFiles.mjs';
import {
  feature,
  field,
  fieldAt,
  geoJsonText,
  metres,
  square,
} from '../../../tests/support/fieldShapes.mjs';
import { readFields } from './readFields.js';

const NAME = 'Côte "A", nord';
const withPond = feature(field(square(100), square(20, [40, 40])), { name: NAME });
const geoJson = geoJsonText([withPond]);
const kml = kmlText([withPond]);
const shapefile = await shapefileOf([withPond], 'EPSG:25832');
const { shp, dbf, prj, cpg } = shapefile;

const read = (content, fileName = 'farm.any') => readFields(fileName, Buffer.from(content));
const readOne = async (content) => (await read(content)).fields[0];

const inMetres = (crsName) =>
  geoJsonText(
    [feature({ type: 'Polygon', coordinates: [ringOf(square(100, [500000, 5000000]))] })],
    {
      crs: crsName && { type: 'name', properties: { name: crsName } },
    },
  );

describe('the same field, with its name and its pond, is read from', () => {
  test.each([
    ['GeoJSON', geoJson],
    [
      'GeoJSON with a byte-order mark and Windows line ends',
      `\uFEFF${geoJson.replaceAll('\n', '\r\n')}`,
    ],
    ['GeoJSON in UTF-16', Buffer.from(`\uFEFF${geoJson}`, 'utf16le')],
    ['a lone GeoJSON feature', JSON.stringify(withPond)],
    ['KML', kml],
    ['KML with a byte-order mark and Windows line ends', `\uFEFF${kml.replaceAll('\n', '\r\n')}`],
    ['KML that declares Latin-1', Buffer.from(kmlText([withPond], 'ISO-8859-1'), 'latin1')],
    ['KML with spaces after its commas', kml.replace(/,(?=\d)/g, ', ')],
    ['a KMZ whose first KML is empty', zipOf({ 'doc.kml': kmlText([]), 'layers/farm.kml': kml })],
    ['a zipped Shapefile in UTM', zipShapefile(shapefile)],
    [
      'a Shapefile with upper-case endings',
      zipOf({ 'A.SHP': shp, 'A.DBF': dbf, 'a.prj': prj, 'A.CPG': cpg }),
    ],
    [
      'a zip made by the Finder',
      zipOf({ 'farm/farm.kml': kml, '__MACOSX/farm/._farm.kml': 'Mac OS X' }),
    ],
  ])('%s', async (_, content) => {
    expect((await read(content)).fields).toMatchObject([
      { name: NAME, fault: null, areaHa: expect.closeTo(0.96, 4) },
    ]);
  });
});

test('a Shapefile with no .cpg keeps the accents of its names', async () => {
  const { cpg, ...parts } = await shapefileOf([withPond], 'EPSG:4326', 'ISO-8859-1');
  expect((await readOne(zipShapefile(parts))).name).toBe(NAME);
});

test("ArcGIS's name for a code page is understood", async () => {
  const parts = await shapefileOf([withPond], 'EPSG:4326', 'ISO-8859-1');
  expect((await readOne(zipShapefile({ ...parts, cpg: 'ANSI 1252' }))).name).toBe(NAME);
});

describe('placing', () => {
  test.each([
    ['Gauss-Boaga', 'EPSG:3003', [11.33, 43.47]],
    ['ED50 UTM', 'EPSG:23030', [-3.79, 37.77]],
    ['Web Mercator', 'EPSG:3857', [-120.1, 36.9]],
    ['southern UTM', 'EPSG:32719', [-71.36, -34.64]],
  ])('a Shapefile in %s lands within a metre', async (_, crs, origin) => {
    const parts = await shapefileOf([feature(fieldAt(origin, square(100)))], crs);
    const { boundary } = await readOne(zipShapefile(parts));
    expect(distanceM(origin, boundary.coordinates[0][0])).toBeLessThan(1);
  });

  test('GeoJSON in metres is converted by its crs member', async () => {
    const { boundary } = await readOne(inMetres('urn:ogc:def:crs:EPSG::25832'));
    // 500 km east is the central meridian, 9° E.
    expect(distanceM([9, 45.153477], boundary.coordinates[0][0])).toBeLessThan(1);
  });

  test('an unknown system does not spoil the next file', async () => {
    await read(inMetres('EPSG:999999')).catch(() => null);
    expect((await readOne(inMetres('EPSG:25832'))).fault).toBeNull();
  });
});

describe('shapes', () => {
  const readShapes = (...geometries) =>
    read(geoJsonText(geometries.map((geometry) => feature(geometry))));
  const areasOf = ({ fields }) => fields.map(({ areaHa }) => Number(areaHa.toFixed(2)));
  const [ring] = field(square(100)).coordinates;

  test('each part of a multi-part field is a field', async () => {
    const coordinates = [[ring], field(square(50, [200, 0])).coordinates];
    expect(areasOf(await readShapes({ type: 'MultiPolygon', coordinates }))).toEqual([1, 0.25]);
  });

  test("a Shapefile's part is kept though it is wound like a hole", async () => {
    const coordinates = [[ring], field(square(50, [200, 0])).coordinates];
    const parts = await shapefileOf([feature({ type: 'MultiPolygon', coordinates })]);
    const rewound = zipShapefile({ ...parts, shp: withLastRingReversed(parts.shp, ring.length) });
    expect(areasOf(await read(rewound))).toEqual([1, 0.25]);
  });

  test('a line that ends where it began is a field', async () => {
    expect(areasOf(await readShapes({ type: 'LineString', coordinates: ring }))).toEqual([1]);
  });

  test('an open ring is closed', async () => {
    expect(
      areasOf(await readShapes({ type: 'Polygon', coordinates: [ring.slice(0, -1)] })),
    ).toEqual([1]);
  });

  test('a loop of the outer ring becomes a hole', async () => {
    const looped = field(metres('0,0 50,0 40,20 60,20 50,0 100,0 100,100 0,100'));
    expect(areasOf(await readShapes(looped))).toEqual([0.98]);
  });

  test('pins and empty features are counted as skipped', async () => {
    const { skipped } = await readShapes(
      { type: 'Point', coordinates: ring[0] },
      null,
      field(square(100)),
    );
    expect(skipped).toBe(2);
  });

  test('a field that crosses itself is flagged and the others are kept', async () => {
    const { fields } = await readShapes(field(metres('0,0 90,90 90,0 0,90')), field(square(100)));
    expect(fields.map(({ fault }) => fault)).toEqual(['crossesItself', null]);
  });
});

describe('refuses', () => {
  const MB = 1024 * 1024;
  const twoPlacemarks = kmlText([withPond, withPond]);
  const longRing = { type: 'Polygon', coordinates: [Array(300001).fill([1, 1])] };

  test.each([
    ['an empty file', 'emptyFile', () => ''],
    ['a spreadsheet', 'unknownFormat', () => 'name;area\nTop;1,2'],
    ['a .shp on its own', 'looseShapefile', () => shp],
    ['a zip of photos', 'nothingInArchive', () => zipOf({ 'vine.jpg': 'photo' })],
    ['a zip cut short', 'brokenArchive', () => zipShapefile(shapefile).subarray(0, 300)],
    ['GeoJSON cut short', 'brokenFile', () => geoJson.slice(0, -20)],
    ['KML cut short inside a field', 'brokenFile', () => twoPlacemarks.slice(0, -150)],
    [
      'KML cut short between fields',
      'brokenFile',
      () => twoPlacemarks.slice(0, twoPlacemarks.lastIndexOf('<Placemark')),
    ],
    ['a .shp cut short', 'brokenFile', () => zipShapefile({ shp: shp.subarray(0, -16), prj })],
    ['KML with decimal commas', 'badCoordinates', () => kml.replace(/(?<=\d\d)\.(?=\d{3})/g, ',')],
    ['a corner that is null', 'badCoordinates', () => '{"type":"Polygon","coordinates":[[null]]}'],
    ['a file of pins', 'noFields', () => '{"type":"Point","coordinates":[11,43]}'],
    ['a projected Shapefile with no .prj', 'noProjection', () => zipShapefile({ shp, dbf })],
    ['GeoJSON in metres with no crs', 'noProjection', () => inMetres()],
    ['an EPSG code that does not exist', 'unknownProjection', () => inMetres('EPSG:999999')],
    [
      'a .prj that is not a coordinate system',
      'unknownProjection',
      () => zipShapefile({ shp, prj: 'UTM 32' }),
    ],
    ['a file over 20 MB', 'fileTooLarge', () => Buffer.alloc(20 * MB + 1)],
    [
      'a zip over 100 MB unpacked',
      'unpacksTooLarge',
      () => zipOf({ 'farm.kml': Buffer.alloc(100 * MB + 1) }),
    ],
    ['2,001 fields', 'tooManyFields', () => geoJsonText(Array(2001).fill(withPond))],
    ['300,001 corners', 'tooManyCorners', () => JSON.stringify(longRing)],
  ])('%s as %s', async (_, reason, content) => {
    await expect(read(content())).rejects.toMatchObject({ reason: `imports.${reason}` });
  });
});

test('KML of 2,001 fields is refused before parsing it can exhaust the memory', async () => {
  const parsing = vi.spyOn(DOMParser.prototype, 'parseFromString');
  await expect(read(kmlText(Array(2001).fill(withPond)))).rejects.toMatchObject({
    reason: 'imports.tooManyFields',
  });
  expect(parsing).not.toHaveBeenCalled();
});
