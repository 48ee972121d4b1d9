import { mean, sum } from '../reconstruction/maths/statistics.js';

export const CALIBRATION_FILE = new URL('../../data/lai-calibration.json', import.meta.url);

/** Errors of these shares of the true height and thickness weigh the same in the fit. */
const TOLERANCES = { heightM: 0.02, thicknessM: 0.07 };

/** A survey's measures, corrected by one crop's entry in the calibration file. */
export function applyCalibration(survey, { leafAreaFactor, overhangM }) {
  return {
    ...survey,
    heightM: survey.heightM - 2 * overhangM,
    thicknessM: survey.thicknessM - 2 * overhangM,
    foliageBaseM: survey.foliageBaseM + overhangM,
    leafAreaM2PerM: survey.leafAreaM2PerM * leafAreaFactor,
  };
}

/** One crop's entry, from rows given as { survey, truth }. The calibration file states the method. */
export function fitCalibration(rows) {
  const logRatios = rows.map(({ survey, truth }) =>
    Math.log(truth.leafAreaM2PerM / survey.leafAreaM2PerM),
  );
  const overhangs = rows.flatMap(({ survey, truth }) =>
    Object.entries(TOLERANCES).map(([measure, tolerance]) => ({
      metres: (survey[measure] - truth[measure]) / 2,
      weight: 1 / (tolerance * truth[measure]) ** 2,
    })),
  );
  const totalWeight = sum(overhangs.map(({ weight }) => weight));
  return {
    leafAreaFactor: Math.exp(mean(logRatios)),
    overhangM: sum(overhangs.map(({ metres, weight }) => metres * weight)) / totalWeight,
    rows: rows.length,
  };
}
