import { FIRST_CATCH_PESTS, inThisSeason, seasonStart } from '../advice/modelChoice.js';
import { trapChecks } from './trapChecks.js';

/** One stray moth starts no flight: the next check must catch too, unless this one was heavy. */
const isSustained = (check, position, checks) =>
  check.count > 0 && (check.atThreshold || checks[position + 1]?.count > 0);

/** The day of a pest's first sustained catch this season in any of a plot's `traps`, or null. */
export function firstSustainedCatch(plot, pest, { traps, counts }, today) {
  const start = seasonStart(plot, today);
  const firsts = traps
    .filter((trap) => trap.pest === pest)
    .map((trap) => trapChecks(trap, counts).filter(({ day }) => day >= start))
    .flatMap((checks) => checks.find(isSustained)?.day ?? []);
  return firsts.sort()[0] ?? null;
}

/**
 * The plot's `firstCatches` once its traps and counts change from `before` to `after`, or null if
 * they stand. A date that came from the counts follows them, and one that was typed stays.
 */
export function firstCatchesAfter(plot, pest, { before, after }, today) {
  if (!FIRST_CATCH_PESTS.includes(pest)) return null;
  const held = inThisSeason(plot, today).firstCatches[pest] ?? null;
  const wasTyped = held !== null && held !== firstSustainedCatch(plot, pest, before, today);
  const day = firstSustainedCatch(plot, pest, after, today);
  return wasTyped || day === held ? null : { ...plot.firstCatches, [pest]: day };
}
