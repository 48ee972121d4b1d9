// Exact by definition.
const M_PER_FT = 0.3048;
const MM_PER_IN = 25.4;
const KM_PER_MILE = 1.609344;
const BAR_PER_PSI = 0.06894757293168;
export const HA_PER_AC = 0.40468564224;
export const L_PER_US_GAL = 3.785411784;

/** `size` is one such unit in the metric unit that is stored; `digits` are the decimals shown. */
const unit = (symbol, digits, size = 1, zero = 0) => ({ symbol, digits, size, zero });
const everywhere = (symbol, digits) => ({ metric: unit(symbol, digits), us: unit(symbol, digits) });

/** `thousands` marks the quantities in whose fields "6.400" is typed to mean 6400. */
export const QUANTITIES = {
  count: everywhere('', 0),
  lai: everywhere('', 2),
  percent: everywhere('%', 0),
  length: { metric: unit('m', 2), us: unit('ft', 2, M_PER_FT) },
  distance: { metric: unit('m', 0), us: unit('ft', 0, M_PER_FT) },
  markerSide: { metric: unit('mm', 0), us: unit('in', 2, MM_PER_IN) },
  area: { metric: unit('ha', 2), us: unit('ac', 2, HA_PER_AC) },
  volumePerLength: { metric: unit('m³/m', 2), us: unit('ft³/ft', 1, M_PER_FT ** 2) },
  lwa: {
    metric: unit('m²/ha', 0),
    us: unit('ft²/ac', 0, M_PER_FT ** 2 / HA_PER_AC),
    thousands: true,
  },
  trv: {
    metric: unit('m³/ha', 0),
    us: unit('ft³/ac', 0, M_PER_FT ** 3 / HA_PER_AC),
    thousands: true,
  },
  water: { metric: unit('L', 0), us: unit('US gal', 1, L_PER_US_GAL), thousands: true },
  waterRate: {
    metric: unit('L/ha', 0),
    us: unit('US gal/ac', 1, L_PER_US_GAL / HA_PER_AC),
    thousands: true,
  },
  speed: { metric: unit('km/h', 1), us: unit('mph', 2, KM_PER_MILE) },
  pressure: { metric: unit('bar', 1), us: unit('psi', 0, BAR_PER_PSI) },
  flow: { metric: unit('L/min', 2), us: unit('US gal/min', 3, L_PER_US_GAL) },
  jug: { metric: unit('mL', 0, 0.001), us: unit('fl oz', 1, L_PER_US_GAL / 128), thousands: true },
  temperature: { metric: unit('°C', 0), us: unit('°F', 0, 5 / 9, 32) },
  temperatureGap: { metric: unit('°C', 1), us: unit('°F', 1, 5 / 9) },
  wind: { metric: unit('m/s', 1), us: unit('mph', 1, 0.44704) },
  rain: { metric: unit('mm', 1), us: unit('in', 2, MM_PER_IN) },
};

export function fromMetric(quantity, value, units) {
  const { size, zero } = QUANTITIES[quantity][units];
  return value / size + zero;
}

export function toMetric(quantity, value, units) {
  const { size, zero } = QUANTITIES[quantity][units];
  return (value - zero) * size;
}

export const CANOPY_QUANTITIES = {
  heightM: 'length',
  thicknessM: 'length',
  volumeM3PerM: 'volumePerLength',
  lai: 'lai',
  lwaM2Ha: 'lwa',
  trvM3Ha: 'trv',
};
