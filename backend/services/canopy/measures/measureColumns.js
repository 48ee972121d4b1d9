import { Refusal } from '@leafwall/core/records/Refusal.js';
import { mean, quantile } from 'd3-array';
import { VOXEL_M } from '../foliage/densityGrid.js';
import { confirmedShareOf, densenessOf, unseenLeafFactor, withLeafArea } from './leafArea.js';
import { spanOfPlant, splitIntoPlants } from './plants.js';
import { asSeparateTrees } from './separateTrees.js';
import { stretchOf } from './stretch.js';
import { withThickness } from './thickness.js';

/** This share of a plant's density is left out at its top and its base, as stray shoots. */
const TAIL_SHARE = 0.007;
/** Wind scatters the depths of leaves. This is the thickness that it would add if none were confirmed. */
const SCATTER_M = 0.25;
/** A crown's width is the thickness of its slices at this quantile, near their greatest. */
const WIDEST = 0.85;
/** With no spacing given, a plant is taken to be a little longer than wide, and a metre at least. */
const LENGTH_TO_WIDTH = 1.1;
const MIN_GUESSED_SPACING_M = 1;

const leafy = (columns) => columns.filter(({ thicknessM }) => thicknessM > 0);
const widthOf = (columns) => quantile(leafy(columns), WIDEST, ({ thicknessM }) => thicknessM);

function plantsOf(columns, stretch, plantSpacingM) {
  const guessM = Math.max(MIN_GUESSED_SPACING_M, LENGTH_TO_WIDTH * widthOf(stretch));
  const plants = splitIntoPlants(columns, plantSpacingM ?? guessM).filter(
    ({ x }) => x >= stretch[0].x && x <= stretch.at(-1).x,
  );
  if (plants.length === 0) throw new Refusal('walk.noWholePlant');
  return plants;
}

/** The measures of a row, both as a hedge and as separate trees, from its leaf columns. */
export function measureColumns(leafColumns, { walkedM, plantSpacingM, calibration }) {
  const { leafAreaFactor, extraHeightM, extraThicknessM } = calibration;
  const walked = stretchOf(leafColumns, 0, walkedM);
  const [denseness, confirmedShare] = [densenessOf(walked), confirmedShareOf(walked)];
  const outlined = withThickness(leafColumns, extraThicknessM + SCATTER_M * (1 - confirmedShare));
  const thicknessM = mean(leafy(stretchOf(outlined, 0, walkedM)), (column) => column.thicknessM);
  const unseen = unseenLeafFactor({ denseness, thicknessM, confirmedShare });
  const columns = withLeafArea(outlined, leafAreaFactor * unseen);
  const stretch = stretchOf(columns, 0, walkedM);
  const plants = plantsOf(columns, stretch, plantSpacingM);

  // The thin top and base hide nothing, so in a dense plant they are more of what is seen.
  const spans = plants.map((plant) => spanOfPlant(plant, TAIL_SHARE * denseness ** 3));
  const { assumedPlantSpacingM, ...trees } = asSeparateTrees(
    { columns, stretch, plants },
    plantSpacingM,
  );
  const hedge = {
    thicknessM,
    leafAreaM2PerM: mean(stretch, ({ leafAreaM2PerM }) => leafAreaM2PerM),
  };
  return {
    heightM: mean(spans, ({ baseM, topM }) => topM - baseM) - extraHeightM,
    foliageBaseM: mean(spans, ({ baseM }) => baseM) + extraHeightM / 2,
    crownWidthM: mean(plants, (plant) => widthOf(plant.columns)),
    gapShare: 1 - leafy(stretch).length / stretch.length,
    stretchM: VOXEL_M * stretch.length,
    plants: plants.length,
    byForm: { hedge, trees },
    assumedPlantSpacingM,
  };
}
