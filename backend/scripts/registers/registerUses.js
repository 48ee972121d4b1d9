import { productSchema } from '@leafwall/core/records/schemas/product.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { readTyped } from '@leafwall/core/units/parseTyped.js';

const BASIS_OF = { area: 'area', mix: 'concentration' };

function labelUnitNamed(text, isLiquid) {
  if (text === '%') return isLiquid ? '%L' : '%kg';
  const name = text.toLowerCase().replace('cc/', 'ml/');
  return Object.keys(LABEL_UNITS).find((unit) => unit.toLowerCase() === name);
}

/** Registers write counts as text, such as "Máx. 5" or "7-14 días". */
function wholeNumber(text, pick) {
  const numbers = text.match(/\d+/g);
  return numbers ? pick(...numbers.map(Number)) : null;
}

/** Each register's file, and where a row of it has what a product needs. */
export const REGISTERS = {
  'es-mapa-uses.csv': {
    delimiter: ',',
    read: (row) => ({
      // A few uses belong to a product that the register lists by number alone.
      name: row.Nombre || row.Num_Registro,
      authorisationNumber: row.Num_Registro,
      activeSubstance: row.Formulado,
      target: row.Agente,
      unit: row['Unidad Medida dosis'],
      // A content given as weight in volume is that of a liquid.
      isLiquid: row.Formulado.includes('P/V'),
      doses: [row.Dosis_Min, row.Dosis_Max],
      preHarvest: row['Plazo Seguridad'],
      sprays: row.Aplicaciones,
      interval: row.IntervaloAplicaciones,
    }),
  },
  'fr-ephy-uses.csv': {
    delimiter: ';',
    read: (row) => ({
      name: row['nom produit'],
      authorisationNumber: row['numero AMM'],
      activeSubstance: row['Substances actives'],
      target: row['identifiant usage'].split('*').at(-1),
      unit: row['dose retenue unite'],
      doses: [row['dose retenue']],
      preHarvest: row['delai avant recolte jour'],
      sprays: row["nombre max d'application"],
      interval: '',
    }),
  },
};

/**
 * A register's use as a `product`, or why it is not one: `notASprayDose` if it gives no amount for
 * an area or a volume of spray, and `refused` if the schema does not take it.
 */
export function fitToSchema({
  target,
  unit,
  isLiquid,
  doses,
  preHarvest,
  sprays,
  interval,
  ...names
}) {
  const labelUnit = labelUnitNamed(unit, isLiquid);
  if (!labelUnit) return { notASprayDose: unit || 'no unit' };

  const { per, size } = LABEL_UNITS[labelUnit];
  const amounts = doses
    .map((dose) => readTyped(dose, { size }))
    .filter((amount) => amount !== null && amount !== 0);
  const use = {
    targets: [target],
    basis: BASIS_OF[per],
    labelUnit,
    labelDose: amounts.at(-1),
    minDose: amounts.length > 1 ? amounts[0] : null,
    preHarvestDays: wholeNumber(preHarvest, Math.max),
    maxSpraysPerYear: wholeNumber(sprays, Math.max),
    minIntervalDays: wholeNumber(interval, Math.min),
  };
  try {
    return { product: productSchema.validateSync({ ...names, uses: [use] }) };
  } catch ({ path, errors }) {
    return { refused: `${path}: ${errors[0].key}` };
  }
}
