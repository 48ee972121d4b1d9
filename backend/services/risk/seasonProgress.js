import { isModelOn, seasonStart } from '@leafwall/core/advice/modelChoice.js';
import { addDays } from '@leafwall/core/time/days.js';
import { APPLE_STAGES, VINE_STAGES } from '../../data/seasonModels.js';
import { matureAscospores } from './ascospores.js';

function stageModelOf({ crop, species, variety }) {
  if (species === 'apple') return APPLE_STAGES;
  if (crop !== 'vine') return null;
  const stages = VINE_STAGES.stagesByVariety.get(variety?.toLowerCase()) ?? VINE_STAGES.stages;
  return { ...VINE_STAGES, stages };
}

/**
 * The `day` on which the warmth suggests each growth `stage`, or null while it is beyond the
 * forecast. A stage is `unknown` when the weather up to `today` has a gap before it.
 */
export function suggestedStages(plot, daysFrom, today) {
  const model = stageModelOf(plot);
  if (!model) return [];
  const firstDay = addDays(seasonStart(plot, today), model.startsAfterDays);
  let total = 0;
  const sums = daysFrom(firstDay).map((weather) => {
    total += model.method(weather, model);
    return { day: weather.day, total };
  });
  const isUpToDate = firstDay > today || sums.at(-1)?.day >= today;
  return Object.entries(model.stages).map(([stage, degreeDays]) => {
    const day = sums.find((sum) => sum.total >= degreeDays)?.day ?? null;
    return { stage, day, unknown: day === null && !isUpToDate };
  });
}

/** What the season's weather says besides risk: the `stages`, and today's `ascosporesPct`. */
export function seasonProgress(plot, daysFrom, today) {
  const followsAscospores = plot.greenTipOn && isModelOn(plot, 'appleScab');
  const maturePctOn = matureAscospores(followsAscospores ? daysFrom(plot.greenTipOn) : []);
  return {
    day: today,
    stages: suggestedStages(plot, daysFrom, today),
    ascosporesPct: maturePctOn.get(today) ?? null,
  };
}
