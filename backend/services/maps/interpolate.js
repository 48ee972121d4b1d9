/** Keeps the weight finite where a sample sits on a cell's centre. */
const LEAST_SQUARED_DISTANCE = 1e-12;

/**
 * Inverse distance weighting with power 2, at the centre of every cell. The result never leaves
 * the range of the samples. Single precision drops the last digits, so equal scans tie exactly.
 */
export function interpolate(samples, { columns, rows }) {
  const values = new Float32Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    const weights = new Float64Array(columns);
    const weightedSums = new Float64Array(columns);
    for (const { x, y, value } of samples) {
      const squaredRowGap = (row + 0.5 - y) ** 2 + LEAST_SQUARED_DISTANCE;
      for (let column = 0; column < columns; column++) {
        const columnGap = column + 0.5 - x;
        const weight = 1 / (columnGap * columnGap + squaredRowGap);
        weights[column] += weight;
        weightedSums[column] += weight * value;
      }
    }
    values.set(
      weightedSums.map((sum, column) => sum / weights[column]),
      row * columns,
    );
  }
  return values;
}
