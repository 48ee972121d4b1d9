import { isDoneSpray } from '../spraying/intervals.js';
import { jobHours as hoursOfJob } from '../spraying/jobHours.js';
import { bestWindow } from './bestWindow.js';

function lastSpray(operations, isWanted = () => true) {
  let last = null;
  for (const work of operations) {
    if (isDoneSpray(work) && (!last || work.doneAt > last.doneAt) && isWanted(work)) last = work;
  }
  return last;
}

/** With the sprayer last used on these plots, or else the only one, and each plot's last water. */
function likelyJobHours(rows, sprayers) {
  const savedSprayerOf = (spray) => sprayers.find(({ id }) => id === spray?.sprayer?.id);
  const lastUsed = () =>
    savedSprayerOf(
      lastSpray(
        rows.flatMap((row) => row.operations),
        savedSprayerOf,
      ),
    );
  const plots = rows.map(({ plot, operations }) => ({
    ...plot,
    waterLHa: lastSpray(operations)?.waterLHa,
  }));
  return hoursOfJob(sprayers.length > 1 ? lastUsed() : sprayers[0], plots);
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
