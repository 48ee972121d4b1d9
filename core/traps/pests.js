import { modelsOf } from '../advice/modelChoice.js';

/**
 * Catches in one trap in a week from which advice says to act. They are regional, so a trap's can
 * be edited. For a pest with none, advice goes by damaged fruit and a trap only shows the flight.
 */
export const USUAL_THRESHOLDS = {
  lobesia: null,
  oliveFly: null,
  oliveMoth: 35,
  codlingMoth: 5,
  orientalFruitMoth: 10,
  peachTwigBorer: 7,
  medfly: 3.5,
  redScale: null,
  berryBorer: null,
  otherPest: null,
};
export const TRAP_PESTS = Object.keys(USUAL_THRESHOLDS);

const PESTS_WITHOUT_MODEL = {
  vine: ['lobesia'],
  olive: ['oliveMoth'],
  fruit: ['medfly'],
  citrus: [],
  tropical: ['berryBorer', 'medfly'],
};

/** The pests that a plot's traps are offered for. */
export const trapPestsOf = (plot) => [
  ...modelsOf(plot)
    .map(({ id }) => id)
    .filter((id) => TRAP_PESTS.includes(id)),
  ...PESTS_WITHOUT_MODEL[plot.crop],
  'otherPest',
];
