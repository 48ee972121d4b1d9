import { daysBetween } from '@leafwall/core/time/days.js';

const SURVEY_DAYS = 3;

/**
 * Groups scans, oldest first, into surveys of the plot. Scanning it all can take a few days, and a
 * trend of daily means would show the walk from a strong corner to a weak one as a loss of canopy.
 */
export function surveysOf(scans) {
  const surveys = [];
  for (const scan of scans.toReversed()) {
    const [survey] = surveys;
    if (survey && daysBetween(scan.day, survey.at(-1).day) <= SURVEY_DAYS) survey.unshift(scan);
    else surveys.unshift([scan]);
  }
  return surveys;
}
