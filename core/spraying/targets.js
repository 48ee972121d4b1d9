/** The targets that have a risk model, by its id. Any other target is the user's own text. */
export const TARGETS_BY_CROP = {
  vine: ['downyMildew', 'powderyMildew', 'botrytis', 'blackRot'],
  olive: ['peacockSpot', 'oliveFly'],
  fruit: ['appleScab', 'pearScab', 'peachLeafCurl', 'brownRot'],
  citrus: ['alternariaBrownSpot', 'citrusBlackSpot', 'medfly'],
  tropical: ['coffeeRust', 'blackSigatoka', 'mangoAnthracnose'],
};
const KNOWN_TARGETS = Object.values(TARGETS_BY_CROP).flat();

export const targetText = (t, target) =>
  KNOWN_TARGETS.includes(target) ? t(`infection.model.${target}`) : target;

/** The id of the target that `text` names in the user's language, or else the text itself. */
export function targetNamed(t, text) {
  const wanted = text.toLowerCase();
  return KNOWN_TARGETS.find((id) => targetText(t, id).toLowerCase() === wanted) ?? text;
}
