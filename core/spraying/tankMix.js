/** Less than this left over is not worth a part-tank, and would show as none. */
const NEGLIGIBLE_L = 0.05;

export const productPerTank = ({ productPerHa, waterLHa, tankL }) =>
  (productPerHa * tankL) / waterLHa;

/** What goes into each tank, and how many tanks cover `areaHa`. */
export function tankMix({ productPerHa, waterLHa, tankL, areaHa }) {
  const productIn = (litres) => productPerTank({ productPerHa, waterLHa, tankL: litres });
  const totalWaterL = waterLHa * areaHa;
  const fullTanks = Math.floor((totalWaterL + NEGLIGIBLE_L) / tankL);
  const restL = totalWaterL - fullTanks * tankL;
  return {
    productPerTank: productIn(tankL),
    productPer100L: productIn(100),
    totalWaterL,
    totalProduct: productPerHa * areaHa,
    fullTanks,
    lastTank: restL > NEGLIGIBLE_L ? { waterL: restL, product: productIn(restL) } : null,
  };
}
