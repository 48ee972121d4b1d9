import { array, boolean, object } from 'yup';
import { LABEL_UNITS, unitFitsBasis } from '../../units/labelUnits.js';
import { CROPS, SPECIES } from '../enums.js';
import * as limits from '../limits.js';
import { choiceOf, integerIn, numberIn, optional, textUpTo } from './fields.js';

export const DOSE_BASES = ['area', 'concentration', 'leafWall', 'fixed'];
export const ACTIONS = ['contact', 'translaminar', 'systemic'];
/** In the order in which they go into the tank. Capitals are the codes that labels print. */
export const FORMULATIONS = ['conditioner', 'WP', 'WG', 'SC', 'EC', 'SL', 'other', 'surfactant'];

export const MAX_USES = 40;
export const MAX_TARGETS = 20;
const MAX_RESISTANCE_GROUPS = 5;
const SUBSTANCE_LENGTH = 300;
/** Litres or kilograms for a hectare of ground or of leaf wall. Some hormones take under a gram. */
export const DOSE_PER_AREA = { min: 0.0001, max: 100 };
/** Litres or kilograms in 100 L. */
const DOSE_PER_100_L = { min: 0.0001, max: 25 };
const AMOUNT_PER_YEAR = { min: 0.0001, max: 1000 };

export const doseOfBasis = (adapt = (field) => field) =>
  adapt(numberIn(DOSE_PER_AREA)).when('basis', {
    is: 'concentration',
    then: () => adapt(numberIn(DOSE_PER_100_L)),
  });

const notAbove = (otherField, key) => ({
  name: 'inOrder',
  message: { key },
  skipAbsent: true,
  test: (value, { parent }) => !(value > (parent[otherField] ?? Infinity)),
});

const listOf = (entry, most) =>
  array(entry).required().default([]).max(most, { key: 'forms.tooMany', most });

export const labelUnit = () => choiceOf(Object.keys(LABEL_UNITS));

/**
 * One line of a label. No crops means any crop. A target is an id of `TARGETS_BY_CROP` or free
 * text. `labelDose`, the highest, and `minDose` are litres or kilograms for a hectare, 100 L or
 * 10,000 m² of leaf wall, by `basis`; `labelUnit` is how the label prints them.
 */
export const labelUseSchema = object({
  crops: array(choiceOf([...CROPS, ...SPECIES]))
    .required()
    .default([]),
  targets: listOf(textUpTo(limits.NAME_LENGTH), MAX_TARGETS),
  basis: choiceOf(DOSE_BASES),
  labelUnit: labelUnit().test({
    name: 'fitsBasis',
    message: { key: 'forms.choose' },
    skipAbsent: true,
    test: (unit, { parent }) => unitFitsBasis(unit, parent.basis ?? 'area'),
  }),
  labelDose: doseOfBasis(),
  minDose: doseOfBasis((dose) => optional(dose).test(notAbove('labelDose', 'forms.aboveLabel'))),
  maxPerHa: optional(numberIn(DOSE_PER_AREA)),
  maxPer100L: optional(numberIn(DOSE_PER_100_L)),
  minWaterLHa: optional(numberIn(limits.APPLIED_WATER_L_HA)).test(
    notAbove('maxWaterLHa', 'forms.aboveMostWater'),
  ),
  maxWaterLHa: optional(numberIn(limits.APPLIED_WATER_L_HA)),
  mayConcentrate: boolean().required().default(false),
  reentryHours: optional(numberIn(limits.REENTRY_HOURS)),
  preHarvestDays: optional(integerIn(limits.PRE_HARVEST_DAYS)),
  minIntervalDays: optional(integerIn({ min: 1, max: 365 })),
  maxSpraysPerYear: optional(integerIn({ min: 1, max: 50 })),
  maxPerHaPerYear: optional(numberIn(AMOUNT_PER_YEAR)),
});

/** A product of the workspace, as its label describes it. */
export const productSchema = object({
  name: textUpTo(limits.NAME_LENGTH),
  authorisationNumber: optional(textUpTo(limits.NAME_LENGTH)),
  formulation: optional(choiceOf(FORMULATIONS)),
  activeSubstance: optional(textUpTo(SUBSTANCE_LENGTH)),
  // Each names its scheme, as in "FRAC 3" and "IRAC 3A", since both use the same numbers.
  resistanceGroups: listOf(textUpTo(20), MAX_RESISTANCE_GROUPS),
  // Kilograms of copper metal in 100 kg or 100 L of product.
  copperPct: optional(numberIn({ min: 0, max: 100 })),
  action: optional(choiceOf(ACTIONS)),
  coverDays: optional(integerIn({ min: 1, max: 60 })),
  washOffMm: optional(numberIn({ min: 1, max: 200 })),
  uses: listOf(labelUseSchema, MAX_USES).min(1, { key: 'forms.required' }),
});
