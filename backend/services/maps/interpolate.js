/** One sample for each cell that holds scans: their mean position, in cells, and mean value. */
export function samplesOf(scans, field, grid) {
  const sumsByCell = new Map();
  for (const scan of scans) {
    const [x, y] = grid.toCells(scan.location.coordinates);
    const cell = `${Math.floor(x)},${Math.floor(y)}`;
    const sums = sumsByCell.get(cell) ?? { x: 0, y: 0, value: 0, count: 0 };
    sums.x += x;
    sums.y += y;
    sums.value += scan[field];
    sums.count += 1;
    sumsByCell.set(cell, sums);
  }
  const means = [...sumsByCell.values()].map(({ x, y, value, count }) => ({
    x: x / count,
    y: y / count,
    value: value / count,
  }));
  // UTM cannot place a position a quarter of the way round the Earth. It would carry no weight.
  return means.filter(({ x }) => Number.isFinite(x));
}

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
