import { CROPS } from '@leafwall/core/records/enums.js';
import { readFile } from 'node:fs/promises';
import { applyCalibration, CALIBRATION_FILE, fitCalibration } from './calibration.js';

test('a fitted calibration undoes a steady bias on a row that it was not fitted to', () => {
  const calibration = fitCalibration([
    {
      survey: { heightM: 1.04, thicknessM: 0.54, leafAreaM2PerM: 6 },
      truth: { heightM: 1, thicknessM: 0.5, leafAreaM2PerM: 3 },
    },
  ]);
  expect(
    applyCalibration({ heightM: 2.04, thicknessM: 0.84, leafAreaM2PerM: 10 }, calibration),
  ).toMatchObject({
    heightM: expect.closeTo(2, 9),
    thicknessM: expect.closeTo(0.8, 9),
    leafAreaM2PerM: expect.closeTo(5, 9),
  });
});

test('every crop has a calibration', async () => {
  const { crops } = JSON.parse(await readFile(CALIBRATION_FILE, 'utf8'));
  expect(Object.keys(crops).sort()).toEqual(CROPS.toSorted());
});
