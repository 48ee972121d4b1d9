import { writeSync } from 'node:fs';

/** A module hook that prints the address of each module as Node loads it. */
export function load(url, context, nextLoad) {
  writeSync(1, `${url}\n`);
  return nextLoad(url, context);
}
