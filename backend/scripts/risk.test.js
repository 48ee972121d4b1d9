import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'leafwall-risk-'));
afterAll(() => rmSync(folder, { recursive: true }));

const rowsAt = (hours, readings) => hours.map((hour) => `2024-05-31 ${hour}:00,${readings}`);
const RAINY_HOURS = rowsAt([10, 11, 12, 13, 14, 15], '20,95,1');
const WARM_WET_DAY = rowsAt([...Array(24).keys()], '25,95,1');

function replay(rows, species, ...more) {
  const file = path.join(folder, 'hours.csv');
  writeFileSync(file, ['time,tempC,rhPct,rainMm', ...rows].join('\n'));
  const options = [
    '--crop',
    'fruit',
    '--species',
    species,
    '--time-zone',
    'Europe/Zurich',
    ...more,
  ];
  const script = path.join(import.meta.dirname, 'risk.js');
  return spawnSync(process.execPath, [script, file, ...options], { encoding: 'utf8' });
}

test('prints each model and day with its drivers in English', () => {
  expect(JSON.parse(replay(RAINY_HOURS, 'apple').stdout)).toEqual([
    {
      model: 'appleScab',
      day: '2024-05-31',
      index: 60,
      drivers: expect.arrayContaining(['At that temperature infection takes 6 h.']),
    },
  ]);
});

test('start dates add fire blight, and an insect with its degree-days', () => {
  const dates = ['--first-catch', 'codlingMoth=2024-05-31', '--bloom', '2024-05-31/2024-06-10'];
  expect(JSON.parse(replay(WARM_WET_DAY, 'apple', ...dates).stdout)).toMatchObject([
    { model: 'appleScab' },
    { model: 'fireBlight', index: 100 },
    { model: 'codlingMoth', index: 20, degreeDays: 15 },
  ]);
});

test('asks for the start date that a model lacks', () => {
  expect(replay(RAINY_HOURS, 'apple').stderr).toContain('--first-catch codlingMoth=DATE');
});

test('a few dry hours do not give their day an index of 0', () => {
  const { stdout } = replay(rowsAt([0, 1, 2], '20,50,0'), 'apple');
  expect(JSON.parse(stdout)).toMatchObject([{ index: null }]);
});

test("refuses a species that is not of the crop, and lists the crop's", () => {
  expect(replay(RAINY_HOURS, 'grape')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('apple, pear'),
  });
});
