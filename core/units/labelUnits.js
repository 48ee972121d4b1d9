import { HA_PER_AC, L_PER_US_GAL } from './quantities.js';

const KG_PER_LB = 0.45359237;

const liquid = (symbol, size) => ({ symbol, size, productUnit: 'L' });
const solid = (symbol, size) => ({ symbol, size, productUnit: 'kg' });

/** Each `size` is in litres or kilograms. */
export const AMOUNTS = {
  L: liquid('L', 1),
  mL: liquid('mL', 0.001),
  kg: solid('kg', 1),
  g: solid('g', 0.001),
  gal: liquid('US gal', L_PER_US_GAL),
  qt: liquid('qt', L_PER_US_GAL / 4),
  pt: liquid('pt', L_PER_US_GAL / 8),
  floz: liquid('fl oz', L_PER_US_GAL / 128),
  lb: solid('lb', KG_PER_LB),
  oz: solid('oz', KG_PER_LB / 16),
};
const AMOUNTS_OF_SYSTEM = {
  metric: ['L', 'mL', 'kg', 'g'],
  us: ['gal', 'qt', 'pt', 'floz', 'lb', 'oz'],
};
const TYPED_IN_THOUSANDS = ['g', 'mL'];

/** What a label spreads an amount over. `size` is in hectares, 100 L or 10,000 m² of leaf wall. */
const DIVISORS = {
  ha: { per: 'area', system: 'metric', symbol: 'ha', size: 1 },
  m2: { per: 'area', system: 'metric', symbol: 'm²', size: 0.0001, amounts: ['mL', 'g'] },
  ac: { per: 'area', system: 'us', symbol: 'ac', size: HA_PER_AC },
  hL: { per: 'mix', system: 'metric', symbol: '100 L', size: 1 },
  '100gal': { per: 'mix', system: 'us', symbol: '100 US gal', size: L_PER_US_GAL },
  lwa: { per: 'leafWall', system: null, symbol: '10\u00a0000 m²', size: 1 },
};

function unitsOver([divisor, { per, system, symbol, size, amounts }]) {
  return (amounts ?? AMOUNTS_OF_SYSTEM[system ?? 'metric']).map((amount) => [
    `${amount}/${divisor}`,
    {
      per,
      system,
      amount,
      productUnit: AMOUNTS[amount].productUnit,
      symbol: `${AMOUNTS[amount].symbol}/${symbol}`,
      size: AMOUNTS[amount].size / size,
      thousands: TYPED_IN_THOUSANDS.includes(amount),
    },
  ]);
}

/** 1% is one litre or one kilogram in 100 L. Such a label gives its cap in this `amount`. */
const percentOf = (amount, system) => ({
  per: 'mix',
  system,
  amount,
  productUnit: AMOUNTS[amount].productUnit,
  symbol: '%',
  size: 1,
  thousands: false,
});

/**
 * The units in which labels print a dose, by an id such as `g/hL`. `size` is one such unit in
 * stored units. A unit with no `system` is offered to metric and US users alike.
 */
export const LABEL_UNITS = {
  ...Object.fromEntries(Object.entries(DIVISORS).flatMap(unitsOver)),
  '%L': percentOf('L', 'metric'),
  '%kg': percentOf('kg', 'metric'),
  '%gal': percentOf('gal', 'us'),
  '%lb': percentOf('lb', 'us'),
};

const PER_OF_BASIS = { area: 'area', fixed: 'area', concentration: 'mix', leafWall: 'leafWall' };

export const unitFitsBasis = (labelUnit, basis) =>
  LABEL_UNITS[labelUnit]?.per === PER_OF_BASIS[basis];

/** The units to offer for a basis, to a user of the unit system `units`. */
export const labelUnitsFor = (basis, units) =>
  Object.keys(LABEL_UNITS).filter(
    (id) => unitFitsBasis(id, basis) && [units, null].includes(LABEL_UNITS[id].system),
  );

/** The unit of the same label's amounts per area: one that doses in g/100 L caps in kg/ha. */
export function areaUnitOf(labelUnit) {
  const { per, system, amount, productUnit } = LABEL_UNITS[labelUnit];
  if (per === 'area') return labelUnit;
  return system === 'us' ? `${amount}/ac` : `${productUnit}/ha`;
}

/** The unit of the same label's highest strength, which labels give in the small unit. */
export function strengthUnitOf(labelUnit) {
  const { system, productUnit } = LABEL_UNITS[labelUnit];
  if (system === 'us') return productUnit === 'L' ? 'floz/100gal' : 'oz/100gal';
  return productUnit === 'L' ? 'mL/hL' : 'g/hL';
}
