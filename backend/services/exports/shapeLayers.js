import { prescriptionTotals } from '@leafwall/core/maps/rateZones.js';
import { roundDown } from '@leafwall/core/units/roundDown.js';
import { DOSE_DIGITS, exportedRates, WATER_DIGITS } from './exportedRates.js';

// A layer is `{ name, rows, fields }`. Each row has a `geometry`, and each field has a name of at
// most 10 characters, an OGR SQL type, and the function that reads it from a row.
const text = (bytes, read) => ({ type: `character(${bytes})`, read });
const number = (digits, read) => ({ type: `numeric(${digits + 9}, ${digits})`, read });

/** The widest text field that a Shapefile has. It holds any name of 80 characters in UTF-8. */
const NAME_BYTES = 254;

const mapFields = (map, plot) => ({
  AREA_HA: number(4, (zone) => zone.areaHa),
  PLOT: text(NAME_BYTES, () => plot.name),
  FIRST_SCAN: text(10, () => map.firstDay),
  LAST_SCAN: text(10, () => map.lastDay),
});

const variabilityFields = ({ variable }) => ({
  CLASS: number(0, (zone) => zone.index + 1),
  [`${variable.toUpperCase()}_FROM`]: number(3, (zone) => zone.from),
  [`${variable.toUpperCase()}_TO`]: number(3, (zone) => zone.to),
});

// The water rate comes first, since it is the one that a sprayer's terminal applies.
const prescriptionFields = (map) => ({
  WATER_L_HA: number(WATER_DIGITS, (zone) => exportedRates(zone).waterLHa),
  ZONE: text(6, (zone) => zone.zone),
  DOSE: number(DOSE_DIGITS, (zone) => exportedRates(zone).productPerHa),
  DOSE_UNIT: text(5, () => `${map.spray.productUnit}/ha`),
  PER_100_L: number(DOSE_DIGITS, () =>
    roundDown(prescriptionTotals(map).productPer100L, DOSE_DIGITS),
  ),
  CAPPED: text(3, (zone) => (zone.capped ? 'yes' : 'no')),
  PRODUCT: text(NAME_BYTES, () => map.spray.productName),
});

export function mapLayer(map, plot) {
  const ownFields = map.kind === 'prescription' ? prescriptionFields(map) : variabilityFields(map);
  return { name: map.layer, rows: map.zones, fields: { ...ownFields, ...mapFields(map, plot) } };
}

const SCAN_FIELDS = {
  PLOT: text(NAME_BYTES, (scan) => scan.plot.name),
  SCAN_DATE: text(10, (scan) => scan.day),
  STATUS: text(10, (scan) => scan.status),
  HEIGHT_M: number(3, (scan) => scan.heightM),
  THICK_M: number(3, (scan) => scan.thicknessM),
  VOL_M3_M: number(3, (scan) => scan.volumeM3PerM),
  LAI: number(3, (scan) => scan.lai),
  LWA_M2_HA: number(1, (scan) => scan.lwaM2Ha),
  TRV_M3_HA: number(1, (scan) => scan.trvM3Ha),
  LOC_SOURCE: text(10, (scan) => scan.locationSource),
  SAMPLE: text(3, (scan) => (scan.sample ? 'yes' : 'no')),
  SCAN_ID: text(128, (scan) => scan.id),
  LABEL: text(NAME_BYTES, (scan) => scan.label),
  PLOT_ID: text(128, (scan) => scan.plotId),
};

export const scanLayer = (scans) => ({
  name: 'scans',
  rows: scans.map((scan) => ({ ...scan, geometry: scan.location })),
  fields: SCAN_FIELDS,
});
