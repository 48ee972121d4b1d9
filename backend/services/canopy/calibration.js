import { mean } from 'd3-array';
import { readFileSync } from 'node:fs';
import { weightedMean } from '../reconstruction/maths/statistics.js';

export const CALIBRATION_FILE = new URL('../../data/lai-calibration.json', import.meta.url);

/** Leaves the measures as the cloud gives them. */
export const UNCALIBRATED = { leafAreaFactor: 1, extraHeightM: 0, extraThicknessM: 0 };

export const calibrationOf = (crop) =>
  JSON.parse(readFileSync(CALIBRATION_FILE, 'utf8')).crops[crop];

/** One crop's entry, from rows given as { measured, truth }. The calibration file states the method. */
export function fitCalibration(rows) {
  const extraOf = (measure) =>
    weightedMean(
      rows,
      ({ measured, truth }) => measured[measure] - truth[measure],
      ({ truth }) => 1 / truth[measure],
    );
  const logRatioOf = ({ measured, truth }) =>
    Math.log(truth.leafAreaM2PerM / measured.leafAreaM2PerM);
  return {
    leafAreaFactor: Math.exp(mean(rows, logRatioOf)),
    extraHeightM: extraOf('heightM'),
    extraThicknessM: extraOf('thicknessM'),
    rows: rows.length,
  };
}
