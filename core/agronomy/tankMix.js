/** Less than this left over is floating-point error, not a part-tank. */
const NEGLIGIBLE_L = 1e-6;

/** What goes into each tank, and how many tanks cover `areaHa`. */
export function tankMix({ productPerHa, waterLHa, tankL, areaHa }) {
  const productPerL = productPerHa / waterLHa;
  const totalWaterL = waterLHa * areaHa;
  const fullTanks = Math.floor((totalWaterL + NEGLIGIBLE_L) / tankL);
  const restL = totalWaterL - fullTanks * tankL;
  return {
    productPerTank: productPerL * tankL,
    productPer100L: productPerL * 100,
    totalWaterL,
    totalProduct: productPerHa * areaHa,
    fullTanks,
    lastTank: restL > NEGLIGIBLE_L ? { waterL: restL, product: productPerL * restL } : null,
  };
}
