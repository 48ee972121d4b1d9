import { NAME_LENGTH } from '../records/limits.js';

/** The targets that have a risk model, by its id. Any other target is the user's own text. */
export const TARGETS_BY_CROP = {
  vine: ['downyMildew', 'powderyMildew', 'botrytis', 'blackRot'],
  olive: ['peacockSpot', 'oliveFly'],
  fruit: ['appleScab', 'pearScab', 'peachLeafCurl', 'brownRot'],
  citrus: ['alternariaBrownSpot', 'citrusBlackSpot', 'medfly'],
  tropical: ['coffeeRust', 'blackSigatoka', 'mangoAnthracnose'],
};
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
