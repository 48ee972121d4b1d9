import { outdatedBy } from '@leafwall/core/maps/mapBasis.js';
import { DATED_CONTENTS, exportedRecords } from '@leafwall/core/records/exportedRecords.js';
import { CONTENTS_BY_FORMAT } from '@leafwall/core/records/schemas/exportRequest.js';
import { layerOf, MAP_LAYERS } from '@leafwall/core/records/schemas/map.js';

const contentsFor = (format, plotId) =>
  CONTENTS_BY_FORMAT[format].filter((content) => plotId || !MAP_LAYERS.includes(content));

/** A format starts with everything ticked, except CSV: one table opens without unzipping. */
export const formatChoice = (format, plotId) => ({
  format,
  contents: format === 'csv' ? ['scans'] : contentsFor(format, plotId),
});

/** What to keep before a deletion: every table, the spray register among them. */
export const EVERY_TABLE = { format: 'csv', contents: CONTENTS_BY_FORMAT.csv };

export const usesDecimalComma = (format) => format.plain(0.5).includes(',');

function mapState(layer, plot, { maps, scans }) {
  const map = maps.find((stored) => stored.plotId === plot?.id && layerOf(stored) === layer);
  if (!map) return { obstacle: 'notBuilt' };
  return outdatedBy(map, plot, scans) ? { obstacle: 'outdated' } : { map };
}

/**
 * Each content that the chosen format offers, with its `count` of records, its `map`, or the
 * `obstacle` that keeps it out. It is `included` if it is ticked and has no obstacle.
 */
export function offeredContents(choices, records) {
  const plots = records.plots.filter(({ id }) => !choices.plotId || id === choices.plotId);
  function stateOf(content) {
    if (MAP_LAYERS.includes(content)) return mapState(content, plots[0], records);
    if (!DATED_CONTENTS[content]) return {};
    return { count: exportedRecords(content, { ...records, plots }, choices).length };
  }
  return contentsFor(choices.format, choices.plotId).map((content) => {
    const state = stateOf(content);
    return { content, ...state, included: choices.contents.includes(content) && !state.obstacle };
  });
}
