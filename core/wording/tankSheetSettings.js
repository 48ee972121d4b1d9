import { durationText, mixHours } from './sprayerSettingText.js';

/** The sprayer and the times for the sprays of one mix, as a section of the tank sheet. */
export function tankSheetSettings(sprays, { t, format }) {
  const [{ sprayer, tankL, startTime, products }] = sprays;
  const hours = products.map(({ reentryHours }) => reentryHours);
  const reentry = hours.every(Number.isFinite)
    ? t('tankSheet.hours', { hours: Math.max(...hours) })
    : t('tankSheet.seeLabel');
  const takesHours = mixHours(sprays);
  const rows = [
    [t('tankSheet.sprayer'), sprayer && (sprayer.name ?? t(`terms.sprayer.${sprayer.type}`))],
    [t('tankSheet.tank'), format.measure('water', tankL)],
    [t('tankSheet.start'), startTime && format.timeOfDay(startTime)],
    [t('tankSheet.takes'), takesHours && durationText(takesHours, t)],
    [t('tankSheet.reentry'), reentry],
  ];
  return {
    heading: t('tankSheet.settings'),
    rows: rows.filter(([, value]) => value).map(([name, value]) => ({ name, value })),
  };
}
