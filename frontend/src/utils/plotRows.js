import { deriveCanopy } from '@leafwall/core/agronomy/canopy.js';
import { todaysRisk } from '@leafwall/core/agronomy/todaysRisk.js';
import { fold } from './textSearch';

// Padding puts "Block 2" before "Block 10". On Android, Intl.Collator would call Java for each pair.
const sortNameOf = (name) => fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const riskRank = ({ risk }) => risk?.index ?? -1;
const byName = (a, b) => Number(a.sortName > b.sortName) - Number(a.sortName < b.sortName);

/** Each plot with its latest LAI and today's risk: highest risk first, and unknown risk last. */
export function plotRows(plots, summaries, now) {
  const summaryOf = new Map(summaries.map((summary) => [summary.plotId, summary]));
  return plots
    .map((plot) => {
      const summary = summaryOf.get(plot.id);
      return {
        plot,
        lai: summary?.latestScan ? deriveCanopy(summary.latestScan, plot.rowSpacingM).lai : null,
        risk: todaysRisk(summary, plot, now),
        sortName: sortNameOf(plot.name),
      };
    })
    .sort((a, b) => riskRank(b) - riskRank(a) || byName(a, b));
}
