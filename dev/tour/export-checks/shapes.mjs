import { MAP_LAYERS } from '@leafwall/core/records/schemas/map.js';
import assert from 'node:assert/strict';
import { assertNear, plotFeature, run, select } from './tools.mjs';

/** What the tour types. */
const LABEL_KG_HA = 2;
const AXIAL_L_PER_M3 = 0.1;

export const SHAPE_CHECKS = {
  'every Shapefile is in WGS 84 and names the plot'(file) {
    for (const layer of [...MAP_LAYERS, 'scans']) {
      assert.match(run('gdalsrsinfo', '-e', file(`${layer}.shp`)), /EPSG:4326/);
      assert.equal(select('PLOT', file(`${layer}.shp`))[0].PLOT, plotFeature(file).properties.name);
    }
  },

  'every zone is a valid polygon'(file) {
    for (const layer of MAP_LAYERS) {
      assert.deepEqual(select('MIN(ST_IsValid(geometry)) AS valid', file(`${layer}.shp`)), [
        { valid: 1 },
      ]);
    }
  },

  'the zones cover the plot once, and nothing else'(file) {
    const plot = `GeomFromGeoJSON('${JSON.stringify(plotFeature(file).geometry)}')`;
    const shares = `SUM(ST_Area(geometry)) / ST_Area(${plot}) AS total,
      ST_Area(ST_Intersection(ST_Union(geometry), ${plot})) / ST_Area(${plot}) AS covered`;
    for (const layer of MAP_LAYERS) {
      const [{ total, covered }] = select(shares, file(`${layer}.shp`));
      assertNear(total, 1, 0.0001);
      assertNear(covered, 1, 0.0001);
    }
  },

  'each zone states its geodesic area'(file) {
    const zones = select('AREA_HA, ST_Area(geometry, 1) AS areaM2', file('prescription.shp'));
    for (const { AREA_HA, areaM2 } of zones) assertNear(AREA_HA, areaM2 / 10000, 0.0002);
  },

  'the rates follow from the mean TRV of the scans'(file) {
    const zones = select('*', file('prescription.shp'));
    const meanTrv = `AVG(CASE WHEN SCAN_DATE >= '${zones[0].FIRST_SCAN}' THEN TRV_M3_HA END) AS trv`;
    const [{ trv }] = select(meanTrv, file('scans.shp'));
    const baseDose = (LABEL_KG_HA * trv) / 10000;
    [0.7, 1, 1.3].forEach((share, index) => {
      const dose = Math.min(baseDose * share, LABEL_KG_HA);
      assertNear(zones[index].DOSE, dose, 0.0001);
      assertNear(zones[index].WATER_L_HA, (trv * AXIAL_L_PER_M3 * dose) / baseDose, 0.11);
    });
  },
};
