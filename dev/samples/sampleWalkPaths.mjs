import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = 'dev/samples/walk';

/** The photos of the sample walk in the order they were taken, for code run from the root. */
export const sampleWalkPaths = () =>
  readdirSync(FOLDER)
    .filter((name) => name.endsWith('.jpg'))
    .sort()
    .map((name) => path.resolve(FOLDER, name));
