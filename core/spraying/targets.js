import { modelsOf } from '../advice/modelChoice.js';
import { CROPS } from '../records/enums.js';
import { NAME_LENGTH } from '../records/limits.js';

const TRAPPED_WITH_NO_MODEL = { vine: ['lobesia'], olive: ['oliveMoth'], tropical: ['berryBorer'] };

/** The ids of the targets that have a risk model or a trap. Any other is the user's own text. */
export const TARGETS_BY_CROP = Object.fromEntries(
  CROPS.map((crop) => [
    crop,
    [...modelsOf({ crop }).map(({ id }) => id), ...(TRAPPED_WITH_NO_MODEL[crop] ?? [])],
  ]),
);
const KNOWN_TARGETS = Object.values(TARGETS_BY_CROP).flat();

export const isKnownTarget = (target) => KNOWN_TARGETS.includes(target);

export const targetText = (t, target) =>
  isKnownTarget(target) ? t(`infection.model.${target}`) : target;

/** The id of the target that `text` names in the user's language, or else the text itself. */
export function targetNamed(t, text) {
  const wanted = text.toLowerCase();
  return KNOWN_TARGETS.find((id) => targetText(t, id).toLowerCase() === wanted) ?? text;
}

/** The targets of a mix as an operation's `target`: as many whole names as fit, or null. */
export function targetsSummary(t, targets) {
  const names = [...new Set(targets.filter(Boolean))].map((target) => targetText(t, target));
  while (names.join(', ').length > NAME_LENGTH) names.pop();
  return names.join(', ') || null;
}
