import { oneAtATime } from '../utils/oneAtATime';
import { UNEXPECTED } from './TemporaryFailure';

const KEY = 'leafwall/v1/phone/errorLog';
export const MOST_ERRORS = 50;
const MOST_CHARACTERS = 4000;

/** A refusal or a lost signal has a reason that the user is told. It needs no trace. */
const needsTrace = (error) =>
  Boolean(error?.stack) && (!error.reason || error.reason === UNEXPECTED || Boolean(error.cause));

function traceOf({ code, message, stack = message, cause }) {
  const own = code ? `[${code}] ${stack}` : stack;
  return cause ? `${traceOf(cause)}\nwhich led to ${own}` : own;
}

/**
 * The latest unexpected errors, with their stacks. They stay on the phone unless the user shares
 * them. `about` names the app's version and the system.
 */
export function createErrorLog({ storage, clock, about }) {
  const read = async () => JSON.parse(await storage.getItem(KEY)) ?? [];

  const append = oneAtATime(async (entry) => {
    const entries = await read();
    if (entries.at(-1)?.trace === entry.trace) return;
    await storage.setItem(KEY, JSON.stringify([...entries, entry].slice(-MOST_ERRORS)));
  });

  return {
    read,
    clear: () => storage.removeItem(KEY),

    /** Never rejects, since full storage may be the very error. */
    async record(error, where) {
      if (!needsTrace(error)) return;
      const trace = traceOf(error).slice(0, MOST_CHARACTERS);
      await append({ at: clock.now(), where, trace }).catch(() => {});
    },

    async asText() {
      const entries = (await read()).map(({ at, where, trace }) => `${at} ${where}\n${trace}`);
      return [about, ...entries].join('\n\n');
    },
  };
}
