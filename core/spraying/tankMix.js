import { FORMULATIONS } from '../records/schemas/product.js';

/** Less than this left over is not worth a part-tank, and would show as none. */
const NEGLIGIBLE_L = 0.05;
/** Strengths that agree to this many figures differ by floating-point error alone. */
const SAME_STRENGTH_FIGURES = 8;

export const productPerTank = ({ productPerHa, waterLHa, tankL }) =>
  (productPerHa * tankL) / waterLHa;

const mixingRank = ({ formulation }) => FORMULATIONS.indexOf(formulation ?? 'other');

function recipeOf({ products, waterLHa }) {
  return [...products]
    .sort((a, b) => mixingRank(a) - mixingRank(b))
    .map((entry) => ({ entry, perLitre: entry.dosePerHa / waterLHa }));
}

function loadsOf({ recipe, sprays }) {
  const { tankL } = sprays[0];
  const load = (waterL) => ({
    waterL,
    products: recipe.map(({ entry, perLitre }) => ({ entry, amount: perLitre * waterL })),
  });
  const totalL = sprays.reduce((sum, spray) => sum + spray.waterLHa * spray.treatedAreaHa, 0);
  const fullTanks = Math.floor((totalL + NEGLIGIBLE_L) / tankL);
  const restL = totalL - fullTanks * tankL;
  return {
    sprays,
    fullTanks,
    fullTank: load(tankL),
    lastTank: restL > NEGLIGIBLE_L || fullTanks === 0 ? load(restL) : null,
    total: load(totalL),
  };
}

/** Whether a spray holds all that its tanks are worked out from. */
export const canBeMixed = ({ products, waterLHa, tankL, treatedAreaHa }) =>
  Boolean(waterLHa && tankL && treatedAreaHa) &&
  products.length > 0 &&
  products.every(({ dosePerHa, unit }) => dosePerHa && unit);

/**
 * The tanks for sprays that `canBeMixed`. Plots that take the same products at the same strength
 * share their tanks, and every other strength is a mix of its own. Each mix has its `sprays`, the
 * number of `fullTanks`, and three loads of `{ waterL, products }` in mixing order: `fullTank`,
 * `lastTank` (null if none is needed) and `total`.
 */
export function tankMixes(sprays) {
  const mixes = new Map();
  for (const spray of sprays) {
    const recipe = recipeOf(spray);
    const strengths = recipe.map(({ entry, perLitre }) => [
      entry.name,
      entry.unit,
      perLitre.toPrecision(SAME_STRENGTH_FIGURES),
    ]);
    const key = JSON.stringify([spray.tankL, strengths]);
    if (!mixes.has(key)) mixes.set(key, { recipe, sprays: [] });
    mixes.get(key).sprays.push(spray);
  }
  return [...mixes.values()].map(loadsOf);
}
