import path from 'node:path';

// Two crops of the rendered sample walk, for code run from the root.
export const LEAF_PHOTO = path.resolve('dev/samples/close-ups/leaf.jpg');
export const SKY_PHOTO = path.resolve('dev/samples/close-ups/sky.jpg');
