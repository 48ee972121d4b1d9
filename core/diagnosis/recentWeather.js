import { HIGH_RISK, riskOnDays } from '../advice/risk.js';
import { addDays } from '../time/days.js';

export const RECENT_DAYS = 7;

export const RISK_MODEL_OF = {
  grape__black_rot: 'blackRot',
  grape__downy_mildew: 'downyMildew',
  grape__powdery_mildew: 'powderyMildew',
  olive__fruit_fly: 'oliveFly',
  olive__peacock_spot: 'peacockSpot',
  apple__scab: 'appleScab',
  peach__leaf_curl: 'peachLeafCurl',
  pear__fire_blight: 'fireBlight',
  plum__brown_rot: 'brownRot',
  citrus__black_spot: 'citrusBlackSpot',
  banana__sigatoka: 'blackSigatoka',
  coffee__rust: 'coffeeRust',
};

/**
 * What a plot's risk `models` say of the week before `photoDay`: 'favoured', 'notFavoured' or
 * 'unknown'. Null for a disease that has no risk model.
 */
export function recentWeatherFor(disease, models, photoDay) {
  if (!RISK_MODEL_OF[disease]) return null;
  const model = models.find(({ id }) => id === RISK_MODEL_OF[disease]);
  if (!model || model.outOfSeason) return 'unknown';
  const days = Array.from({ length: RECENT_DAYS }, (_, back) => addDays(photoDay, -1 - back));
  const indexes = riskOnDays(model, days).map(({ index }) => index);
  if (indexes.some((index) => index >= HIGH_RISK)) return 'favoured';
  return indexes.includes(null) ? 'unknown' : 'notFavoured';
}
