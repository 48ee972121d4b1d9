import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** What was saved in the file, or null. */
export const readCheckpoint = async (file) =>
  existsSync(file) ? deserialize(await readFile(file)) : null;

/** A run that is stopped halfway through this keeps its last checkpoint. */
export async function writeCheckpoint(file, checkpoint) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(`${file}.new`, serialize(checkpoint));
  await rename(`${file}.new`, file);
}

/** The result of a long step, which is computed only if the file does not hold it yet. */
export async function computeOnce(file, compute) {
  if (!existsSync(file)) await writeCheckpoint(file, await compute());
  return readCheckpoint(file);
}
