import { seasonStart } from '@leafwall/core/advice/modelChoice.js';
import { day, optional } from '@leafwall/core/records/schemas/fields.js';

/** A form's day. Unless it is the `saved` one it must be in this season, or no model would use it. */
export function seasonDay(plot, today, format, saved) {
  const start = seasonStart(plot, today);
  return optional(day()).test({
    name: 'inSeason',
    message: { key: 'season.outsideSeason', start: format.day(start) },
    skipAbsent: true,
    test: (chosen) => chosen === saved || seasonStart(plot, chosen) === start,
  });
}
