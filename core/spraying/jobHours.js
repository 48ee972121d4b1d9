import { M2_PER_HA } from '../geo/area.js';
import { roundUp } from '../units/roundDown.js';
import { usualSpeedKmH, workingWidthM } from './driving.js';

// Both are estimates.
const WITH_TURNS = 1.2;
export const USUAL_FILL_MINUTES = 20;

const sumOf = (list, valueOf) => list.reduce((sum, item) => sum + valueOf(item), 0);

/**
 * The hours that a sprayer takes over `plots`: along the rows, turning and filling, but not on the
 * road between them. A plot may bring its `waterLHa`, without which it adds no filling, and its own
 * `speedKmH`. Null without a sprayer.
 */
export function jobHours(sprayer, plots) {
  if (!sprayer) return null;
  const alongRows = sumOf(plots, (plot) => {
    const drivenKm = (plot.areaHa * M2_PER_HA) / workingWidthM(sprayer, plot) / 1000;
    return drivenKm / (plot.speedKmH ?? usualSpeedKmH(sprayer, plot));
  });
  const waterL = sumOf(plots, ({ areaHa, waterLHa }) => areaHa * (waterLHa ?? 0));
  const fills = Math.max(1, roundUp(waterL / sprayer.tankL, 0));
  return alongRows * WITH_TURNS + (fills * (sprayer.fillMinutes ?? USUAL_FILL_MINUTES)) / 60;
}
