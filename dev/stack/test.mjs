import { startBackend } from './servers.mjs';
import { run, supervise } from './supervise.mjs';

supervise(async () => {
  // Words after `npm test --` choose test files by path, as both runners do.
  const chosen = process.argv.slice(2);
  const filter = chosen.length > 0 ? ['--passWithNoTests', ...chosen] : [];

  await startBackend();
  const server = await run('node_modules/.bin/vitest', ['run', ...filter]);
  // Firebase keeps idle connections open for most of a minute.
  const phone = await run('node_modules/.bin/jest', ['--forceExit', ...filter]);
  return server === 0 && phone === 0 ? 0 : 1;
});
