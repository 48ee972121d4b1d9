import { isUnconfirmed } from '@leafwall/core/advice/heldRisk.js';
import { hoursBetween } from '@leafwall/core/time/hours.js';

export const COVER_LOOKS = {
  covered: { icon: 'shield-checkmark-outline', tone: 'good' },
  washedOff: { icon: 'rainy-outline', tone: 'caution' },
  expired: { icon: 'hourglass-outline', tone: 'caution' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
  none: { icon: 'shield-outline', tone: 'neutral' },
};

export function coverText({ state, period }, { t, format, timeZone }) {
  if (state === 'none') return t('risk.cover.none');
  if (state === 'unknown') return t(`risk.cover.unknown.${period.doubt}`);
  const when = format.dateTime(period.until, timeZone, 'withWeekday');
  const untilRain = state === 'covered' && period.ending === 'washedOff';
  return untilRain ? t('risk.cover.untilRain', { when }) : t(`risk.cover.${state}`, { when });
}

/** An infection that has begun outside cover, with the hours since. */
export const missedInfectionText = (infection, risk, { t, format, timeZone, now }) =>
  t(`risk.missed.${isUnconfirmed(infection, risk) ? 'unconfirmed' : infection.cover}`, {
    when: format.dateTime(infection.startsAt, timeZone, 'withWeekday'),
    hours: Math.floor(hoursBetween(infection.startsAt, now)),
  });
