import * as fc from 'fast-check';
import {
  feature,
  field,
  geoJsonText,
  metres,
  placed,
  roundField,
  square,
} from '../../../tests/support/fieldShapes.mjs';
import {
  gpxText,
  shapefileOf,
  withLastRingReversed,
  zipShapefile,
} from '../../../tests/support/server/boundaryFiles.mjs';
import { readFields } from './readFields.js';

const read = (content) => readFields('farm', Buffer.from(content));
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
  expect(areasOf(await readShapes({ type: 'Polygon', coordinates: [ring.slice(0, -1)] }))).toEqual([
    1,
  ]);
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

describe('a GPS track', () => {
  const readTrack = (...segments) =>
    read(gpxText([feature({ coordinates: segments.map((text) => placed(metres(text))) })]));

  test('that stops a few steps short of its start is a field', async () => {
    expect(areasOf(await readTrack('0,0 100,0 100,100 0,100 0,8'))).toEqual([1]);
  });

  test('that was paused on the way is one field', async () => {
    expect(areasOf(await readTrack('0,0 100,0 100,50', '100,60 100,100 0,100 0,0'))).toEqual([1]);
  });

  test('that ends far from its start is a path', async () => {
    await expect(readTrack('0,0 100,0 100,100 0,100')).rejects.toThrow('imports.noFields');
  });
});

describe('mending', () => {
  test.each([
    ['a small loop at the start', [metres('0,0 100,0 100,100 0,100 0,1 1,-1')], [1]],
    ['a spike', [metres('0,0 100,0 100,50 130,50 100,50 100,100 0,100')], [1]],
    [
      'a hole that pokes 2 cm through the edge',
      [square(100), metres('50,-0.02 60,20 40,20')],
      [0.98],
    ],
    ['a hole that lies along the edge', [square(100), square(20, [40, 0])], [0.96]],
    ['two holes that overlap', [square(100), square(20, [20, 20]), square(20, [30, 30])], [0.93]],
    ['a hole that is listed first', [square(20, [40, 40]), square(100)], [0.96]],
    ['a hole with two corners', [square(100), metres('40,40 50,50')], [1]],
    ['a second outline that is listed as a hole', [square(100), square(50, [200, 0])], [1, 0.25]],
    ['6,000 corners', [roundField(Array(6000).fill(100))], [3.14]],
  ])('%s is mended', async (_, rings, areas) => {
    expect(areasOf(await readShapes(field(...rings)))).toEqual(areas);
  });

  test("a logger's wander is mended, to within 1% of the area", async () => {
    const fixes = roundField(Array(1500).fill(100)).map(([east, north], fix) => [
      east + Math.sin(fix),
      north + Math.cos(1.3 * fix),
    ]);
    const [area] = areasOf(await readShapes(field(fixes)));
    expect(Math.abs(area / Math.PI - 1)).toBeLessThan(0.01);
  });

  test('a hole that lies half outside is flagged', async () => {
    const { fields } = await readShapes(field(square(100), square(20, [90, 40])));
    expect(fields[0].fault).toBe('strayHole');
  });

  test('a hole whose tip is within a millimetre of the edge stays a hole', async () => {
    const tips = fc.tuple(fc.integer({ min: 10, max: 90 }), fc.integer({ min: -10, max: 10 }));
    const parcels = fc.sample(tips, { seed: 1, numRuns: 100 }).map(([east, tenthsOfMm]) =>
      field(metres('0,0 100,30 100,100 0,100'), [
        [east, 0.3 * east + tenthsOfMm / 10000],
        [60, 70],
        [40, 70],
      ]),
    );
    const { fields } = await readShapes(...parcels);
    expect(fields.map(({ boundary }) => boundary?.coordinates.length)).toEqual(Array(100).fill(2));
  });
});

describe('a shape inside a field', () => {
  const readWithInner = (properties, corners = square(20, [40, 40])) =>
    read(
      geoJsonText([
        feature(field(corners), properties),
        feature(field(square(100)), { name: 'Apples' }),
      ]),
    );

  test.each([
    ['no name', {}],
    ["Google Earth's name for a new shape", { name: 'Polígono sin título' }],
  ])('with %s is its hole', async (_, properties) => {
    expect(areasOf(await readWithInner(properties))).toEqual([0.96]);
  });

  test.each([
    ['a name', { name: 'Nursery' }],
    ['a parcel number', { FOGLIO: 3, PARTICELLA: 18 }],
  ])('with %s is a field', async (_, properties) => {
    expect(areasOf(await readWithInner(properties))).toEqual([0.04, 1]);
  });

  test('that reaches over the edge is a field', async () => {
    expect(areasOf(await readWithInner({}, square(20, [90, 40])))).toEqual([0.04, 1]);
  });
});
