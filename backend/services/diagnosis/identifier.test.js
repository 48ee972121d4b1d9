import { readFileSync } from 'node:fs';
import { TAUGHT_CLASSES } from '@leafwall/core/diagnosis/taughtClasses.js';
import { SURE_FROM, verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import sharp from 'sharp';
import { BLURRED_LEAF_PHOTO, LEAF_PHOTO, SKY_PHOTO } from '../../../dev/samples/closeUpPaths.mjs';
import { identify, loadIdentifier, SHIPPED_MODEL_FOLDER } from './identifier.js';

const leaf = readFileSync(LEAF_PHOTO);
const onVine = (bytes) => identify(bytes, { crop: 'vine', organ: 'leaf' });

test('the shipped model knows exactly the classes that the app says it knows', async () => {
  const { classes } = await loadIdentifier(SHIPPED_MODEL_FOLDER);
  expect(classes.filter((name) => !name.startsWith('none__'))).toEqual(
    TAUGHT_CLASSES.map(({ disease }) => disease).sort(),
  );
});

test('a vine leaf gets three grape candidates', async () => {
  const { candidates } = await onVine(leaf);
  expect(candidates.map(({ disease }) => disease.split('__')[0])).toEqual([
    'grape',
    'grape',
    'grape',
  ]);
});

test('the sample of healthy vine leaves is called healthy', async () => {
  expect(verdictOf(await onVine(leaf))).toBe('healthy');
});

test('blurred healthy leaves, which resemble erineum mite, get no sure answer', async () => {
  const { candidates } = await onVine(readFileSync(BLURRED_LEAF_PHOTO));
  expect(candidates[0].probability).toBeLessThan(SURE_FROM);
});

test('a photo of the sky has no plant in it', async () => {
  expect(await onVine(readFileSync(SKY_PHOTO))).toMatchObject({ plant: false, candidates: [] });
});

test('a photo stored on its side gives the same answer as the upright one', async () => {
  // At the size that the network takes, no resampling can make the two differ.
  const upright = await sharp(leaf).resize(208, 277).png().toBuffer();
  const onItsSide = await sharp(upright).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
  expect(await onVine(onItsSide)).toEqual(await onVine(upright));
});

test.each([
  ['greyscale JPEG', (photo) => photo.toColourspace('b-w')],
  ['grey picture in a colour JPEG', (photo) => photo.modulate({ saturation: 0 })],
  ['long strip', (photo) => photo.resize(1600, 400, { fit: 'fill' })],
  ['CMYK JPEG', (photo) => photo.toColourspace('cmyk')],
  ['PNG with transparency', (photo) => photo.ensureAlpha(0.95).png()],
  ['16-bit PNG', (photo) => photo.toColourspace('rgb16').png()],
])('a leaf as a %s gets three candidates', async (_, convert) => {
  const { candidates } = await onVine(await convert(sharp(leaf)).toBuffer());
  expect(candidates).toHaveLength(3);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'diagnosis.empty'],
  ['a text file', Buffer.from('Spots on row 4'), 'diagnosis.unreadable'],
  [
    'a drawing',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'diagnosis.unreadable',
  ],
  ['half a JPEG', leaf.subarray(0, leaf.length / 2), 'diagnosis.unreadable'],
])('%s is refused with its cause', async (_, bytes, reason) => {
  await expect(onVine(bytes)).rejects.toMatchObject({ reason });
});

test('a photo over 50 megapixels is refused', async () => {
  const create = { width: 10000, height: 5001, channels: 3, background: 'green' };
  const huge = await sharp({ create }).jpeg().toBuffer();
  await expect(onVine(huge)).rejects.toMatchObject({
    reason: 'diagnosis.tooLarge',
    values: { megapixels: 50 },
  });
});
