import { measuredScans } from '@leafwall/core/canopy/canopy.js';
import { outdatedBy, placedScansOfMap, warningsNow } from '@leafwall/core/maps/mapBasis.js';
import { DATED_CONTENTS, exportedRecords } from '@leafwall/core/records/exportedRecords.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { layerOf, MAP_LAYERS } from '@leafwall/core/records/schemas/map.js';
import { eppoCodeOf, plotOfWork } from '@leafwall/core/spraying/sprayRecord.js';
import { trapChecks } from '@leafwall/core/traps/trapChecks.js';
import { ascending, group } from 'd3-array';
import { drawCells, drawMap } from '../maps/drawMap.js';

function drawnMap(layer, { plots: [plot], maps, scans }, { draw, now }) {
  const map = maps.find((candidate) => layerOf(candidate) === layer);
  if (!map) throw new Refusal('maps.notBuilt');
  if (outdatedBy(map, plot, scans)) throw new Refusal('maps.outdated');
  const placed = placedScansOfMap(map, plot, scans);
  const warnings = warningsNow(map, plot, scans, now);
  return { ...map, ...draw(map, plot, scans), layer, scans: placed, warnings };
}

const { compare } = new Intl.Collator('en', { numeric: true });
const timeOf = (record) => record.capturedAt ?? `${record.startTime ?? ''} ${record.createdAt}`;

const byPlotThenTime = (a, b) =>
  a.plotId === b.plotId
    ? ascending(a.day, b.day) || ascending(timeOf(a), timeOf(b))
    : compare(a.plot.name, b.plot.name) || compare(a.plotId, b.plotId);

/** What a record gains from its plot. Work takes the plot as it was when it was done. */
function fromPlot(content, record, plot) {
  if (content === 'scans') return { ...measuredScans([record], plot)[0], plot };
  if (DATED_CONTENTS[content].collection !== 'operations') return { plot };
  const plotThen = plotOfWork(record, plot);
  return { plot: plotThen, eppoCode: record.eppoCode ?? eppoCodeOf(plotThen) };
}

/** A week's catches draw on earlier counts, so they are worked out before the range is applied. */
function withTrapChecks(records) {
  const countsByTrap = group(records.trapCounts, ({ trapId }) => trapId);
  const checksOf = (trap) =>
    trapChecks(trap, countsByTrap.get(trap.id) ?? []).map((check) => ({ ...check, trap }));
  return { ...records, trapCounts: records.traps.flatMap(checksOf) };
}

function datedRecords(content, stored, range) {
  const records = content === 'trapCounts' ? withTrapChecks(stored) : stored;
  return exportedRecords(content, records, range)
    .map(({ record, plot }) => ({
      ...record,
      ...fromPlot(content, record, plot),
      day: DATED_CONTENTS[content].dayOf(record, plot),
    }))
    .sort(byPlotThenTime);
}

/**
 * What a request asks for: its `maps`, drawn, and its `lists` of records by content, oldest first.
 * Each record carries its `plot` and its `day`.
 */
export function chooseContents(request, records, now) {
  const chosen = (names) => names.filter((name) => request.contents.includes(name));
  const lists = chosen(Object.keys(DATED_CONTENTS)).map((content) => [
    content,
    datedRecords(content, records, request),
  ]);
  // Outlines take most of a map's time, and a raster has none.
  const draw = request.format === 'tiff' ? drawCells : drawMap;
  return {
    maps: chosen(MAP_LAYERS).map((layer) => drawnMap(layer, records, { draw, now })),
    lists: Object.fromEntries(lists),
  };
}
