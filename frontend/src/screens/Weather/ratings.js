import { figuresOf } from '@leafwall/core/wording/driverText.js';

/** A rating differs in bar height and icon as well as in colour. */
export const RATINGS = {
  green: { tone: 'good', icon: 'checkmark-circle', barShare: 1 },
  amber: { tone: 'caution', icon: 'warning', barShare: 0.6 },
  red: { tone: 'danger', icon: 'close-circle', barShare: 0.22 },
};

/** Why an hour has its rating, one reason a line. */
export function reasonsText({ reasons }, t, format) {
  if (reasons.length === 0) return t('weather.allGood');
  return reasons
    .map((reason) => t(`weather.reason.${reason.code}`, figuresOf(reason, format)))
    .join('\n');
}
