import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MESSAGES } from './createTranslator';

const CODE_FOLDERS = [
  'frontend/src',
  'core',
  'backend/routes',
  'backend/middleware',
  'backend/models',
  'backend/services',
];
const PLURAL = /_(zero|one|other)$/;
const AREA = Object.keys(MESSAGES.en).join('|');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const captures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, part]) => part)),
];

const code = CODE_FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file) && !file.includes('node_modules'))
    .map((file) => readFileSync(path.join(folder, file), 'utf8')),
).join('\n');

// Code names a message whole, as 'plots.empty', or by its start, as `terms.crop.${crop}`.
const namedWhole = captures(code, new RegExp(`['"]((?:${AREA})\\.[\\w.]+)['"]`, 'g'));
const namedByStart = captures(code, new RegExp(`\`((?:${AREA})\\.[\\w.]*)\\$\\{`, 'g'));

const keys = flatten(MESSAGES.en).map(([key]) => key.replace(PLURAL, ''));
// A refusal is thrown as `scans.stalled` and worded at `scans.refusal.stalled`.
const namesOf = (key) => [key, key.replace('.refusal.', '.')];
const names = keys.flatMap(namesOf);

const outline = (language) =>
  Object.fromEntries(
    flatten(MESSAGES[language]).map(([key, text]) => [key, captures(text, /{{(\w+)/g).sort()]),
  );

test.each(['it', 'es'])('%s has the keys and placeholders that English has', (language) => {
  expect(outline(language)).toEqual(outline('en'));
});

test('every message that the code names exists', () => {
  expect([
    ...namedWhole.filter((name) => !names.includes(name)),
    ...namedByStart.filter((start) => !names.some((name) => name.startsWith(start))),
  ]).toEqual([]);
});

test('every message is used', () => {
  const isNamed = (name) =>
    namedWhole.includes(name) || namedByStart.some((start) => name.startsWith(start));
  expect(keys.filter((key) => !namesOf(key).some(isNamed))).toEqual([]);
});

test('no code names a term by a variable group, which would make every term count as used', () => {
  expect(namedByStart).not.toContain('terms.');
});
