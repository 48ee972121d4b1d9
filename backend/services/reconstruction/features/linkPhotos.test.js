import { linkPhotos } from './linkPhotos.js';

const ELSEWHERE = NaN;

/** Links photos taken at these steps along a row. Those up to two steps apart overlap. */
function link(steps, markerAt) {
  const matchPhotos = ({ first, second }) => {
    const apart = Math.abs(first - second);
    return apart <= 2 ? { parallaxPx: 10 * apart } : null;
  };
  const candidates = steps.map((step, index) => ({
    number: index + 1,
    features: step,
    markerCorners: step === markerAt ? [] : null,
  }));
  return linkPhotos(candidates, { matchPhotos });
}

const numbersKept = async (...walk) => (await link(...walk)).photos.map(({ number }) => number);
const breakOf = async (steps) => (await link(steps)).breakAtPhoto;

test('repeats are set aside', async () => {
  expect(await numbersKept([0, 0, 0, 1, 2, 2, 3])).toEqual([1, 4, 5, 7]);
});

test('a photo of something else is stepped over', async () => {
  expect(await numbersKept([0, 1, ELSEWHERE, 3, 4])).toEqual([1, 2, 4, 5]);
});

test('the walk may start after a stray first photo', async () => {
  expect(await numbersKept([ELSEWHERE, 0, 1, 2])).toEqual([2, 3, 4]);
});

test('a break keeps the longer stretch', async () => {
  expect(await numbersKept([0, 1, 2, 3, 4, 20, 21, 22, 23])).toEqual([1, 2, 3, 4, 5]);
});

test('a break keeps the shorter stretch if that has the marker', async () => {
  expect(await numbersKept([0, 1, 2, 3, 4, 20, 21, 22, 23], 21)).toEqual([6, 7, 8, 9]);
});

test('a break is named by the photo after it, not by an earlier stray', async () => {
  expect(await breakOf([0, 1, ELSEWHERE, 3, 4, 20, 21, 22, 23])).toBe(6);
});

test('a stray photo is no break', async () => {
  expect(await breakOf([0, 1, ELSEWHERE, 3, 4])).toBeNull();
});

test('a shuffled order breaks at once', async () => {
  expect(await breakOf([9, 0, 15, 6, 12, 3, 18])).toBe(2);
});
