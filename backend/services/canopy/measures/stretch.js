/**
 * The leaf columns of `lengthM` of row from `fromX`, moved along if need be to lie within those
 * given. A phone that is turned along the row sees a stretch ahead of the one walked.
 */
export function stretchOf(columns, fromX, lengthM) {
  const startX = Math.max(columns[0].x, Math.min(fromX, columns.at(-1).x - lengthM));
  return columns.filter(({ x }) => x >= startX && x < startX + lengthM);
}
