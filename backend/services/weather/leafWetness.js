const WETTING_RAIN_MM = 0.1;
/** Dew forms when the air is this close to its dew point, and lasts until it is much drier. */
const WETS_AT_DEPRESSION_C = 1.8;
const DRIES_AT_DEPRESSION_C = 3.8;
const MAGNUS = { slope: 17.625, offsetC: 243.04 };
const MINUTES_IN_HOUR = 60;

function dewPointC(tempC, rhPct) {
  const gamma = Math.log(rhPct / 100) + (MAGNUS.slope * tempC) / (MAGNUS.offsetC + tempC);
  return (MAGNUS.offsetC * gamma) / (MAGNUS.slope - gamma);
}

/** Minutes of leaf wetness in an hour, from rain and dew point depression; null if unknown. */
export function estimateLeafWetMin({ tempC, rhPct, rainMm }, wasWet) {
  if (rainMm >= WETTING_RAIN_MM) return MINUTES_IN_HOUR;
  if (tempC === null || rhPct === null) return null;
  const depressionC = tempC - dewPointC(tempC, rhPct);
  const wet = wasWet ? depressionC < DRIES_AT_DEPRESSION_C : depressionC <= WETS_AT_DEPRESSION_C;
  if (wet) return MINUTES_IN_HOUR;
  return rainMm === null ? null : 0;
}
