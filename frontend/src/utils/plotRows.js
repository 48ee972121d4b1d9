import { todaysRisk } from '@leafwall/core/advice/todaysRisk.js';
import { scanCanopy } from '@leafwall/core/canopy/canopy.js';
import { sortedByName } from './ordering';

const riskRank = ({ risk }) => risk?.index ?? -1;

/** Each plot with its latest LAI and today's risk: highest risk first, and unknown risk last. */
export function plotRows(plots, summaries, now) {
  const summaryOf = new Map(summaries.map((summary) => [summary.plotId, summary]));
  return sortedByName(plots)
    .map((plot) => {
      const summary = summaryOf.get(plot.id);
      return {
        plot,
        lai: summary?.latestScan ? scanCanopy(summary.latestScan, plot).lai : null,
        risk: todaysRisk(summary, plot, now),
      };
    })
    .sort((a, b) => riskRank(b) - riskRank(a));
}
