import { formOf } from '../canopy/plotForm.js';

/** Deep crowns need time for the air to pass through them. The ranges are those of DOSA3D. */
const SPEEDS_KM_H = {
  wall: { usual: 5, most: 7 },
  citrus: { usual: 2, most: 5 },
  deepCrowns: { usual: 2.5, most: 5 },
};

export const TIMED_RUN_M = 100;

export function advisedSpeeds(plot) {
  if (plot.crop === 'citrus') return SPEEDS_KM_H.citrus;
  const hasDeepCrowns = ['olive', 'tropical'].includes(plot.crop) && formOf(plot) === 'trees';
  return hasDeepCrowns ? SPEEDS_KM_H.deepCrowns : SPEEDS_KM_H.wall;
}

export const usualSpeedKmH = (sprayer, plot) => sprayer.speedKmH ?? advisedSpeeds(plot).usual;

export const workingWidthM = ({ rowsPerPass }, { rowSpacingM }) => rowsPerPass * rowSpacingM;

export const speedOfTimedRun = (seconds) => (3.6 * TIMED_RUN_M) / seconds;

/** The share of a row of separate trees that crowns fill. Null for a hedge, or if not measured. */
export function crownShareOf(plot, canopy) {
  const crownWidthM = canopy?.source === 'tape' ? plot.tape.widthM : canopy?.crownWidthM;
  if (formOf(plot) !== 'trees' || !(crownWidthM > 0)) return null;
  return Math.min(1, crownWidthM / plot.plantSpacingM);
}
