import { spawn } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import { SetUpError } from './prerequisites.mjs';

const LOG_FOLDER = '.data/logs';
const INTERRUPTED = 130;

const stoppers = [];
let stopping = null;

/** Registers something to undo on the way out. The last registered runs first. */
export const onStop = (stopper) => stoppers.unshift(stopper);

function stop(exitCode) {
  stopping ??= (async () => {
    while (stoppers.length > 0) await stoppers.shift()();
    process.exit(exitCode);
  })();
  return stopping;
}

function fail(error) {
  if (!stopping) console.error(error instanceof SetUpError ? error.message : error);
  return stop(1);
}

/** Runs a program and resolves with its exit code. */
export function run(command, args, options) {
  // Detached, so that Ctrl-C reaches it once, from here: a second one makes Firebase quit unsaved.
  const child = spawn(command, args, { stdio: ['ignore', 1, 2], detached: true, ...options });
  const exited = new Promise((resolve) => child.on('error', fail).on('close', resolve));
  onStop(async () => {
    const wasRunning = child.kill('SIGINT');
    if (wasRunning) await exited;
  });
  return exited;
}

export const logOf = (name) => `${LOG_FOLDER}/${name}.log`;

/** Starts a program that should keep running. If it ends, everything stops. */
export function serve(name, command, args) {
  mkdirSync(LOG_FOLDER, { recursive: true });
  const log = openSync(logOf(name), 'w');
  run(command, args, { stdio: ['ignore', log, log] }).then(() =>
    fail(new SetUpError(`The ${name} process stopped: see ${logOf(name)}.`)),
  );
}

/** Runs `main`, which returns an exit code, then stops all that it started. So does Ctrl-C. */
export function supervise(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(INTERRUPTED));
  process.on('uncaughtException', fail);
  main().then(stop, fail);
}
