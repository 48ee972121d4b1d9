import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { entryNeed } from '@leafwall/core/advice/plotNeeds.js';
import { todaysRisk, tomorrowsRise } from '@leafwall/core/advice/todaysRisk.js';
import { scanCanopy } from '@leafwall/core/canopy/canopy.js';
import { byPlot } from '@leafwall/core/records/byPlot.js';
import { sortedByName } from './ordering';

const riskRank = ({ risk }) => risk?.index ?? -1;

/**
 * Each plot with its latest LAI, today's risk, tomorrow's rise and any entry ban: highest risk first,
 * and unknown risk last.
 */
export function plotRows(plots, summaries, now, operations = []) {
  const [summariesOf, operationsOf] = [byPlot(summaries), byPlot(operations)];
  return sortedByName(plots)
    .map((plot) => {
      const [summary] = summariesOf(plot.id);
      const risk = heldRisk(summary?.risk, plot, now);
      return {
        plot,
        lai: summary?.latestScan ? scanCanopy(summary.latestScan, plot).lai : null,
        risk: todaysRisk(risk),
        rise: tomorrowsRise(risk),
        noEntryUntil: entryNeed(operationsOf(plot.id), plot.timeZone, now)?.until ?? null,
      };
    })
    .sort((a, b) => riskRank(b) - riskRank(a));
}
