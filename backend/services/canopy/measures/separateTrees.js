import { greatest, median, pairs, sum } from 'd3-array';
import { VOXEL_M } from '../foliage/densityGrid.js';
import { stretchOf } from './stretch.js';

/** The spacing given is surer than that between the middles of crowns, unless they differ by more. */
const SPACING_TOLERANCE = 0.2;

/** Thickness and leaf area for each metre of row, if these columns were all the foliage of `lengthM`. */
const spreadOver = (columns, lengthM) => ({
  thicknessM: (VOXEL_M * sum(columns, (column) => column.thicknessM)) / lengthM,
  leafAreaM2PerM: (VOXEL_M * sum(columns, (column) => column.leafAreaM2PerM)) / lengthM,
});

/** One spacing for each tree if the walk covers that, or else from the first trunk to the last. */
function wholeSpacings(columns, trees, plantSpacingM) {
  const [fromX, toX] = [trees[0].x, trees.at(-1).x];
  const seenM = median(pairs(trees, (left, right) => right.x - left.x));
  const spacingM = Math.abs(plantSpacingM / seenM - 1) < SPACING_TOLERANCE ? plantSpacingM : seenM;
  const betweenM = Math.round((toX - fromX) / spacingM) * spacingM;
  const coveredM = columns.at(-1).x - columns[0].x;
  const lengthM = betweenM + spacingM <= coveredM ? betweenM + spacingM : betweenM;
  return stretchOf(columns, (fromX + toX - lengthM) / 2, lengthM);
}

/** A tree's columns. If the end of the walk cuts it, its better-covered half stands for both. */
function wholeCrown({ x, columns }, allColumns) {
  const isCut = [allColumns[0], allColumns.at(-1)].some(
    (end) => end.thicknessM > 0 && columns.includes(end),
  );
  if (!isCut) return columns;
  const halves = [
    columns.filter((column) => column.x < x),
    columns.filter((column) => column.x > x),
  ];
  const half = greatest(halves, ({ length }) => length);
  return [...half, ...half];
}

/**
 * The measures of a row of separate trees: averages over whole plant spacings, with gaps as zero.
 * Two trees show their own spacing. One needs `plantSpacingM`, or else the stretch is taken for one
 * spacing, and that is returned as `assumedPlantSpacingM`.
 */
export function asSeparateTrees({ columns, stretch, plants }, plantSpacingM) {
  if (plants.length > 1) {
    const spacings = wholeSpacings(columns, plants, plantSpacingM);
    return { ...spreadOver(spacings, VOXEL_M * spacings.length), assumedPlantSpacingM: null };
  }
  const [tree] = plants;
  const spacingM = plantSpacingM ?? VOXEL_M * stretch.length;
  const crown = wholeCrown(tree, columns).filter(({ x }) => Math.abs(x - tree.x) <= spacingM / 2);
  return {
    ...spreadOver(plantSpacingM ? crown : stretch, spacingM),
    assumedPlantSpacingM: spacingM,
  };
}
