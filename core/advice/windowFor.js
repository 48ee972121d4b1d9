import { bestWindow } from './bestWindow.js';

/**
 * The window for a need on some plots, given as rows of `{ risk, inBloom }`. Without a need it is
 * the next good one. A missing `window` comes with the reason in `none`.
 */
export function windowFor({ need, rows, now, jobHours }) {
  if (rows.some(({ risk }) => !risk?.trusted)) return { window: null, none: 'old' };

  const urgent = !need?.due || need.due.by <= now;
  const before = need?.due?.reasons.find(({ at }) => at > now)?.at ?? null;
  const inBloom = rows.some((row) => row.inBloom);
  const sprayHours = rows.map(({ risk }) => risk.sprayHours);
  const job = { sprayHours, now, before, urgent, jobHours };

  const window = bestWindow({ ...job, inBloom });
  if (window) return { window, inBloom, jobHours, timed: !urgent };
  if (inBloom && bestWindow(job)) return { window, none: 'bees' };
  const hasItsOwn = (hours) => bestWindow({ ...job, sprayHours: [hours], inBloom });
  if (sprayHours.some(hasItsOwn)) return { window, none: 'apart' };
  return { window, none: before ? 'before' : 'week' };
}
