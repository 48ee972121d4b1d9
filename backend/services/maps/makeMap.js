import { mapBasis } from '@leafwall/core/maps/mapBasis.js';
import {
  MAP_SPAN_DAYS,
  mapRefusal,
  mapSources,
  MIN_MAP_SCANS,
} from '@leafwall/core/maps/mapScans.js';
import { baseMix, MEDIUM_ZONE, zoneRates } from '@leafwall/core/maps/rateZones.js';
import { isUniform } from '@leafwall/core/maps/scanSpots.js';
import { MAPPED_FIELD, spraySchema } from '@leafwall/core/records/schemas/map.js';
import { isUnderHalf } from '@leafwall/core/spraying/labelFaults.js';
import { dayOf, daysBetween } from '@leafwall/core/time/days.js';
import { drawMap } from './drawMap.js';
import { GRID_M } from './plotGrid.js';

/** The zones' outlines for a phone to draw, to about a centimetre, which halves the download. */
function shapesFileOf(zones) {
  const shapes = zones.map(({ index, geometry }) => ({ index, geometry }));
  const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value);
  return Buffer.from(JSON.stringify(shapes, rounded));
}

function prescribe(recipe, { spots, canopy }) {
  const spray = spraySchema.cast(recipe.spray);
  const base = baseMix(spray, canopy);
  const { entry } = base;
  const isFixed = entry.basis === 'fixed';
  const uniform = isUniform(spots, MAPPED_FIELD[recipe.variable]);
  const rates = zoneRates(base).filter(
    ({ index }) => index === MEDIUM_ZONE || !(isFixed || uniform),
  );
  return {
    spray: {
      ...spray,
      productName: entry.name,
      productUnit: entry.unit,
      labelDosePerHa: Math.min(entry.labelDosePerHa, entry.maxPerHa ?? Infinity),
    },
    rates,
    warnings: [
      isFixed ? 'fixedDose' : uniform && spots.length > 1 && 'uniform',
      isUnderHalf({ ...entry, dosePerHa: rates[0].productPerHa }) && 'underHalf',
    ],
  };
}

function describeVariability({ variable }, { spots }) {
  const hasLittleSpread = spots.length > 1 && isUniform(spots, MAPPED_FIELD[variable]);
  return { spray: null, rates: [], warnings: [hasLittleSpread && 'littleSpread'] };
}

/** A new map from a plot's stored scans: the `fields` of its record, and its `shapesFile`. */
export function makeMap(recipe, plot, scans) {
  const { kind, variable } = recipe;
  const refusal = mapRefusal(recipe, plot, scans);
  if (refusal) throw refusal;

  const sources = mapSources(recipe, plot, scans);
  const { used, spots, canopy } = sources;
  const ofKind = (kind === 'prescription' ? prescribe : describeVariability)(recipe, sources);
  const basis = mapBasis(plot, sources);
  const { zones } = drawMap({ kind, variable, basis, zones: ofKind.rates }, plot, scans);
  const firstDay = dayOf(used.at(-1).capturedAt, plot.timeZone);
  const lastDay = dayOf(used[0].capturedAt, plot.timeZone);

  const warnings = [
    ...ofKind.warnings,
    daysBetween(firstDay, lastDay) > MAP_SPAN_DAYS && 'longSpan',
    spots.length < MIN_MAP_SCANS && 'fewPositions',
    used.some((scan) => scan.sample) && 'sampleScans',
  ].filter(Boolean);

  return {
    fields: {
      plotId: plot.id,
      kind,
      variable,
      spray: ofKind.spray,
      gridM: GRID_M,
      zones: zones.map(({ geometry, ...zone }) => zone),
      meanTrvM3Ha: canopy.trvM3Ha,
      meanLwaM2Ha: canopy.lwaM2Ha,
      firstDay,
      lastDay,
      warnings,
      basis,
    },
    shapesFile: shapesFileOf(zones),
  };
}
