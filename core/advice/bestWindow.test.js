import { fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { addHours } from '../time/days.js';
import { packSprayHours } from '../weather/sprayHours.js';
import { bestWindow } from './bestWindow.js';

const START = '2026-06-01T00:00:00.000Z';
const at = (hour) => addHours(START, hour);
const between = (from, until) => ({ startsAt: at(from), endsAt: at(until) });

/** Green by day, green by night, green with gusts, amber and red. */
const HOURS = {
  G: {},
  N: { night: true },
  g: { gustMs: 9 },
  a: { windMs: 4.5 },
  '.': { windMs: 8 },
};

/** Each letter of `strip` is an hour. */
function packed(strip) {
  const hours = hoursFrom(START, ...[...`${strip}..`].map((letter) => fair(1, HOURS[letter])));
  return packSprayHours(hours, START, at(168));
}
const windowIn = (strip, job) => bestWindow({ sprayHours: [packed(strip)], now: START, ...job });

test.each([
  ['with no infection ahead it is the first', '.GG.GGG', {}, [1, 3]],
  ['before an infection it is the last', 'GGG.GG....GG', { before: at(8) }, [4, 6]],
  ['for an urgent job it is the first', 'GGG.GG....', { before: at(8), urgent: true }, [0, 3]],
  ['one green hour is no window', 'GG.aGa....', { before: at(8) }, [0, 2]],
  ['it leaves two hours to dry', 'GGGGGGGG', { before: at(5) }, [0, 3]],
  [
    'two minutes into two green hours, it is the rest of them',
    'GG..',
    { now: at(2 / 60) },
    [2 / 60, 2],
  ],
  ['it is long enough for the job', 'GGGGG.GG....', { before: at(10), jobHours: 4 }, [0, 5]],
  ['day comes before night', 'GG..NNNN....', { before: at(10) }, [0, 2]],
  ['the morning comes before a later dusk', 'GGG..GGN....', { before: at(10) }, [0, 3]],
  ['it stops at nightfall if the day is enough', 'GGGNNNN', { jobHours: 3 }, [0, 3]],
  ['it runs into the night if the job needs it', 'GGGNNNN', { jobHours: 5 }, [0, 7]],
  [
    'a night near the infection beats a day far from it',
    `GG${'.'.repeat(96)}NN..`,
    { before: at(102) },
    [98, 100],
  ],
  ['a long one starts a day before the infection', 'G'.repeat(120), { before: at(102) }, [76, 100]],
  ['in bloom it is at night', 'GGGGNNN', { inBloom: true }, [4, 7]],
])('%s', (_, strip, job, [from, until]) => {
  expect(windowIn(strip, job)).toMatchObject(between(from, until));
});

test('a window after the infection is not offered', () => {
  expect(windowIn('......GGGG', { before: at(2) })).toBeNull();
});

test('in bloom, green daylight is no window', () => {
  expect(windowIn('GGGG', { inBloom: true })).toBeNull();
});

test('a job that fits no window gets the longest, marked as too short', () => {
  expect(windowIn('GG.GGG.GG', { jobHours: 9 })).toMatchObject({
    ...between(3, 6),
    tooShort: true,
  });
});

test('the cautions of its hours come with it', () => {
  expect(windowIn('GgG').cautions).toEqual(['gusts']);
});

test('for two plots it is green on both', () => {
  const sprayHours = [packed('GGGG..'), packed('..GGGG')];
  expect(bestWindow({ sprayHours, now: START })).toMatchObject(between(2, 4));
});

test('forecasts fetched at different hours are lined up', () => {
  const sprayHours = [packed('GGGG..'), { ...packed('.GGG'), from: at(1) }];
  expect(bestWindow({ sprayHours, now: START })).toMatchObject(between(2, 4));
});
