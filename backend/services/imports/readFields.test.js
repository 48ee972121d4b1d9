import { distanceM } from '@leafwall/core/geo/localPlane.js';
import { ringOf } from '@leafwall/core/geo/edges.js';
import {
  esriJsonText,
  geoPackageOf,
  gmlOf,
  gpxText,
  kmlText,
  shapefileOf,
  taskDataText,
  zipOf,
  zipShapefile,
} from '../../../tests/support/server/boundaryFiles.mjs';
import { feature, field, geoJsonText, square } from '../../../tests/support/fieldShapes.mjs';
import { readFields } from './readFields.js';

const NAME = 'Côte "A", nord';
const withPond = feature(field(square(100), square(20, [40, 40])), { name: NAME });
const geoJson = geoJsonText([withPond]);
const kml = kmlText([withPond]);
const shapefile = await shapefileOf([withPond], 'EPSG:25832');
const { shp, dbf, prj, cpg } = shapefile;
const geoPackage = await geoPackageOf([withPond], 'EPSG:25832');
const gml = await gmlOf([withPond], 'EPSG:25832');
const latitudeFirstGml = await gmlOf([withPond], 'EPSG:6706');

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
    ['a list of GeoJSON features', JSON.stringify([withPond])],
    ['Esri JSON', esriJsonText([withPond])],
    [
      'Esri JSON that begins with its features',
      JSON.stringify({ features: null, ...JSON.parse(esriJsonText([withPond])) }),
    ],
    ['a GeoPackage', geoPackage],
    ['a zipped GeoPackage', zipOf({ 'farm.gpkg': geoPackage })],
    ['GML in UTM', gml],
    ['GML with latitude first', latitudeFirstGml],
    ['GPX', gpxText([withPond])],
    ['ISOXML', taskDataText([withPond])],
    [
      'zipped ISOXML that keeps its fields in a file of their own',
      zipOf({
        'TASKDATA/TASKDATA.XML': taskDataText([]),
        'TASKDATA/PFD00001.XML': taskDataText([withPond], 'XFC'),
      }),
    ],
    [
      'a Shapefile beside its metadata',
      zipShapefile({ ...shapefile, 'shp.xml': '<metadata/>', json: '{"Version":"1.0"}' }),
    ],
    ['KML', kml],
    [
      'KML with a comma after each pair, and no heights',
      kml.replace(/,0\n/g, ', ').replace(/,0</g, '<'),
    ],
    [
      'KML with a MultiPolygon tag',
      kml.replace(/<Polygon>.*<\/Polygon>/s, '<MultiPolygon>$&</MultiPolygon>'),
    ],
    ['KML whose tags have a prefix', kml.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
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

test('a Shapefile in UTF-8 with no .cpg keeps its accents', async () => {
  expect((await readOne(zipShapefile({ shp, dbf, prj }))).name).toBe(NAME);
});

test('a Shapefile with no .cpg is read in the code page that its .dbf declares', async () => {
  const [LANGUAGE_AT, CODE_PAGE_850] = [29, 2];
  const { cpg, ...parts } = await shapefileOf([withPond], 'EPSG:4326', 'CP850');
  parts.dbf[LANGUAGE_AT] = CODE_PAGE_850;
  expect((await readOne(zipShapefile(parts))).name).toBe(NAME);
});

test("ArcGIS's name for a code page is understood", async () => {
  const parts = await shapefileOf([withPond], 'EPSG:4326', 'ISO-8859-1');
  expect((await readOne(zipShapefile({ ...parts, cpg: 'ANSI 1252' }))).name).toBe(NAME);
});

describe('columns', () => {
  const inPlacemark = (markup) => kml.replace('<Polygon>', `${markup}<Polygon>`);

  test("a register's numbers name its parcel", async () => {
    const parcel = feature(field(square(100)), { POLIGONO: 12, PARCELA: 45, RECINTO: 3 });
    expect(await readOne(zipShapefile(await shapefileOf([parcel])))).toMatchObject({
      name: '12/45/3',
      details: ['12', '45', '3'],
    });
  });

  test('a number keeps its leading zeros', async () => {
    expect((await readOne(String(gml).replace(/Côte[^<]+/, '0045'))).name).toBe('0045');
  });

  test('a reference that looks like a date stays as written', async () => {
    expect(
      (await readOne(geoJsonText([{ ...withPond, properties: { name: '2012/04/03' } }]))).name,
    ).toBe('2012/04/03');
  });

  test('an id of 18 digits keeps them all', async () => {
    const text = geoJson.replace('"name":', '"id": 123456789012345678, "name":');
    expect((await readOne(text)).details).toContain('123456789012345678');
  });

  test.each([
    ['data', '<ExtendedData><Data name="Lot"><value>7</value></Data></ExtendedData>'],
    [
      'typed data',
      '<ExtendedData><SchemaData><SimpleData name="Lot">7</SimpleData></SchemaData></ExtendedData>',
    ],
    [
      'a table in the description',
      '<description><![CDATA[<table><tr><td>Lot<td>7</table>]]></description>',
    ],
  ])('KML gives its columns as %s', async (_, markup) => {
    expect(await read(inPlacemark(markup))).toMatchObject({
      columns: ['name', 'Lot'],
      fields: [{ details: [NAME, '7'] }],
    });
  });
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

describe('refuses', () => {
  const MB = 1024 * 1024;
  const twoPlacemarks = kmlText([withPond, withPond]);
  const onUnknownDatum = String(prj)
    .replaceAll('ETRS_1989', 'Local')
    .replace(/"GRS_1980",[\d.,]+/, '"Local",6378300,296');
  const withPins = (count) =>
    kml.replace(
      '<Document>',
      `$&${'<Placemark><Point><coordinates>1,1</coordinates></Point><name>1</name></Placemark>'.repeat(count)}`,
    );
  const nested = (opening, closing) => opening.repeat(20000) + closing.repeat(20000);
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
    [
      'a .dbf cut short',
      'brokenFile',
      () => zipShapefile({ ...shapefile, dbf: dbf.subarray(0, -40) }),
    ],
    ['a GeoPackage cut short', 'brokenFile', () => geoPackage.subarray(0, -20000)],
    ['GML cut short', 'brokenFile', () => gml.subarray(0, -30)],
    ['GPX cut short', 'brokenFile', () => gpxText([withPond, withPond]).slice(0, -100)],
    ['ISOXML cut short', 'brokenFile', () => taskDataText([withPond, withPond]).slice(0, -100)],
    ['a file that points GDAL at another file', 'unknownFormat', () => '<OGRVRTDataSource/>'],
    [
      'an old datum whose shift is unknown',
      'unknownDatum',
      () => zipShapefile({ shp, prj: onUnknownDatum }),
    ],
    ['a KMZ of 300,000 pins', 'tooMuchElse', () => zipOf({ 'doc.kml': withPins(300000) })],
    [
      'KML of 20,000 nested collections',
      'nestedTooDeep',
      () => `<kml>${nested('<MultiGeometry>', '</MultiGeometry>')}</kml>`,
    ],
    [
      'GeoJSON of 20,000 nested collections',
      'brokenFile',
      () => nested('{"type":"GeometryCollection","geometries":[', ']}'),
    ],
    ['KML with decimal commas', 'badCoordinates', () => kml.replace(/(?<=\d\d)\.(?=\d{3})/g, ',')],
    ['a corner that is null', 'brokenFile', () => '{"type":"Polygon","coordinates":[[null]]}'],
    ['a file of pins', 'noFields', () => '{"type":"Point","coordinates":[11,43]}'],
    ['a projected Shapefile with no .prj', 'noProjection', () => zipShapefile({ shp, dbf })],
    ['GeoJSON in metres with no crs', 'noProjection', () => inMetres()],
    ['an EPSG code that does not exist', 'unknownProjection', () => inMetres('EPSG:999999')],
    [
      'a .prj that is not a coordinate system',
      'noProjection',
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
