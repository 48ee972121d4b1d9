import { isDoneSpray } from '../spraying/intervals.js';
import { jobHours as hoursOfJob } from '../spraying/jobHours.js';
import { bestWindow } from './bestWindow.js';

const newest = (sprays) =>
  sprays.reduce((last, spray) => (last?.doneAt >= spray.doneAt ? last : spray), null);

/** With the sprayer last used on these plots, or else the only one, and each plot's last water. */
function likelyJobHours(rows, sprayers) {
  const spraysOf = ({ operations }) => operations.filter(isDoneSpray);
  const savedSprayerOf = (spray) => sprayers.find(({ id }) => id === spray.sprayer?.id);
  const last = newest(rows.flatMap(spraysOf).filter(savedSprayerOf));
  if (!last && sprayers.length !== 1) return null;
  const plots = rows.map((row) => ({ waterLHa: newest(spraysOf(row))?.waterLHa, ...row.plot }));
  return hoursOfJob(last ? savedSprayerOf(last) : sprayers[0], plots);
}

/**
 * The window for a need on some plots, given as rows of `{ plot, risk, operations, inBloom }`.
 * Without a need it is the next good one. A missing `window` comes with the reason in `none`.
 */
export function windowFor({ need, rows, sprayers = [], now }) {
  if (rows.some(({ risk }) => !risk?.trusted)) return { window: null, none: 'old' };

  const urgent = !need?.due || need.due.by <= now;
  const before = need?.due?.reasons.find(({ at }) => at > now)?.at ?? null;
  const inBloom = rows.some((row) => row.inBloom);
  const sprayHours = rows.map(({ risk }) => risk.sprayHours);
  const jobHours = likelyJobHours(rows, sprayers);
  const job = { sprayHours, now, before, urgent, jobHours };

  const window = bestWindow({ ...job, inBloom });
  if (window) return { window, inBloom, jobHours, timed: !urgent };
  if (inBloom && bestWindow(job)) return { window, none: 'bees' };
  const hasItsOwn = (hours) => bestWindow({ ...job, sprayHours: [hours], inBloom });
  if (sprayHours.some(hasItsOwn)) return { window, none: 'apart' };
  return { window, none: before ? 'before' : 'week' };
}
