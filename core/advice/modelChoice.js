import { weakMapMemoize } from 'reselect';
import { daysBetween } from '../time/days.js';

const POME_FRUIT = ['apple', 'pear'];
const STONE_FRUIT = ['peach', 'cherry', 'apricot', 'plum', 'almond'];

/** Until petal fall is entered, bloom is taken to last as long as a slow pear's. */
export const LONGEST_BLOOM_DAYS = 35;

export const BLIGHT_NEARBY = ['none', 'lastYear', 'active'];
export const USUAL_BLIGHT_NEARBY = 'lastYear';

/**
 * A model without `hosts` applies to every species of its crop. One that `startsOff` applies only
 * to some varieties or regions. One that `needs` a date does not run without it.
 */
const MODELS_BY_CROP = {
  vine: [{ id: 'downyMildew' }, { id: 'powderyMildew' }, { id: 'botrytis' }, { id: 'blackRot' }],
  olive: [{ id: 'peacockSpot' }, { id: 'oliveFly' }],
  fruit: [
    { id: 'appleScab', hosts: ['apple'] },
    { id: 'pearScab', hosts: ['pear'] },
    { id: 'peachLeafCurl', hosts: ['peach'] },
    { id: 'brownRot', hosts: STONE_FRUIT },
    { id: 'fireBlight', hosts: POME_FRUIT, needs: 'bloom' },
    { id: 'codlingMoth', hosts: POME_FRUIT, needs: 'firstCatch' },
    { id: 'orientalFruitMoth', hosts: [...STONE_FRUIT, ...POME_FRUIT], needs: 'firstCatch' },
    { id: 'peachTwigBorer', hosts: STONE_FRUIT, needs: 'firstCatch' },
  ],
  citrus: [
    { id: 'alternariaBrownSpot', startsOff: true },
    { id: 'citrusBlackSpot', startsOff: true },
    { id: 'medfly' },
    { id: 'redScale', needs: 'firstCatch' },
  ],
  tropical: [
    { id: 'coffeeRust', hosts: ['coffee'] },
    { id: 'blackSigatoka', hosts: ['banana'] },
    { id: 'mangoAnthracnose', hosts: ['mango'] },
  ],
};

const MODELS = Object.values(MODELS_BY_CROP).flat();
const idsOf = (models) => models.map(({ id }) => id);

export const MODEL_IDS = idsOf(MODELS);
export const FIRST_CATCH_PESTS = idsOf(MODELS.filter(({ needs }) => needs === 'firstCatch'));
const OFF_AT_FIRST = idsOf(MODELS.filter(({ startsOff }) => startsOff));

/** Every model of a plot's crop and species, whether it is on or off. */
export const modelsOf = ({ crop, species }) =>
  MODELS_BY_CROP[crop].filter(({ hosts }) => !species || !hosts || hosts.includes(species));

export const isModelOn = (plot, id) => plot.modelSwitches?.[id] ?? !OFF_AT_FIRST.includes(id);

export function isInBloom({ growthStage, bloomFrom, bloomTo }, day) {
  if (growthStage === 'bloom') return true;
  if (!bloomFrom || day < bloomFrom) return false;
  return bloomTo ? day <= bloomTo : daysBetween(bloomFrom, day) < LONGEST_BLOOM_DAYS;
}

export function hasStartDate(plot, { id, needs }) {
  if (needs === 'firstCatch') return Boolean(plot.firstCatches?.[id]);
  return needs !== 'bloom' || plot.growthStage === 'bloom' || Boolean(plot.bloomFrom);
}

/** The day on which the season of `day` began: 1 January, or 1 July south of the equator. */
export function seasonStart(plot, day) {
  const [, latitude] = plot.boundary.coordinates[0][0];
  const year = Number(day.slice(0, 4));
  if (latitude >= 0) return `${year}-01-01`;
  return `${day >= `${year}-07-01` ? year : year - 1}-07-01`;
}

/** A tropical bloom can run on from one season into the next. */
const bloomsSince = ({ bloomFrom, bloomTo }, day) =>
  bloomFrom >= day || isInBloom({ bloomFrom, bloomTo }, day);

/** The plot without the start dates of earlier seasons, which are asked for again. */
export function inThisSeason(plot, today) {
  const start = seasonStart(plot, today);
  const isCurrent = (day) => Boolean(day) && day >= start;
  const catches = Object.entries(plot.firstCatches ?? {}).filter(([, day]) => isCurrent(day));
  return {
    ...plot,
    firstCatches: Object.fromEntries(catches),
    ...(!isCurrent(plot.greenTipOn) && { greenTipOn: null }),
    ...(!bloomsSince(plot, start) && { bloomFrom: null, bloomTo: null }),
  };
}

/** The models that are on, but do not run until the grower gives a date of this season. */
export function modelsLackingDates(storedPlot, today) {
  const plot = inThisSeason(storedPlot, today);
  return modelsOf(plot).filter((model) => isModelOn(plot, model.id) && !hasStartDate(plot, model));
}

/**
 * A plot's start dates and switches as one string. A stored risk with another is computed again,
 * but still warns until then: a trap count made offline must not hide the diseases.
 */
export const seasonBasis = weakMapMemoize((plot) => {
  const { firstCatches, modelSwitches, greenTipOn, bloomFrom, bloomTo, blightNearby } = plot;
  return [firstCatches, modelSwitches, { greenTipOn, bloomFrom, bloomTo, blightNearby }]
    .flatMap((settings) => Object.entries(settings ?? {}))
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join(' ');
});
