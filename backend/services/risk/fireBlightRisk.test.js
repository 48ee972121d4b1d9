import { FIRST_DAY, riskWith } from '../../../tests/support/assessedRisk.mjs';
import { blank, fair, wet } from '../../../tests/support/weatherHours.mjs';

const blight = (settings, ...runs) =>
  riskWith({ bloomFrom: FIRST_DAY, ...settings }, 'fireBlight', ...runs);
const pointsOn = ({ drivers }) => drivers.find(({ code }) => code === 'blossomHeat').points;

const dayWith = (wetHours) => [
  ...wet(wetHours, 10),
  ...fair(14 - wetHours, { tempC: 10 }),
  ...fair(10, { tempC: 21.1 }),
];
const fourDays = (wetHours) => [0, 0, 0, wetHours].flatMap(dayWith);

test.each([
  [50, 0],
  [70, 4],
  [80, 30],
  [88, 52],
  [95, 10],
  [96, 0],
])('an hour at %d °F is worth %d', (tempF, points) => {
  const [risk] = blight({}, fair(1, { tempC: (tempF - 32) / 1.8 })).days;
  expect(pointsOn(risk)).toBe(points);
});

test('days of 10 h at 21.1 °C and 14 h at 10 add up over four days and no more', () => {
  expect(blight({}, fourDays(0), dayWith(0)).days.map(pointsOn)).toEqual([40, 80, 120, 160, 160]);
});

test.each([
  [1, 59],
  [2, 62],
])('160 points and %d wet hours give %d', (wetHours, index) => {
  expect(blight({}, fourDays(wetHours)).days.at(-1).index).toBe(index);
});

test.each([
  ['none', 32],
  ['lastYear', 62],
  ['active', 100],
])('with blight nearby "%s", 160 points give %d', (blightNearby, index) => {
  expect(blight({ blightNearby }, fourDays(2)).days.at(-1).index).toBe(index);
});

test('there is no risk after petal fall', () => {
  expect(blight({ bloomTo: '2026-06-03' }, fourDays(2)).days.at(-1).index).toBe(0);
});

test('the wetting on a high day is an infection', () => {
  expect(blight({}, dayWith(5), fourDays(3)).infections).toEqual([
    {
      startsAt: '2026-06-05T00:00:00.000Z',
      metAt: '2026-06-05T01:00:00.000Z',
      endsAt: '2026-06-05T03:00:00.000Z',
    },
  ]);
});

test('a missing day among the four is not counted as cold', () => {
  expect(blight({}, dayWith(0), blank(24), dayWith(0), dayWith(2)).days.at(-1).index).toBeNull();
});

test('days of bloom from before the weather begins are not counted as cold', () => {
  const { days } = blight({ bloomFrom: '2026-05-20' }, fourDays(2));
  expect(days.map(({ index }) => index)).toEqual([null, null, null, 62]);
});
