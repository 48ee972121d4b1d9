// Heat is in Celsius degree-days. docs/season-and-traps.md says which figures are published and
// which are ours.
import { aboveDailyMean, singleSine } from '@leafwall/core/weather/degreeDays.js';

const treatment = (from, peak, until) => ({ from, peak, until });

/** The last of an insect's `treatments` comes again with each `generation`. */
export const INSECT_MODELS = [
  {
    id: 'codlingMoth',
    source: 'Washington State University',
    baseC: 10,
    cutOffC: 31.1,
    treatments: [treatment(122, 267, 444), treatment(611, 878, 1100)],
    generation: 589,
  },
  {
    id: 'orientalFruitMoth',
    source: 'UC IPM',
    baseC: 7.2,
    cutOffC: 32.2,
    treatments: [treatment(278, 306, 334)],
    generation: 536,
  },
  {
    id: 'peachTwigBorer',
    source: 'UC IPM',
    baseC: 10,
    cutOffC: 31.1,
    treatments: [treatment(222, 250, 278)],
    generation: 600,
  },
  {
    id: 'redScale',
    source: 'UC Lindcove',
    baseC: 11.7,
    treatments: [treatment(306, 334, 362)],
    generation: 611,
  },
].map((model) => ({ kind: 'degreeDays', ...model }));

export const FIRE_BLIGHT = {
  id: 'fireBlight',
  kind: 'blossom',
  source: 'CougarBlight 2010 (Smith & Pusey); Cornell',
  firstValueAtF: 51,
  valueOfHourByF: [
    0.05, 0.1, 0.16, 0.21, 0.23, 0.29, 0.33, 0.38, 0.44, 0.52, 0.62, 0.72, 0.95, 1.06, 1.16, 1.41,
    2, 2.7, 3.3, 4, 4.9, 6.3, 7.95, 11, 14.1, 17, 20.3, 23.5, 27, 30, 33.2, 36, 38.9, 42.2, 46,
    48.2, 50.2, 52, 52, 51.5, 50.5, 47.5, 40, 28, 10,
  ],
  summedDays: 4,
  highFromByBlightNearby: { none: 300, lastYear: 150, active: 80 },
  wetness: { curve: 'fixed', hours: 2 },
  dryHoursToEnd: 4,
  fullRiskAt: 2,
};

/** The mature share is the normal distribution's at `slope` × degree-days + `intercept`. */
export const ASCOSPORES = { baseC: 0, slope: 0.01, intercept: -2.49, dryDaysToPause: 7 };

/** McIntosh, from the start of the season. */
export const APPLE_STAGES = {
  method: singleSine,
  baseC: 6.1,
  startsAfterDays: 0,
  stages: { greenTip: 56, pink: 161, bloom: 192, petalFall: 252 },
};

/** Parker et al. 2013, from the season's 60th day. Merlot stands for the varieties not listed. */
export const VINE_STAGES = {
  method: aboveDailyMean,
  baseC: 0,
  startsAfterDays: 59,
  stages: { bloom: 1269, veraison: 2636 },
  stagesByVariety: new Map([
    ['chardonnay', { bloom: 1217, veraison: 2547 }],
    ['cabernet sauvignon', { bloom: 1299, veraison: 2689 }],
  ]),
};
