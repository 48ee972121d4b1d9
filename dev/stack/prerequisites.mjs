import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { host, ports } from './environment.mjs';

/** A problem with the computer's set-up. It is printed as one line, without a stack. */
export class SetUpError extends Error {}

export function checkEmulatorPrograms() {
  // macOS has a `java` that only offers to install Java, so finding one proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetUpError('Java is missing: the Firestore emulator needs a JDK, 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetUpError('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
  }
}

export function findChromium() {
  const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetUpError('Chromium is missing: install it, or set CHROMIUM to its path.');
  return found;
}

export async function checkPortsFree(servers) {
  for (const name of servers) {
    // Metro listens on localhost, which may be the IPv6 address.
    for (const address of [host, 'localhost']) {
      const probe = createServer().listen(ports[name], address);
      await once(probe, 'listening').catch(() => {
        throw new SetUpError(
          `Port ${ports[name]} (${name}) is busy: stop the program that uses it.`,
        );
      });
      await once(probe.close(), 'close');
    }
  }
}
