import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  SAMPLE_FOLDER,
  SAMPLE_PHOTOS,
  SAMPLE_TRUTH,
  shareOff,
} from '../../tests/support/engine/sampleWalk.mjs';
import { readScanCommand } from './walks/scanCommand.js';
import { timedScan } from './walks/timedScan.js';

const VINES = ['--crop', 'vine', '--row-spacing', '2.6'];
const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-scan-command-'));
afterAll(() => rm(folder, { recursive: true }));

describe('scanning the sample walk', () => {
  const plyFile = path.join(folder, 'row.ply');
  let result;
  beforeAll(() => {
    result = timedScan([SAMPLE_FOLDER, ...VINES, '--ply', plyFile]).result;
  });

  test.each([
    ['heightM', 4],
    ['thicknessM', 10],
    ['lai', 15],
    ['stretchM', 1],
  ])('gives %s within %i%% of the truth', (measure, percent) => {
    expect(shareOff(result[measure], SAMPLE_TRUTH[measure])).toBeLessThan(percent / 100);
  });

  test('gives a dense cloud', () => {
    expect(result.points).toBeGreaterThan(50_000);
  });

  test('writes every point to the PLY file', async () => {
    expect((await readFile(plyFile, 'latin1')).slice(0, 300)).toContain(
      `element vertex ${result.points}\n`,
    );
  });
});

describe('a folder of four photos without a marker', () => {
  const names = ['IMG_8.JPG', 'IMG_9.JPG', 'IMG_10.JPG', 'IMG_11.JPG'];
  beforeAll(() =>
    Promise.all(
      names.map((name, index) => copyFile(SAMPLE_PHOTOS[index], path.join(folder, name))),
    ),
  );

  test('has its cameras placed, in the order of the numbers in their names', () => {
    const { cameras } = timedScan([folder, '--cameras-only']).result;
    expect(cameras).toEqual(
      names.map((file) => ({ file, centre: Array(3).fill(expect.any(Number)) })),
    );
  });

  test('cannot be measured: the reason is printed in English, with exit status 1', () => {
    expect(timedScan([folder, ...VINES])).toMatchObject({
      status: 1,
      result: { error: expect.stringContaining('at least 30 photos, and this one has 4') },
    });
  });
});

describe('the arguments', () => {
  test('may have a capital and a decimal comma', () => {
    expect(readScanCommand(['walk', '--crop', 'Olive', '--row-spacing', '4,5'])).toMatchObject({
      crop: 'olive',
      rowSpacingM: 4.5,
    });
  });

  test('are refused with a row spacing in centimetres', () => {
    expect(() => readScanCommand(['walk', '--crop', 'vine', '--row-spacing', '260'])).toThrow(
      'metres from 0.5 to 10',
    );
  });
});
