import { fileURLToPath } from 'node:url';
import { photosIn } from '@leafwall/backend/scripts/walks/folders.js';

export const SAMPLE_FOLDER = fileURLToPath(new URL('../../../dev/samples/walk', import.meta.url));
export const SAMPLE_PHOTOS = await photosIn(SAMPLE_FOLDER);

/** From the leaves that the sample walk was rendered from. */
export const SAMPLE_TRUTH = { heightM: 1.139, thicknessM: 0.494, lai: 1.39, stretchM: 6.5 };

export const shareOff = (measured, truth) => Math.abs(measured / truth - 1);
