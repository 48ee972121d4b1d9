import { areaHa } from '@leafwall/core/geo/area.js';
import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';

const boundary = {
  type: 'Polygon',
  coordinates: [
    [
      [11.3305, 43.4707],
      [11.3319, 43.4707],
      [11.3319, 43.4717],
      [11.3305, 43.4717],
      [11.3305, 43.4707],
    ],
  ],
};

const inThePlot = {
  capturedAt: '2026-06-01T08:00:00.000Z',
  location: { type: 'Point', coordinates: [11.3312, 43.4712] },
  locationSource: 'gps',
};

const SAMPLES = {
  plots: {
    name: 'Top field',
    crop: 'vine',
    rowSpacingM: 2.5,
    plantSpacingM: 1,
    boundary,
    areaHa: areaHa(boundary),
    timeZone: 'Europe/Rome',
  },
  scans: { ...inThePlot, photoCount: 30, markerSideMm: 180 },
  observations: { ...inThePlot, organ: 'leaf' },
  products: { name: 'Copper', uses: [{ basis: 'area', labelUnit: 'kg/ha', labelDose: 2 }] },
  sprayers: { name: 'Old tower', type: 'tower', tankL: 600 },
  copperBalances: { year: 2025, kgHa: 4 },
  doses: {
    trvM3Ha: 6400,
    sprayerType: 'axial',
    productUnit: 'kg',
    labelDosePerHa: 2,
    waterLHa: 640,
    productPerHa: 1.28,
    tankL: 1000,
  },
  holders: { name: 'Rossi Brothers' },
  operations: { type: 'spray', status: 'planned', plannedFor: '2026-06-02' },
  gaugeReadings: { day: '2026-06-01', rainMm: 12, readAt: '2026-06-02T06:00:00.000Z' },
  traps: { pest: 'lobesia', placedOn: '2026-04-01' },
  trapCounts: { trapId: 'trap', day: '2026-04-08', count: 3 },
};

/** Every field that a phone writes for one of its collections, then `overrides`, unchecked. */
export const sampleFields = (collection, overrides) => ({
  ...RECORD_KINDS[collection]?.schema?.getDefault(),
  ...SAMPLES[collection],
  ...overrides,
});
