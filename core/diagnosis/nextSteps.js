import { isHealthy } from './coverage.js';

/** Under this probability a candidate is no reason to spray, unless a person has confirmed it. */
const DOSE_FROM = 0.1;

const REGULATED = ['citrus__greening', 'citrus__canker', 'citrus__black_spot', 'pear__fire_blight'];

/** Viruses, and bacteria or fungi that live inside the wood or sap. */
const INCURABLE = [
  ...['grape__esca', 'grape__eutypa', 'grape__yellows', 'grape__crown_gall'],
  ...['olive__knot', 'olive__xylella', 'olive__verticillium', 'olive__wood_decay'],
  ...['apple__mosaic', 'pear__fire_blight', 'pome__fire_blight'],
  ...['citrus__greening', 'citrus__canker', 'citrus__mal_secco', 'citrus__psorosis'],
  ...['banana__bacterial_wilt', 'banana__fusarium_wilt'],
  ...['coconut__stem_bleeding', 'coconut__lethal_yellowing'],
  ...['papaya__leaf_curl', 'papaya__ringspot'],
];

/** Whether the plant health service must be told of it. */
export const isRegulated = (disease) => REGULATED.includes(disease);

/** Why no pesticide is the answer to it: 'deficiency', 'incurable' or null. */
export function whyNoSpray(disease) {
  if (disease.endsWith('_deficiency')) return 'deficiency';
  return INCURABLE.includes(disease) ? 'incurable' : null;
}

export function offersDose({ disease, probability }, confirmedDisease) {
  if (isHealthy(disease) || whyNoSpray(disease)) return false;
  return confirmedDisease ? disease === confirmedDisease : probability >= DOSE_FROM;
}
