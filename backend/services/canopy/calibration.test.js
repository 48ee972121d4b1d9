import { CROPS } from '@leafwall/core/records/enums.js';
import { calibrationOf, fitCalibration } from './calibration.js';

test('a fitted calibration is the steady bias of its rows', () => {
  const rows = [1, 2].map((size) => ({
    measured: { heightM: size + 0.1, thicknessM: size / 2 - 0.04, leafAreaM2PerM: 6 * size },
    truth: { heightM: size, thicknessM: size / 2, leafAreaM2PerM: 3 * size },
  }));
  expect(fitCalibration(rows)).toEqual({
    extraHeightM: expect.closeTo(0.1, 9),
    extraThicknessM: expect.closeTo(-0.04, 9),
    leafAreaFactor: expect.closeTo(0.5, 9),
    rows: 2,
  });
});

test.each(CROPS)('%s has a calibration', (crop) => {
  expect(calibrationOf(crop).rows).toBeGreaterThan(0);
});
