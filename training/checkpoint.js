import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

const fileOf = (run) => path.join(run, 'checkpoint.bin');

export const hasCheckpoint = (run) => existsSync(fileOf(run));

/** What a run's folder holds: its `step` of `steps`, `weights`, `classes` and `heldOut` photos. */
export const readCheckpoint = async (run) => deserialize(await readFile(fileOf(run)));

/** A run that is stopped halfway through this keeps its last checkpoint. */
export async function writeCheckpoint(run, checkpoint) {
  await mkdir(run, { recursive: true });
  await writeFile(`${fileOf(run)}.new`, serialize(checkpoint));
  await rename(`${fileOf(run)}.new`, fileOf(run));
}

/** Weights that have learned from a held-out photo would make the calibration too sure. */
export function assertSamePhotos(checkpoint, { classes, heldOut }) {
  assert.deepEqual(checkpoint.classes, classes, 'The runs must have the same classes.');
  assert.deepEqual(checkpoint.heldOut, heldOut, 'The runs must hold out the same photos.');
}
