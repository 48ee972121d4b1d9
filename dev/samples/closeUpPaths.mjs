import path from 'node:path';

// Crops of the rendered sample walk, for code run from the root.
export const LEAF_PHOTO = path.resolve('dev/samples/close-ups/leaf.jpg');
export const BLURRED_LEAF_PHOTO = path.resolve('dev/samples/close-ups/blurred-leaf.jpg');
export const SKY_PHOTO = path.resolve('dev/samples/close-ups/sky.jpg');
