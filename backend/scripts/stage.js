// `firebase deploy` uploads one folder, so a package from a sibling workspace would be missing.
// This builds .stage/: the backend with core packed inside it, locked to the root's versions.
import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

const backend = path.join(import.meta.dirname, '..');
const root = path.join(backend, '..');
const stage = path.join(root, '.stage');

const npm = (command, cwd) =>
  execSync(`npm ${command} --loglevel error`, { cwd, encoding: 'utf8' });
const ships = (file) => path.basename(file) !== 'node_modules' && !file.endsWith('.test.js');

rmSync(stage, { recursive: true, force: true });
cpSync(backend, stage, { recursive: true, filter: ships });
for (const file of ['.npmrc', 'package-lock.json']) {
  cpSync(path.join(root, file), path.join(stage, file));
}

const [core] = JSON.parse(npm('pack --workspace core --pack-destination .stage --json', root));
npm(`pkg set dependencies.${core.name}=file:${core.filename}`, stage);
npm('install --package-lock-only --no-audit', stage);

console.log(`Staged the functions in ${stage}`);
