import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openBrowser } from '../stack/browser.mjs';
import { SetUpError } from '../stack/prerequisites.mjs';
import { supervise } from '../stack/supervise.mjs';
import { createVisitor } from './visitor.mjs';

const USAGE =
  'Usage: npm run tour -- FOLDER [--only CHAPTER]... [--language en] [--width 390] [--running]';

const OPTIONS = {
  only: { type: 'string', multiple: true },
  language: { type: 'string', default: 'en' },
  width: { type: 'string', default: '390' },
  // Uses the stack that `npm run dev` has started.
  running: { type: 'boolean' },
};

async function runChapter(browser, settings) {
  const { visit, REGION } = await import(`./chapters/${settings.chapter}.mjs`);
  const visitor = await createVisitor(browser, { ...settings, region: REGION });
  try {
    await visit(visitor);
  } catch (error) {
    visitor.problems.add(error.stack);
    await visitor.page.screenshot({ path: visitor.fileFor('FAILED') });
  }
  const problems = [...visitor.problems];
  await visitor.close();
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${settings.chapter}`);
  for (const problem of problems) console.log(`  ${problem}`);
  return problems.length === 0;
}

supervise(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new SetUpError(USAGE);
  const folder = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const files = await readdir(new URL('chapters', import.meta.url));
  const chapters = values.only ?? files.map((file) => path.parse(file).name);

  await mkdir(folder, { recursive: true });
  const browser = await openBrowser(values);

  let failed = 0;
  for (const chapter of chapters) {
    const settings = { chapter, folder, language: values.language, width: Number(values.width) };
    if (!(await runChapter(browser, settings))) failed += 1;
  }
  console.log(`Tour: ${chapters.length - failed} passed, ${failed} failed`);
  return failed === 0 ? 0 : 1;
});
