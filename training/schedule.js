import { sum } from 'd3-array';

/** Small views teach most for their cost. The last ones come near the app's 240 px. */
const STAGES = [
  { sizePx: 96, steps: 2200 },
  { sizePx: 128, steps: 2400 },
  { sizePx: 160, steps: 1200 },
  { sizePx: 192, steps: 800 },
];
const PEAK_LEARNING_RATE = 0.004;
const WARM_UP_STEPS = 100;

export const STEP_COUNT = sum(STAGES, ({ steps }) => steps);

const SIZES_PX = STAGES.flatMap(({ sizePx, steps }) => Array(steps).fill(sizePx));

/** Steps count from 1. */
export const viewSizePxAt = (step) => SIZES_PX[step - 1];

/** It rises quickly, holds through the first stage, and then falls evenly to zero. */
export function learningRateAt(step) {
  const falling = (STEP_COUNT - step) / (STEP_COUNT - STAGES[0].steps);
  return PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEPS, 1, falling);
}
