import { Operation } from '@leafwall/backend/models/Operation.js';
import { checkOperationChange } from '@leafwall/core/records/operationChange.js';
import { operationSchema } from '@leafwall/core/records/schemas/operation.js';
import { sprayerCopy } from '@leafwall/core/records/schemas/sprayer.js';
import { finishedAt } from '@leafwall/core/spraying/intervals.js';
import { productLines } from '@leafwall/core/spraying/labelUses.js';
import { sprayDefaults } from '@leafwall/core/spraying/sprayRecord.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { LOGINS } from './logins.mjs';
import { OPERATIONS } from './sampleFarm.mjs';
import { TODAY_OPERATIONS } from './todayStates.mjs';
import { SAMPLE_PRODUCTS } from './sampleProducts.mjs';
import { SAMPLE_SPRAYER } from './sampleSprayer.mjs';

const WHO_SPRAYS = { operator: LOGINS.editor.displayName, sprayer: sprayerCopy(SAMPLE_SPRAYER) };

/** An entry that names a sample product takes the rest from that product's use on the plot. */
function withLabel(entry, plot) {
  const product = SAMPLE_PRODUCTS.find(({ id }) => id === entry.productId);
  return product ? { ...productLines(product, [plot])[0].entry, ...entry } : entry;
}

export async function seedOperations(plots, author) {
  const now = author.createdAt;
  const samples = [...OPERATIONS, ...TODAY_OPERATIONS];
  for (const [index, { inDays, products = [], ...sample }] of samples.entries()) {
    const plot = plots[sample.plotId];
    const day = addDays(dayOf(now, plot.timeZone), inDays);
    const isDone = inDays < 0 && sample.status !== 'planned';
    const doneAt = finishedAt({ ...sample, doneOn: day }, plot.timeZone, now);
    const fields = {
      ...sample,
      ...(sample.type === 'spray' && { ...sprayDefaults(plot), ...WHO_SPRAYS }),
      ...(isDone ? { status: 'done', doneOn: day, doneAt } : { status: 'planned' }),
      plannedFor: day,
      products: products.map((entry) => withLabel(entry, plot)),
    };
    const checked = checkOperationChange(null, fields, { userId: author.ownerId, plot });
    await Operation.set(plot.workspaceId, `sample-operation-${index + 1}`, {
      ...author,
      ...operationSchema.validateSync(checked),
    });
  }
}
