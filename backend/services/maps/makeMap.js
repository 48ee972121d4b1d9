import { isOutsidePlot } from '@leafwall/core/geo/contains.js';
import { mapBasis } from '@leafwall/core/maps/mapBasis.js';
import { chooseMapScans, MAP_SPAN_DAYS, MIN_MAP_SCANS } from '@leafwall/core/maps/mapScans.js';
import { MAPPED_FIELD } from '@leafwall/core/records/schemas/map.js';
import { isUnderHalf } from '@leafwall/core/spraying/labelFaults.js';
import { dayOf, daysBetween } from '@leafwall/core/time/days.js';
import { drawMap } from './drawMap.js';
import { GRID_M } from './plotGrid.js';

/** Scans that differ by less than this share differ by little more than their own error. */
const LEAST_SPREAD = 0.1;

function hasLittleSpread(scans, variable) {
  const ascending = Float64Array.from(scans, (scan) => scan[MAPPED_FIELD[variable]]).sort();
  return ascending.at(-1) < ascending[0] * (1 + LEAST_SPREAD);
}

/** The zones' outlines for a phone to draw, to about a centimetre, which halves the download. */
function shapesFileOf(zones) {
  const shapes = zones.map(({ index, geometry }) => ({ index, geometry }));
  const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value);
  return Buffer.from(JSON.stringify(shapes, rounded));
}

/** A new map from a plot's stored scans: the `fields` of its record, and its `shapesFile`. */
export function makeMap({ kind, variable, spray }, plot, storedScans) {
  const scans = chooseMapScans(storedScans, plot, variable);
  const { zones, meanTrvM3Ha, positionCount } = drawMap({ kind, variable, spray }, plot, scans);
  const firstDay = dayOf(scans.at(-1).capturedAt, plot.timeZone);
  const lastDay = dayOf(scans[0].capturedAt, plot.timeZone);

  const warnings = [
    spray && isUnderHalf({ ...spray, dosePerHa: zones[0].productPerHa }) && 'underHalf',
    daysBetween(firstDay, lastDay) > MAP_SPAN_DAYS && 'longSpan',
    positionCount < MIN_MAP_SCANS && 'fewPositions',
    hasLittleSpread(scans, variable) && 'littleSpread',
    scans.some((scan) => isOutsidePlot(scan, plot)) && 'outsidePlot',
    scans.some((scan) => scan.sample) && 'sampleScans',
  ].filter(Boolean);

  return {
    fields: {
      plotId: plot.id,
      kind,
      variable,
      spray,
      gridM: GRID_M,
      zones: zones.map(({ geometry, ...zone }) => zone),
      meanTrvM3Ha,
      firstDay,
      lastDay,
      warnings,
      basis: mapBasis(plot, scans),
    },
    shapesFile: shapesFileOf(zones),
  };
}
