import { writeArrayBuffer } from 'geotiff';
import { GRID_M } from '../maps/plotGrid.js';
import { exportedRates } from './exportedRates.js';

const NO_DATA = -9999;
const PROJECTED_MODEL = 1;
const PIXEL_IS_AREA = 1;
const UNSPECIFIED_SAMPLE = 0;

/** The nearest single-precision number to 2.2 is above 2.2, and so would be above the label. */
const float32AtMost = (value) => (Math.fround(value) > value ? value * (1 - 2 ** -23) : value);

function bandsOf({ layer, values, zoneOfCell, zones, spray }) {
  if (layer === 'lai') return [{ name: 'LAI (m2/m2)', valueAt: (cell) => values[cell] }];
  if (layer === 'trv') return [{ name: 'TRV (m3/ha)', valueAt: (cell) => values[cell] }];
  const ratesByZone = zones.map(exportedRates);
  const rateAt = (rate) => (cell) => float32AtMost(ratesByZone[zoneOfCell[cell]][rate]);
  return [
    { name: 'water (L/ha)', valueAt: rateAt('waterLHa') },
    { name: `product (${spray.productUnit}/ha)`, valueAt: rateAt('productPerHa') },
  ];
}

function writeGeoTiff(map) {
  const { columns, rows, westM, northM, epsg, inside } = map.grid;
  const bands = bandsOf(map);
  const pixels = new Float32Array(inside.length * bands.length).fill(NO_DATA);
  bands.forEach(({ valueAt }, band) => {
    for (let cell = 0; cell < inside.length; cell++) {
      if (inside[cell]) pixels[cell * bands.length + band] = valueAt(cell);
    }
  });

  const tiff = writeArrayBuffer(pixels, {
    width: columns,
    height: rows,
    ModelPixelScale: [GRID_M, GRID_M, 0],
    ModelTiepoint: [0, 0, 0, westM, northM, 0],
    GTModelTypeGeoKey: PROJECTED_MODEL,
    GTRasterTypeGeoKey: PIXEL_IS_AREA,
    ProjectedCSTypeGeoKey: epsg,
    GDAL_NODATA: String(NO_DATA),
    ImageDescription: bands.map(({ name }, band) => `Band ${band + 1}: ${name}.`).join(' '),
    ExtraSamples: bands.slice(1).map(() => UNSPECIFIED_SAMPLE),
  });
  return Buffer.from(tiff);
}

export const writeFiles = ({ maps, stem }) =>
  Object.fromEntries(maps.map((map) => [`${stem}_${map.layer}.tiff`, writeGeoTiff(map)]));
