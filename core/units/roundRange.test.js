import * as fc from 'fast-check';
import { ROW_SPACING_M, TANK_L, TRV_M3_HA } from '../records/limits.js';
import { DOSE_PER_AREA } from '../records/schemas/product.js';
import { LABEL_UNITS } from './labelUnits.js';
import { toStoredUnits } from './parseTyped.js';
import { QUANTITIES } from './quantities.js';
import { roundRange } from './roundRange.js';

test('the row spacing reads 1.7 to 32 ft', () => {
  expect(roundRange(ROW_SPACING_M, QUANTITIES.length.us.size)).toEqual({ min: 1.7, max: 32 });
});

test('the tree row volume reads 720 to 1,400,000 ft³/ac', () => {
  expect(roundRange(TRV_M3_HA, QUANTITIES.trv.us.size)).toEqual({ min: 720, max: 1400000 });
});

test('limits that are round already stay as they are', () => {
  expect(roundRange({ min: 0, max: 2027 }, 1)).toEqual({ min: 0, max: 2027 });
});

test('a stated limit is accepted when it is typed, in any unit', () => {
  const sizes = [
    ...Object.values(QUANTITIES).map(({ us }) => us.size),
    ...Object.values(LABEL_UNITS).map(({ size }) => size),
  ];
  const anyRange = fc.constantFrom(ROW_SPACING_M, TANK_L, TRV_M3_HA, DOSE_PER_AREA);
  fc.assert(
    fc.property(anyRange, fc.constantFrom(...sizes), (range, size) => {
      const { min, max } = roundRange(range, size);
      expect(toStoredUnits(min, size)).toBeGreaterThanOrEqual(range.min);
      expect(toStoredUnits(max, size)).toBeLessThanOrEqual(range.max);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
