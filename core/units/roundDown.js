/** Keeps 630, held as 629.9999999999999, from being cut to 629. */
export const ROUNDING_SLACK = 1 + 1e-12;

/** A rate is cut short and never rounded up, so that no figure exceeds the label. */
export function roundDown(value, digits) {
  const scale = 10 ** digits;
  return Math.floor(value * scale * ROUNDING_SLACK) / scale;
}

/** Water is rounded the other way, so that no mix is stronger than worked out. */
export function roundUp(value, digits) {
  const scale = 10 ** digits;
  return Math.ceil((value * scale) / ROUNDING_SLACK) / scale;
}
