import { MAP_LAYERS } from '@leafwall/core/records/schemas/map.js';
import assert from 'node:assert/strict';
import { assertNear, cellsOf, plotFeature, run, select } from './tools.mjs';

const NO_DATA = -9999;

const infoOf = (raster) => JSON.parse(run('gdalinfo', '-json', raster));
const systemOf = (raster) => run('gdalsrsinfo', '-o', 'epsg', raster).trim();

/** The cells of a raster that GDAL makes from a vector file, on the same grid as `raster`. */
function remakeWith(program, options, vector, raster, where = '1 = 1') {
  const { size, cornerCoordinates: corners } = infoOf(raster);
  const [projected, remade] = [`${raster}.gpkg`, `${raster}.${program}.tif`];
  run(
    'ogr2ogr',
    ['-t_srs', systemOf(raster), '-where', where, '-nlt', 'GEOMETRY'],
    projected,
    vector,
  );
  run(
    program,
    '-q',
    options(size, [...corners.lowerLeft, ...corners.upperRight]).flat(),
    projected,
    remade,
  );
  return cellsOf(remade);
}

export const RASTER_CHECKS = {
  "every raster is float with NoData, on 5 m cells of the plot's UTM zone"(file) {
    const [lng, lat] = plotFeature(file).geometry.coordinates[0][0];
    const zone = `UTM zone ${Math.ceil((lng + 180) / 6)}${lat < 0 ? 'S' : 'N'}`;
    for (const layer of MAP_LAYERS) {
      const { coordinateSystem, geoTransform, bands } = infoOf(file(`${layer}.tiff`));
      assert.ok(coordinateSystem.wkt.includes(zone), `${layer} is not in ${zone}`);
      assert.deepEqual([geoTransform[1], geoTransform[5]], [5, -5]);
      for (const band of bands)
        assert.deepEqual([band.type, band.noDataValue], ['Float32', NO_DATA]);
    }
  },

  "the variability rasters match GDAL's own interpolation of the scans"(file) {
    for (const [layer, field] of Object.entries({ lai: 'LAI', trv: 'TRV_M3_HA' })) {
      const options = (size, [west, south, east, north]) => [
        ['-a', 'invdist:power=2', '-zfield', field, '-outsize', ...size],
        ['-txe', west, east, '-tye', north, south],
      ];
      const [{ FIRST_SCAN }] = select('FIRST_SCAN', file(`${layer}.shp`));
      const raster = file(`${layer}.tiff`);
      const expected = remakeWith(
        'gdal_grid',
        options,
        file('scans.shp'),
        raster,
        `SCAN_DATE >= '${FIRST_SCAN}'`,
      );
      cellsOf(raster).forEach(([, , value], cell) => {
        if (value !== NO_DATA) assertNear(value / expected[cell][2], 1, 0.002);
      });
    }
  },

  'the prescription raster matches its Shapefile cell for cell, with NoData outside'(file) {
    const raster = file('prescription.tiff');
    ['WATER_L_HA', 'DOSE'].forEach((field, index) => {
      const options = (size, extent) => [
        ['-a', field, '-init', NO_DATA, '-te', ...extent, '-ts', ...size],
      ];
      const expected = remakeWith('gdal_rasterize', options, file('prescription.shp'), raster);
      cellsOf(raster, index + 1).forEach(([, , value], cell) =>
        assertNear(value, expected[cell][2], 0.0002),
      );
    });
  },
};
