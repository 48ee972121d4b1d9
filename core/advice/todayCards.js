import { lruMemoize, weakMapMemoize } from 'reselect';
import { byPlot } from '../records/byPlot.js';
import { dayOf } from '../time/days.js';
import { trapsToCheck } from '../traps/trapsToCheck.js';
import { heldRisk } from './heldRisk.js';
import {
  entryNeed,
  meetsBloom,
  NEED_TYPES,
  overdueNeed,
  protectionNeeds,
  quietNeed,
  unknownNeed,
} from './plotNeeds.js';
import { sprayAdvice } from './sprayAdvice.js';

function needsOf(facts) {
  const { plot, risk, operations, now, today } = facts;
  const needs = [
    ...protectionNeeds(risk && sprayAdvice(facts), facts),
    entryNeed(operations, plot.timeZone, now),
    overdueNeed(operations, today),
  ].filter(Boolean);
  return needs.length > 0 ? needs : [quietNeed(facts)];
}

function rowsOfPlot(given) {
  const { plot, summary, operations, gaugeReadings, complete, now, today } = given;
  // A summary of the first format has no hours to advise from.
  const risk = summary?.risk?.rain ? heldRisk(summary.risk, plot, now) : null;
  const trapChecks = trapsToCheck(given.traps, given.trapCounts, today);
  const facts = { plot, risk, operations, gaugeReadings, trapChecks, now, today, recentOnly: true };
  const needs = complete ? needsOf(facts) : [unknownNeed('notOnPhone')];
  return needs.map((need) => ({
    plot,
    risk,
    operations,
    need,
    inBloom: meetsBloom(plot, need, today),
  }));
}

// Forecasts arrive plot by plot, and each must not have every other plot worked out again.
const hasSameValues = (a, b) => Object.keys(a).every((name) => a[name] === b[name]);
const rememberingRowsOf = weakMapMemoize(() => lruMemoize(rowsOfPlot, hasSameValues));

function rowsOf({ plots, complete, ...records }, now) {
  const of = (collection, plot) => byPlot(records[collection])(plot.id);
  const todayIn = {};
  return plots.flatMap((plot) =>
    rememberingRowsOf(plot)({
      plot,
      complete,
      now,
      today: (todayIn[plot.timeZone] ??= dayOf(now, plot.timeZone)),
      summary: of('summaries', plot)[0],
      operations: of('operations', plot),
      gaugeReadings: of('gaugeReadings', plot),
      traps: of('traps', plot),
      trapCounts: of('trapCounts', plot),
    }),
  );
}

const mostUrgentFirst = ({ need: a }, { need: b }) =>
  NEED_TYPES.indexOf(a.type) - NEED_TYPES.indexOf(b.type) ||
  Number(a.at > b.at) - Number(a.at < b.at);

function cardsOf({ workspace, ...records }, now) {
  const cards = new Map();
  for (const row of rowsOf(records, now)) {
    const { need, plot, inBloom } = row;
    // Plots in bloom get other hours than the rest.
    const id = [workspace.id, need.type, need.key, plot.timeZone, need.targets && inBloom].join();
    if (!cards.has(id)) cards.set(id, { id, workspace, need, rows: [] });
    const card = cards.get(id);
    card.rows.push(row);
    if (need.at < card.need.at) card.need = need;
  }
  return [...cards.values()];
}

/**
 * What every plot needs, the most urgent first, as cards of `{ id, workspace, need, rows }`. The
 * card's need is the most pressing of its rows'. Each farm holds its `workspace`, its `plots` and
 * their records by collection; until those are `complete`, nothing is known of its plots.
 */
export const todayCards = (farms, now) =>
  farms.flatMap((farm) => cardsOf(farm, now)).sort(mostUrgentFirst);

const FORECAST_NEEDS = ['spray', 'missed'];

function mayHide(type, need) {
  if (need.type === 'entryUnknown') return type === 'noEntry';
  return need.type === 'unknown' && (need.why === 'notOnPhone' || FORECAST_NEEDS.includes(type));
}

/** How many plots have a `type` of need. Null in place of a 0 that missing data could explain. */
export function countPlots(cards, type) {
  const ofType = cards.filter(({ need }) => need.type === type);
  if (ofType.length === 0 && cards.some(({ need }) => mayHide(type, need))) return null;
  return ofType.reduce((count, { rows }) => count + rows.length, 0);
}
