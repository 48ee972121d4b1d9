import { setTimeout as sleep } from 'node:timers/promises';
import { functionUrl } from './environment.mjs';

const MINUTES_BETWEEN_RUNS = {
  finishInterruptedWork: 5,
  refreshAlertedForecasts: 180,
};

async function repeat([name, minutes]) {
  for (;;) {
    await fetch(functionUrl(`${name}-0`), { method: 'POST' }).catch(() =>
      console.warn(`The scheduled function ${name} did not answer.`),
    );
    await sleep(minutes * 60 * 1000);
  }
}

/** The emulator fires no schedules, so this does, until the process ends. */
export const keepSchedules = () => Promise.all(Object.entries(MINUTES_BETWEEN_RUNS).map(repeat));
