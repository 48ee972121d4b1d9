import { HOUR_MS } from '../time/hours.js';
import { CAUTIONS, greenHours } from '../weather/sprayHours.js';
import { DRYING_HOURS } from './cover.js';

const LEAST_WINDOW_HOURS = 2;
/** A longer window, or one by day, is worth being this much further from the best moment. */
const NEAR_HOURS = 48;
/** A spray that goes on earlier than it must loses cover to time and to new growth. */
const LONGEST_BEFORE_INFECTION_HOURS = 24;

const cautionsOf = (hours) =>
  CAUTIONS.filter((caution) => hours.some(({ cautions }) => cautions.includes(caution)));

function runsOf(hours) {
  const runs = [];
  hours.forEach((hour, position) => {
    if (hours[position - 1]?.startMs !== hour.startMs - HOUR_MS) runs.push([]);
    runs.at(-1).push(hour);
  });
  return runs.filter((run) => run.length >= LEAST_WINDOW_HOURS);
}

function windowOf(run, nowMs) {
  const startMs = Math.max(run[0].startMs, nowMs);
  const endMs = run.at(-1).startMs + HOUR_MS;
  return {
    startMs,
    endMs,
    hours: (endMs - startMs) / HOUR_MS,
    night: run.some(({ night }) => night),
    cautions: cautionsOf(run),
  };
}

/** What is asked of an hour or a window, the best first. Twilight brings inversions as night does. */
const TIMES_OF_DAY = [
  ({ cautions }) => !cautions.includes('inversion'),
  ({ night }) => !night,
  () => true,
];

/** Of windows in order of `distanceOf`, the first at the best time of day that is near enough. */
function nearest(windows, distanceOf) {
  const farthest = distanceOf(windows[0]) + NEAR_HOURS * HOUR_MS;
  const near = windows.filter((window) => distanceOf(window) <= farthest);
  return TIMES_OF_DAY.map((suits) => near.find(suits)).find(Boolean);
}

/**
 * The run of green hours that best fits a job on some plots, or null. In order, it should be long
 * enough for `jobHours`, by day, and near the best moment: as late as leaves time to dry `before`
 * an instant, or else (and whenever the job is `urgent`) as soon as possible. `inBloom` leaves only
 * the night, when bees do not fly.
 */
export function bestWindow({ sprayHours, now, before, urgent, inBloom, jobHours }) {
  const nowMs = Date.parse(now);
  const lastMs = before ? Date.parse(before) - DRYING_HOURS * HOUR_MS : Infinity;
  const late = Boolean(before) && !urgent;
  const usable = greenHours(sprayHours).filter(({ startMs, day }) => {
    const endMs = startMs + HOUR_MS;
    return endMs > nowMs && endMs <= lastMs && !(inBloom && day);
  });

  const mostHours = Math.max(LONGEST_BEFORE_INFECTION_HOURS, Math.ceil(jobHours ?? 0));
  const distanceOf = ({ startMs, endMs }) => (late ? lastMs - endMs : startMs - nowMs);
  const windows = TIMES_OF_DAY.flatMap((suits) => runsOf(usable.filter(suits)))
    .map((run) => windowOf(late ? run.slice(-mostHours) : run, nowMs))
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  if (windows.length === 0) return null;

  const longestHours = Math.max(...windows.map(({ hours }) => hours));
  const longEnough = windows.filter(({ hours }) => hours >= Math.min(jobHours ?? 0, longestHours));
  const { startMs, endMs, hours, cautions } = nearest(longEnough, distanceOf);
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
    tooShort: hours < (jobHours ?? 0),
    cautions,
  };
}
