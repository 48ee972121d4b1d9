import { addHours } from '../time/days.js';
import { hoursBetween } from '../time/hours.js';

const LEAST_WINDOW_HOURS = 2;
/** An older forecast is still shown, but no window is recommended from it. */
const TRUSTED_FOR_HOURS = 24;

/** The runs of two or more green hours that lie wholly between two instants. */
function greenWindows(ratedHours, from, until) {
  const runs = [[]];
  for (const hour of ratedHours.filter(({ time }) => time >= from && time < until)) {
    if (hour.rating === 'green') runs.at(-1).push(hour);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length >= LEAST_WINDOW_HOURS)
    .map((run) => ({
      startsAt: run[0].time,
      endsAt: addHours(run.at(-1).time, 1),
      night: run.some(({ night }) => night),
    }));
}

// One wet spell often meets the conditions of several diseases, and one spray has to cover them.
function asOneEvent(infections) {
  if (infections.length === 0) return null;
  const [{ startsAt, endsAt }] = infections;
  const together = infections.filter((infection) => infection.startsAt < endsAt);
  return { startsAt, models: [...new Set(together.map(({ model }) => model))] };
}

/**
 * When to spray. `next` is the first infection whose wetting has yet to begin, and `window` the last
 * green window before it. With no infection ahead it is the first one before `weekEndsAt`.
 */
export function sprayAdvice({ ratedHours, models, fetchedAt, now, weekEndsAt }) {
  const infections = models
    .flatMap(({ id, infections: ofModel }) => ofModel.map((event) => ({ ...event, model: id })))
    .filter(({ endsAt }) => endsAt > now)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt) || a.metAt.localeCompare(b.metAt));
  const underWay = asOneEvent(infections.filter(({ startsAt }) => startsAt <= now));
  const next = asOneEvent(infections.filter(({ startsAt }) => startsAt > now));

  const tooOld = hoursBetween(fetchedAt, now) > TRUSTED_FOR_HOURS;
  const windows = tooOld ? [] : greenWindows(ratedHours, now, next?.startsAt ?? weekEndsAt);
  return { underWay, next, tooOld, window: windows.at(next ? -1 : 0) ?? null };
}
