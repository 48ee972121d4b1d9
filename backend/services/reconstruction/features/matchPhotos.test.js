import { SAMPLE_PHOTOS } from '../../../../tests/support/engine/sampleWalk.mjs';
import { studyPhoto } from '../photos/studyPhoto.js';
import { matchPhotos } from './matchPhotos.js';
import { unpackMatches } from './packedMatches.js';

async function match(...photos) {
  const size = { width: 600, height: 800 };
  const [first, second] = await Promise.all(
    photos.map((photo) => studyPhoto({ path: SAMPLE_PHOTOS[photo], size })),
  );
  return matchPhotos({ first: first.features, second: second.features });
}

test('neighbouring photos share hundreds of features', async () => {
  expect(unpackMatches((await match(0, 1)).matches).length).toBeGreaterThan(500);
});

test('photos from the two ends of a row do not link', async () => {
  expect(await match(0, 37)).toBeNull();
});

test('a repeated photo has no parallax', async () => {
  expect((await match(5, 5)).parallaxPx).toBeCloseTo(0, 3);
});
