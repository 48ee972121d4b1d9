import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadNetwork } from './network.js';
import { rankCandidates } from './rankCandidates.js';

export const SHIPPED_MODEL_FOLDER = fileURLToPath(
  new URL('../../data/disease-model', import.meta.url),
);

export async function loadIdentifier(folder) {
  const calibration = JSON.parse(await readFile(path.join(folder, 'calibration.json')));
  const score = await loadNetwork(folder, calibration.classes);
  return {
    classes: calibration.classes,
    identify: async (bytes, subject) => rankCandidates(await score(bytes), subject, calibration),
  };
}

let shippedIdentifier;

/** `{ plant, candidates, gap }` for a photo of `subject`: `{ crop, species?, organ? }`. */
export async function identify(bytes, subject) {
  shippedIdentifier ??= loadIdentifier(SHIPPED_MODEL_FOLDER);
  return (await shippedIdentifier).identify(bytes, subject);
}
