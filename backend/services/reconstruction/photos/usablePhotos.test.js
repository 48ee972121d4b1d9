import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { SAMPLE_PHOTOS } from '../../../../tests/support/engine/sampleWalk.mjs';
import { studyPhoto } from './studyPhoto.js';
import { usablePhotos } from './usablePhotos.js';

const [FIRST, SECOND, THIRD] = SAMPLE_PHOTOS;
const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-photos-'));
afterAll(() => rm(folder, { recursive: true }));

/** The numbers of the photos kept from a walk of three, whose second has these bytes. */
async function keptAround(bytes) {
  const file = path.join(folder, `${randomUUID()}.jpg`);
  await writeFile(file, await bytes);
  return (await usablePhotos([FIRST, file, THIRD], { studyPhoto })).map(({ number }) => number);
}

test.each([
  ['blurred', () => sharp(SECOND).blur(4).toBuffer()],
  ['dark', () => sharp(SECOND).linear(0.15, 0).toBuffer()],
  ['cut short', async () => (await readFile(SECOND)).subarray(0, 20_000)],
  ['empty', () => ''],
])('a photo that is %s is skipped', async (_, spoil) => {
  expect(await keptAround(spoil())).toEqual([1, 3]);
});

test('a photo stored sideways with an EXIF orientation is read upright', async () => {
  expect(
    await keptAround(sharp(SECOND).rotate(270).withMetadata({ orientation: 6 }).toBuffer()),
  ).toEqual([1, 2, 3]);
});

test('a mix of upright and sideways photos is refused', async () => {
  await expect(keptAround(sharp(SECOND).rotate(90).toBuffer())).rejects.toThrow(
    'walk.mixedOrientation',
  );
});

test('a photo over 50 megapixels is refused', async () => {
  const huge = sharp({ create: { width: 8200, height: 6200, channels: 3, background: 'green' } });
  await expect(keptAround(huge.jpeg({ optimiseCoding: false }).toBuffer())).rejects.toThrow(
    'walk.photoTooLarge',
  );
});

test('more than 400 photos are refused before any is studied', async () => {
  await expect(usablePhotos(Array(401).fill(FIRST), {})).rejects.toThrow('walk.tooManyPhotos');
});
