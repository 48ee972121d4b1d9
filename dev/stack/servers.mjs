import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startMediaServer } from '../stand-ins/mediaServer.mjs';
import { host, ports, PREVIEW_URL, projectId } from './environment.mjs';
import { checkEmulatorPrograms, checkPortsFree, SetUpError } from './prerequisites.mjs';
import { logOf, onStop, run, serve } from './supervise.mjs';

const CONFIG = 'firebase.dev.json';
// The CLI takes a config's folder as the project's, so this one sits in the root too.
const LAN_CONFIG = 'firebase.lan.json';
const EVERY_INTERFACE = '0.0.0.0';
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const PATIENCE_MS = 10 * 60 * 1000;

async function waitForLog(name, pattern) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const log = await readFile(logOf(name), 'utf8');
    if (pattern.test(log)) return log;
    await sleep(200);
  }
  throw new SetUpError(`The ${name} process did not start: see ${logOf(name)}.`);
}

async function writeLanConfig() {
  const config = await readFile(CONFIG, 'utf8');
  await writeFile(LAN_CONFIG, config.replaceAll(host, EVERY_INTERFACE));
  onStop(() => rm(LAN_CONFIG));
  return LAN_CONFIG;
}

async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-'));
  onStop(() => rm(folder, { recursive: true }));
  return folder;
}

/** The emulators and the media server. Without `keepIn` they start empty and keep nothing. */
export async function startBackend({ keepIn, lanAddress } = {}) {
  checkEmulatorPrograms();
  await checkPortsFree(['auth', 'firestore', 'functions', 'media']);

  const folder = path.join(keepIn ?? (await scratchFolder()), 'media');
  await mkdir(folder, { recursive: true });
  const listenOn = lanAddress ? EVERY_INTERFACE : host;
  onStop((await startMediaServer({ folder, host: listenOn, port: ports.media })).close);
  process.env.MEDIA_PUBLIC_URL = `http://${lanAddress ?? host}:${ports.media}`;

  serve('emulators', 'firebase', [
    'emulators:start',
    `--config=${lanAddress ? await writeLanConfig() : CONFIG}`,
    `--project=${projectId}`,
    '--only=auth,firestore,functions',
    ...(keepIn ? [`--import=${keepIn}/emulators`, `--export-on-exit=${keepIn}/emulators`] : []),
  ]);
  const log = await waitForLog('emulators', /All emulators ready/);
  if (log.includes('Failed to load function definition')) {
    throw new SetUpError(`The functions did not load: see ${logOf('emulators')}.`);
  }
}

export async function seed() {
  const exitCode = await run(process.execPath, ['dev/seed/seed.mjs']);
  if (exitCode !== 0) throw new SetUpError('The sample farm could not be seeded.');
}

function startExpo(name, project, flags) {
  serve(name, process.execPath, [EXPO, 'start', project, `--port=${ports[name]}`, ...flags]);
  return waitForLog(name, /Waiting on/);
}

export const startMetro = ({ lanAddress }) =>
  startExpo('metro', 'dev/phone', ['--dev-client', lanAddress ? '--lan' : '--localhost']);

/** Resolves once the preview is bundled, so that its page opens at once. */
export async function startPreview() {
  await startExpo('preview', 'dev/preview', ['--localhost']);
  const page = await (await fetch(PREVIEW_URL)).text();
  const [, script] = page.match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), PREVIEW_URL));
  if (!bundle.ok) throw new SetUpError(`The preview did not bundle: see ${logOf('preview')}.`);
  await bundle.arrayBuffer();
}
