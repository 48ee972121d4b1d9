import { object } from 'yup';
import { day, id, instant, numberIn } from './fields.js';

/** Only a tropical cyclone brings more in a day. */
const DAILY_RAIN_MM = { min: 0, max: 500 };

/** The rain that a grower's gauge caught on one day of the plot's clock, as known at `readAt`. */
export const gaugeReadingSchema = object({
  plotId: id(),
  day: day(),
  rainMm: numberIn(DAILY_RAIN_MM),
  readAt: instant(),
});
