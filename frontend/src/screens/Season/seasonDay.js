import { seasonStart } from '@leafwall/core/advice/modelChoice.js';
import { day, optional } from '@leafwall/core/records/schemas/fields.js';

/** A form's day, which must be in this season: the models would ignore any other. */
export function seasonDay(plot, today, format) {
  const start = seasonStart(plot, today);
  return optional(day()).test({
    name: 'inSeason',
    message: { key: 'season.outsideSeason', start: format.day(start) },
    skipAbsent: true,
    test: (chosen) => seasonStart(plot, chosen) === start,
  });
}
