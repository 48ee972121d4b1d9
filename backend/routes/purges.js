import { addHours } from '@leafwall/core/time/days.js';
import pMap from 'p-map';
import { cascade } from '../models/cascade.js';
import { Login } from '../models/Login.js';
import { Purge } from '../models/Purge.js';

/** By then every upload URL signed before the delete has expired, and every function has ended. */
const SETTLING_HOURS = 0.25;
const PURGES_AT_ONCE = 4;

/** Runs a purge a last time, for what an interruption left or a late write added. */
async function completePurge(purge, adapters) {
  await cascade(purge, adapters);
  // The phone deletes its own login, unless it loses the connection first.
  if (purge.kind === 'account') await Login.remove(purge.userId);
  await Purge.remove(purge);
}

export async function completePurges(adapters) {
  const settled = await Purge.listOlderThan(addHours(adapters.clock.now(), -SETTLING_HOURS));
  await pMap(settled, (purge) => completePurge(purge, adapters), {
    concurrency: PURGES_AT_ONCE,
    stopOnError: false,
  });
}
