import {
  SAMPLE_PHOTOS,
  SAMPLE_TRUTH,
  shareOff,
} from '../../../tests/support/engine/sampleWalk.mjs';
import { measureWalk } from './measureWalk.js';

describe('the sample walk backwards, with a pause and a file that is no photo', () => {
  const stages = [];
  let walk;
  beforeAll(async () => {
    const backwards = SAMPLE_PHOTOS.toReversed();
    const photos = [backwards[0], backwards[0], ...backwards.with(8, import.meta.filename)];
    walk = await measureWalk({
      photos,
      crop: 'vine',
      focal35mm: 25,
      onStage: (stage) => stages.push(stage),
    });
  });

  test('tells each stage as it begins', () => {
    expect(stages).toEqual(['matching', 'placing', 'depth', 'measuring']);
  });

  test('places all but the file that is no photo', () => {
    expect(walk.fit).toMatchObject({ photosGiven: 40, photosPlaced: 39 });
  });

  test('is still measured within 4% of its height', () => {
    expect(shareOff(walk.heightM, SAMPLE_TRUTH.heightM)).toBeLessThan(0.04);
  });
});

test('29 photos are too few', async () => {
  await expect(
    measureWalk({ photos: SAMPLE_PHOTOS.slice(0, 29), crop: 'vine' }),
  ).rejects.toMatchObject({
    reason: 'walk.tooFewPhotos',
    values: { photos: 29, min: 30 },
  });
});
