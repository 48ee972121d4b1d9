import { distanceM } from '@leafwall/core/geo/localPlane.js';
import { feature, fieldAt, geoJsonText, square } from '../../../tests/support/fieldShapes.mjs';
import { shapefileOf, zipShapefile } from '../../../tests/support/server/boundaryFiles.mjs';
import { readFields } from './readFields.js';

const readOne = async (content) => (await readFields('farm', Buffer.from(content))).fields[0];

test.each([
  ['Gauss-Boaga', 'EPSG:3003', [11.33, 43.47]],
  ['ED50 UTM', 'EPSG:23030', [-3.79, 37.77]],
  ['Web Mercator', 'EPSG:3857', [-120.1, 36.9]],
  ['Lambert from the Paris meridian', 'EPSG:27572', [4.8, 44.1]],
  ['the Lisbon datum', 'EPSG:20790', [-7.8, 41.2]],
  ['a US state plane in feet', 'EPSG:2226', [-122.4, 38.44]],
  ['southern UTM', 'EPSG:32719', [-71.36, -34.64]],
])('a Shapefile in %s lands within a metre', async (_, crs, origin) => {
  const parts = await shapefileOf([feature(fieldAt(origin, square(100)))], crs);
  const { boundary } = await readOne(zipShapefile(parts));
  expect(distanceM(origin, boundary.coordinates[0][0])).toBeLessThan(1);
});

test('longitudes from Rome get the shift of the Monte Mario datum', async () => {
  const ROME_LNG = 12.4523333333;
  const crs = { type: 'name', properties: { name: 'EPSG:4806' } };
  const vineyard = feature(fieldAt([11.2 - ROME_LNG, 43.4], square(100)));
  const { boundary } = await readOne(geoJsonText([vineyard], { crs }));
  // Where EPSG's transformation 1660 puts 11.2° E, 43.4° N.
  expect(distanceM([11.199753, 43.400655], boundary.coordinates[0][0])).toBeLessThan(1);
});
