import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'leafwall-risk-'));
const file = path.join(folder, 'hours.csv');
const rainyHours = [10, 11, 12, 13, 14, 15].map((hour) => `2024-05-31T${hour}:00,20,95,1,,`);
writeFileSync(file, ['time,tempC,rhPct,rainMm,windMs,leafWetMin', ...rainyHours].join('\n'));
afterAll(() => rmSync(folder, { recursive: true }));

function replay(species) {
  const options = ['--crop', 'fruit', '--species', species, '--time-zone', 'Europe/Zurich'];
  const script = path.join(import.meta.dirname, 'risk.js');
  return spawnSync(process.execPath, [script, file, ...options], { encoding: 'utf8' });
}

test('prints each model and day with its drivers in English', () => {
  expect(JSON.parse(replay('apple').stdout)).toEqual([
    {
      model: 'appleScab',
      day: '2024-05-31',
      index: 60,
      drivers: expect.arrayContaining(['At that temperature infection takes 6 h.']),
    },
  ]);
});

test("refuses a species that is not of the crop, and lists the crop's", () => {
  expect(replay('grape')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('apple, pear'),
  });
});
