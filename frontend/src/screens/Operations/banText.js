/** A ban of `runningBans` as a sentence. `ban` is 'noEntryUntil' or 'harvestFrom'. */
export function banText(ban, end, { timeZone, t, format }) {
  if (ban === 'noEntryUntil') {
    return t('operations.noEntryUntil', { when: format.dateTime(end, timeZone, 'withWeekday') });
  }
  const day = [format.day(end.day), end.time && format.timeOfDay(end.time)]
    .filter(Boolean)
    .join(', ');
  return t('operations.harvestFrom', { day });
}
