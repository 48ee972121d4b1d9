import { spawnSync } from 'node:child_process';
import { LEAF_PHOTO, SKY_PHOTO } from '../../dev/samples/closeUpPaths.mjs';

function runIdentify(...words) {
  const { status, stdout, stderr } = spawnSync('node', ['backend/scripts/identify.js', ...words], {
    encoding: 'utf8',
  });
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test('prints one JSON line a photo, in order', () => {
  const candidate = { disease: expect.stringMatching(/^grape__/), probability: expect.any(Number) };
  expect(runIdentify('--crop', 'vine', SKY_PHOTO, LEAF_PHOTO).lines).toEqual([
    { file: SKY_PHOTO, plant: false, candidates: [] },
    { file: LEAF_PHOTO, plant: true, candidates: [candidate, candidate, candidate] },
  ]);
});

test('a file that is no photo fails the command without stopping the next photo', () => {
  expect(runIdentify('--crop', 'vine', 'package.json', LEAF_PHOTO)).toMatchObject({
    status: 1,
    lines: [
      { file: 'package.json', error: expect.stringContaining('not a JPEG') },
      { plant: true },
    ],
  });
});

test("a species of another crop is refused with the crop's own", () => {
  const { stderr } = runIdentify('--crop', 'vine', '--species', 'apple', LEAF_PHOTO);
  expect(stderr).toContain('--species must be one of: grape.');
});
