import { Plot } from '@leafwall/backend/models/Plot.js';
import { Trap } from '@leafwall/backend/models/Trap.js';
import { TrapCount } from '@leafwall/backend/models/TrapCount.js';
import { trapSchema } from '@leafwall/core/records/schemas/trap.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { firstCatchesAfter } from '@leafwall/core/traps/firstCatch.js';
import { USUAL_THRESHOLDS } from '@leafwall/core/traps/pests.js';

/** Weekly counts, the last of them `daysAgo`: one trap is due, one counted, one over its threshold. */
const TRAPS = [
  {
    plotId: 'poggio-alto',
    pest: 'lobesia',
    name: 'Row 12',
    caught: [0, 3, 14, 31, 18, 6],
    daysAgo: 8,
  },
  { plotId: 'le-terrazze', pest: 'oliveFly', caught: [0, 0, 1, 2], daysAgo: 2 },
  { plotId: 'meleto', pest: 'codlingMoth', caught: [0, 0, 1, 0, 2, 4, 8], daysAgo: 1 },
];

/** Hangs the traps of those sample `plots` that are given, by id. */
export async function seedTraps(plots, author) {
  for (const { caught, daysAgo, ...fields } of TRAPS.filter(({ plotId }) => plots[plotId])) {
    const { plotId, pest } = fields;
    const plot = plots[plotId];
    const today = dayOf(author.createdAt, plot.timeZone);
    const placedOn = addDays(today, -daysAgo - 7 * caught.length);
    const trapId = `sample-trap-${pest}`;
    const trap = trapSchema.cast({ ...fields, placedOn, threshold: USUAL_THRESHOLDS[pest] });
    await Trap.set(plot.workspaceId, trapId, { ...author, ...trap });

    const counts = caught.map((count, week) => ({
      plotId,
      trapId,
      day: addDays(placedOn, 7 * (week + 1)),
      count,
    }));
    for (const [week, count] of counts.entries()) {
      await TrapCount.set(plot.workspaceId, `${trapId}-${week + 1}`, { ...author, ...count });
    }

    const traps = [{ ...trap, id: trapId }];
    const change = { before: { traps, counts: [] }, after: { traps, counts } };
    const firstCatches = firstCatchesAfter(plot, pest, change, today);
    if (firstCatches) await Plot.update(plot.workspaceId, plotId, { firstCatches });
  }
}
