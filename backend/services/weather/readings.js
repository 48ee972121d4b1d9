/** Beyond these a value is a fault or a "no data" code such as -999, and not weather. */
export const READING_RANGES = {
  tempC: [-70, 60],
  rhPct: [0, 105], // sensors read a little over 100 in fog
  rainMm: [0, 400],
  windMs: [0, 120],
  gustMs: [0, 120],
  leafWetMin: [0, 60],
};

export function isPlausible(name, value) {
  const [least, most] = READING_RANGES[name];
  return value >= least && value <= most;
}
