import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SCAN = fileURLToPath(new URL('../scan.js', import.meta.url));
const REPORT_USAGE = new URL('./reportUsage.js', import.meta.url).href;

/** Runs the scan command in a fresh process. Returns what it printed, its exit status and its cost. */
export function timedScan(args) {
  const started = performance.now();
  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', REPORT_USAGE, SCAN, ...args],
    { encoding: 'utf8' },
  );
  const wallS = (performance.now() - started) / 1000;
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { userCPUTime, systemCPUTime, maxRSS } = lines.at(-1);
  return {
    result: lines[0],
    status,
    cost: { wallS, cpuS: (userCPUTime + systemCPUTime) / 1e6, peakMb: maxRSS / 1024 },
  };
}
