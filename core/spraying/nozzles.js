import { exceeds } from './labelFaults.js';

/** Flow through an opening grows with the square root of the pressure. */
const SQUARE_ROOT = 0.5;
/** Hollow cones for tree crops all work in this range. A sprayer can state its own. */
const CONE_BAR = { min: 5, max: 20, best: 10 };
/** A nozzle further than this from a new one's flow is replaced. */
const WEAR_LIMIT = 0.1;

/** Each colour's litres a minute at `atBar`. The two series give the same colours other flows. */
export const NOZZLE_CHARTS = {
  // ISO 10625.
  iso: {
    atBar: 3,
    exponent: SQUARE_ROOT,
    workingBar: CONE_BAR,
    flows: {
      lilac: 0.2,
      pink: 0.3,
      orange: 0.4,
      green: 0.6,
      yellow: 0.8,
      violet: 1,
      blue: 1.2,
      red: 1.6,
      brown: 2,
      grey: 2.4,
      white: 3.2,
    },
  },
  // Albuz ATR 80.
  atr: {
    atBar: 10,
    exponent: 0.48,
    workingBar: { min: 5, max: 25, best: 10 },
    flows: { lilac: 0.5, brown: 0.67, yellow: 1.03, orange: 1.39, red: 1.92, grey: 2.08 },
  },
};

export const coloursOf = (series) => Object.keys(NOZZLE_CHARTS[series]?.flows ?? {});

export function chartNozzle(series, colour) {
  const { flows, atBar, exponent } = NOZZLE_CHARTS[series];
  return { series, colour, flowLMin: flows[colour], atBar, exponent };
}

export const flowAt = ({ flowLMin, atBar, exponent }, pressureBar) =>
  flowLMin * (pressureBar / atBar) ** exponent;

export const pressureFor = ({ flowLMin, atBar, exponent }, wantedLMin) =>
  atBar * (wantedLMin / flowLMin) ** (1 / exponent);

/** The nozzles that a sprayer can be fitted with, the smallest first. No colour means any. */
export function nozzlesOf({ nozzleSeries: series, nozzleColours, nozzleFlowLMin, nozzleAtBar }) {
  if (series === 'other') {
    return [
      { series, colour: null, flowLMin: nozzleFlowLMin, atBar: nozzleAtBar, exponent: SQUARE_ROOT },
    ];
  }
  return coloursOf(series)
    .filter((colour) => nozzleColours.length === 0 || nozzleColours.includes(colour))
    .map((colour) => chartNozzle(series, colour));
}

export function pressureRange({ nozzleSeries, minBar, maxBar }) {
  const { min, max, best } = NOZZLE_CHARTS[nozzleSeries]?.workingBar ?? CONE_BAR;
  return { min: minBar ?? min, max: maxBar ?? max, best };
}

/** The flows at which a nozzle is kept. */
export const goodFlows = (newLMin) => ({
  min: newLMin * (1 - WEAR_LIMIT),
  max: newLMin * (1 + WEAR_LIMIT),
});

/** What a jug test says of a nozzle: `good`, `worn` or `blocked`. */
export function jugVerdict(measuredLMin, newLMin) {
  const { min, max } = goodFlows(newLMin);
  if (exceeds(measuredLMin, max)) return 'worn';
  return exceeds(min, measuredLMin) ? 'blocked' : 'good';
}
