import { startBackend } from './servers.mjs';
import { run, supervise } from './supervise.mjs';

supervise(async () => {
  // Words after `npm test --` choose test files by path, as both runners do.
  const chosen = process.argv.slice(2);
  const filter = chosen.length > 0 ? ['--passWithNoTests', ...chosen] : [];
  const runTests = (runner, ...flags) =>
    run(`node_modules/.bin/${runner}`, [...flags, '--maxWorkers=100%', ...filter]);

  const [, units] = await Promise.all([
    startBackend(),
    runTests('vitest', 'run', '--project=units'),
  ]);
  const server = await runTests('vitest', 'run', '--project=emulators');
  // Firebase keeps idle connections open for most of a minute.
  const phone = await runTests('jest', '--forceExit');
  return [units, server, phone].every((exitCode) => exitCode === 0) ? 0 : 1;
});
