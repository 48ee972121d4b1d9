import { SHOWN_AS, shownReading } from '@leafwall/core/weather/shownReading.js';
import { figuresOf } from '@leafwall/core/wording/driverText.js';

/** A rating differs in bar height and icon as well as in colour. */
export const RATINGS = {
  green: { tone: 'good', icon: 'checkmark-circle', barShare: 1 },
  amber: { tone: 'caution', icon: 'warning', barShare: 0.6 },
  red: { tone: 'danger', icon: 'close-circle', barShare: 0.22 },
  unsure: { tone: 'neutral', icon: 'help-circle', barShare: 1 },
};

/** An old forecast can still rule an hour out, but cannot call it good. */
export const distrusted = (hour) =>
  hour.rating === 'green' ? { ...hour, rating: 'unsure' } : hour;

const asShown = (reason, { units }) =>
  Object.fromEntries(
    Object.entries(reason).map(([name, value]) => [
      name,
      name in SHOWN_AS ? shownReading(name, value, units) : value,
    ]),
  );

/** Why an hour has its rating, one reason a line. */
export function reasonsText({ rating, reasons }, t, format) {
  if (rating === 'unsure') return t('weather.onceGood');
  if (reasons.length === 0) return t('weather.allGood');
  return reasons
    .map((reason) => t(`weather.reason.${reason.code}`, figuresOf(asShown(reason, format), format)))
    .join('\n');
}
