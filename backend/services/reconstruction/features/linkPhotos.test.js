import { linkPhotos } from './linkPhotos.js';

const ELSEWHERE = NaN;

/** Links photos taken at these steps along a row. Those up to two steps apart overlap. */
async function numbersKept(steps) {
  const matchPhotos = ({ first, second }) => {
    const apart = Math.abs(first - second);
    return apart <= 2 ? { parallaxPx: 10 * apart } : null;
  };
  const candidates = steps.map((step, index) => ({ number: index + 1, features: step }));
  const { photos } = await linkPhotos(candidates, { matchPhotos });
  return photos.map(({ number }) => number);
}

const brokenAt = (photo) => ({ reason: 'walk.brokenWalk', values: { photo } });

test('repeats are left out', async () => {
  expect(await numbersKept([0, 0, 0, 1, 2, 2, 3])).toEqual([1, 4, 5, 7]);
});

test('a photo of something else is stepped over', async () => {
  expect(await numbersKept([0, 1, ELSEWHERE, 3, 4])).toEqual([1, 2, 4, 5]);
});

test('the walk may start after a stray first photo', async () => {
  expect(await numbersKept([ELSEWHERE, 0, 1, 2])).toEqual([2, 3, 4]);
});

test('a break is refused, naming the photo after it', async () => {
  await expect(numbersKept([0, 1, 2, 3, 4, 20, 21, 22, 23])).rejects.toMatchObject(brokenAt(6));
});

test('a stray photo is not blamed for a later break', async () => {
  const steps = [0, 1, ELSEWHERE, 3, 4, 20, 21, 22, 23];
  await expect(numbersKept(steps)).rejects.toMatchObject(brokenAt(6));
});

test('photos of two rows in turn are refused', async () => {
  await expect(numbersKept([0, 50, 1, 51, 2, 52, 3, 53])).rejects.toMatchObject(brokenAt(2));
});

test('a shuffled order is refused', async () => {
  await expect(numbersKept([9, 0, 15, 6, 12, 3, 18])).rejects.toMatchObject(brokenAt(2));
});
