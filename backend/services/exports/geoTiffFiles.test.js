import { fromArrayBuffer } from 'geotiff';
import proj4 from 'proj4';
import { exportOf } from '../../../tests/support/server/exporting.mjs';
import {
  fiveScans,
  inMendoza,
  inTuscany,
  plotOf,
  prescription,
  square,
  SQUARE_WITH_POND,
  TRV_MAP,
} from '../../../tests/support/mappedPlots.mjs';

async function imageOf(layer, farm) {
  const { bytes } = await exportOf('tiff', [layer], {
    recipes: [TRV_MAP, prescription()],
    ...farm,
  });
  const tiff = await fromArrayBuffer(new Uint8Array(bytes).buffer);
  return tiff.getImage();
}

/** Every band's value at a position, found from the file's own reference system. */
async function bandsAt(image, position) {
  const [eastingM, northingM] = proj4(`EPSG:${image.getGeoKeys().ProjectedCSTypeGeoKey}`, position);
  const [westM, northM] = image.getOrigin();
  const cell =
    Math.floor((northM - northingM) / 5) * image.getWidth() + Math.floor((eastingM - westM) / 5);
  return Array.from(await image.readRasters(), (band) => band[cell]);
}

test("a raster has 5 m cells in the plot's UTM zone", async () => {
  const image = await imageOf('trv');
  expect([image.getGeoKeys().ProjectedCSTypeGeoKey, image.getResolution()]).toEqual([
    32632,
    [5, -5, 0],
  ]);
});

test('a prescription holds water, then product', async () => {
  const image = await imageOf('prescription');
  expect(await bandsAt(image, inTuscany([12, 12]))).toEqual([630, expect.closeTo(1.26, 5)]);
});

test('a pond is NoData', async () => {
  const image = await imageOf('trv', { plot: plotOf(SQUARE_WITH_POND) });
  expect(await bandsAt(image, inTuscany([50, 50]))).toEqual([image.getGDALNoData()]);
});

test('single precision does not lift a dose above the label', async () => {
  const image = await imageOf('prescription', { recipes: [prescription({ labelDose: 2.2 })] });
  const [, product] = await bandsAt(image, inTuscany([88, 88]));
  expect(product).toBeLessThanOrEqual(2.2);
  expect(product).toBeCloseTo(2.2, 5);
});

test('a southern-hemisphere plot lands in the right place', async () => {
  const place = inMendoza;
  const image = await imageOf('trv', {
    plot: plotOf([square(100)], { place }),
    scans: fiveScans({ place }),
  });
  expect(image.getGeoKeys().ProjectedCSTypeGeoKey).toBe(32719);
  expect(await bandsAt(image, place([88, 88]))).toEqual([expect.closeTo(11000, -2)]);
});
