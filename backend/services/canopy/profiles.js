/**
 * Sums one of a grid's `values` over a box of cells: in `total`, `byLayer` and `byLevel`.
 * The box gives `columns`, `levels` and `layers`, each as [first, one past the last].
 */
export function profilesOf(grid, values, { columns, levels, layers }) {
  const byLayer = new Float64Array(grid.layers);
  const byLevel = new Float64Array(grid.levels);
  const [firstLayer, endLayer] = layers;
  let total = 0;
  for (let column = columns[0]; column < columns[1]; column++) {
    for (let level = levels[0]; level < levels[1]; level++) {
      const start = (column * grid.levels + level) * grid.layers;
      let inLevel = 0;
      for (let layer = firstLayer; layer < endLayer; layer++) {
        byLayer[layer] += values[start + layer];
        inLevel += values[start + layer];
      }
      byLevel[level] += inLevel;
      total += inLevel;
    }
  }
  return { total, byLayer, byLevel };
}
