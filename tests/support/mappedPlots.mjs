import { areaHa } from '@leafwall/core/geo/area.js';
import proj4 from 'proj4';
import { square } from './fieldShapes.mjs';
import { sampleFields } from './sampleRecords.mjs';

// Plots and scans for the tests of maps and exports, laid out in metres east and north of a place.

const metresFrom = (lng, lat) =>
  proj4(`+proj=tmerc +lon_0=${lng} +lat_0=${lat} +datum=WGS84`).inverse;
export const inTuscany = metresFrom(11.33, 43.47);
export const inMendoza = metresFrom(-68.88, -33.05);

export const NOW = '2026-06-02T08:00:00.000Z';

export const LAI_MAP = { kind: 'variability', variable: 'lai', spray: null };
export const TRV_MAP = { kind: 'variability', variable: 'trv', spray: null };
export const prescription = (label, spray) => ({
  kind: 'prescription',
  variable: 'trv',
  spray: {
    sprayerType: 'axial',
    product: { basis: 'area', labelUnit: 'kg/ha', labelDose: 2, ...label },
    ...spray,
  },
});

export { square };
export const SQUARE_WITH_POND = [square(100), square(20, [40, 40])];

export function plotOf(rings = [square(100)], { place = inTuscany, ...fields } = {}) {
  const coordinates = rings.map((ring) => [...ring, ring[0]].map((corner) => place(corner)));
  const boundary = { type: 'Polygon', coordinates };
  return sampleFields('plots', { id: 'plot', boundary, areaHa: areaHa(boundary), ...fields });
}

/** A ready scan with this TRV on 2.5 m rows, and an LAI of 1 for every 4,000 of it. */
export const scanAt = (metres, trvM3Ha, { place = inTuscany, ...fields } = {}) =>
  sampleFields('scans', {
    id: `scan-${metres.join('-')}`,
    plotId: 'plot',
    status: 'ready',
    location: { type: 'Point', coordinates: place(metres) },
    heightM: 2,
    thicknessM: trvM3Ha / 8000,
    leafAreaM2PerM: trvM3Ha / 1600,
    ...fields,
  });

/** Five scans of a 100 m square, growing stronger to the north-east. Their mean TRV is 9,000. */
export const fiveScans = (fields) => [
  scanAt([12, 12], 7000, fields),
  scanAt([88, 12], 8000, fields),
  scanAt([30, 55], 9000, fields),
  scanAt([12, 88], 10000, fields),
  scanAt([88, 88], 11000, fields),
];
