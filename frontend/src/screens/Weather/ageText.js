const COUNT_DAYS_FROM_HOURS = 48;

export function ageText(hours, t) {
  if (hours < 1) return t('weather.age.minutes', { count: Math.max(1, Math.floor(hours * 60)) });
  if (hours < COUNT_DAYS_FROM_HOURS) return t('weather.age.hours', { count: Math.floor(hours) });
  return t('weather.age.days', { count: Math.floor(hours / 24) });
}
