import * as fc from 'fast-check';
import {
  adviceAt,
  at,
  infectionAt,
  modelWith,
  NOW,
  sprayAt,
  storedRisk,
  vineyard,
} from '../../tests/support/advisedPlots.mjs';
import { countPlots, todayCards } from './todayCards.js';

const QUIET = [modelWith({})];
const mildewAt = (hour) => [modelWith({ infections: [infectionAt(hour)] })];

/** `modelsByPlot` gives each plot's id and its models, or null if it has no forecast. */
const farmWith = (modelsByPlot, records) => ({
  workspace: { id: 'farm' },
  complete: true,
  plots: Object.keys(modelsByPlot).map((id) => vineyard({ id })),
  summaries: Object.entries(modelsByPlot).map(([plotId, models]) => ({
    plotId,
    risk: models && storedRisk(models),
  })),
  operations: [],
  gaugeReadings: [],
  traps: [],
  trapCounts: [],
  ...records,
});

const plotsByCard = (...farms) =>
  todayCards(farms, NOW).map(({ rows }) => rows.map(({ plot }) => plot.id));
const needsOf = (models, records, now = NOW) =>
  todayCards([farmWith({ hill: models }, records)], now).map(({ need }) => need);
const plannedFor = (day, product) => sprayAt(0, product, { status: 'planned', plannedFor: day });
const withBlankYesterday = (model) => ({
  ...model,
  days: [{ day: '2026-06-14', index: null }, ...model.days],
});

test('plots due on one day share a card, and the earlier card comes first', () => {
  const farm = farmWith({ late: mildewAt(80), hill: mildewAt(30), vale: mildewAt(34) });
  expect(plotsByCard(farm)).toEqual([['hill', 'vale'], ['late']]);
});

test('a shared card is due when its first plot is', () => {
  const [card] = todayCards([farmWith({ hill: mildewAt(34), vale: mildewAt(30) })], NOW);
  expect(card.need.due.by).toBe(at(30));
});

test('workspaces have their own cards, in order of need and not of workspace', () => {
  const other = farmWith({ vale: mildewAt(30) }, { workspace: { id: 'other' } });
  expect(plotsByCard(farmWith({ hill: mildewAt(34) }), other)).toEqual([['vale'], ['hill']]);
});

test('a plot is on a card for each of its needs, the most urgent first', () => {
  const models = [
    modelWith({ infections: [infectionAt(-6), infectionAt(50)] }),
    modelWith({ id: 'oliveFly', kind: 'insect', indexes: [70] }),
  ];
  const operations = [plannedFor('2026-06-10'), sprayAt(5, { target: 'Mites', reentryHours: 24 })];
  expect(needsOf(models, { operations }).map(({ type }) => type)).toEqual([
    'spray',
    'missed',
    'noEntry',
    'traps',
    'overdue',
  ]);
});

test('a quiet plot has nothing due', () => {
  expect(needsOf(QUIET)).toMatchObject([{ type: 'nothing' }]);
});

test.each([
  ['no forecast', null, {}, NOW, 'noForecast'],
  ['an old forecast', QUIET, {}, at(40), 'old'],
  ['a blank day', [modelWith({ indexes: [0, 0, null] })], {}, NOW, 'incomplete'],
  ['no data for yesterday', [withBlankYesterday(modelWith({}))], {}, NOW, 'incomplete'],
  [
    'a date entered offline',
    QUIET,
    { plots: [vineyard({ bloomFrom: '2026-06-14' })] },
    NOW,
    'outdated',
  ],
  ['sprays that are not on the phone', QUIET, { complete: false }, NOW, 'notOnPhone'],
])('a plot with %s is unknown, never "nothing due"', (_, models, records, now, why) => {
  expect(needsOf(models, records, now)).toMatchObject([{ type: 'unknown', why }]);
});

test('a quiet orchard names the models that wait for a date', () => {
  const pears = vineyard({ crop: 'fruit', species: 'pear' });
  const risk = storedRisk([modelWith({ id: 'pearScab' })], {}, pears);
  expect(needsOf(null, { plots: [pears], summaries: [{ plotId: 'hill', risk }] })).toMatchObject([
    { type: 'undated', models: ['fireBlight', 'codlingMoth', 'orientalFruitMoth'] },
  ]);
});

test('a fresh spray that an infection\'s rain will wash off is not "nothing due"', () => {
  const summaries = [{ plotId: 'hill', risk: storedRisk(mildewAt(56), { 56: { rainMm: 30 } }) }];
  expect(needsOf(null, { summaries, operations: [sprayAt(6)] })).toMatchObject([
    { type: 'washOff', at: at(56) },
  ]);
});

test("yesterday's spray with no re-entry interval is not an all-clear", () => {
  const operations = [sprayAt(-10, { reentryHours: null })];
  expect(needsOf(QUIET, { operations })).toMatchObject([{ type: 'entryUnknown' }]);
});

test('a ban says when another product of the mix has no interval', () => {
  const products = [{ reentryHours: 6 }, { reentryHours: null }];
  expect(needsOf(QUIET, { operations: [sprayAt(5, {}, { products })] })).toMatchObject([
    { type: 'noEntry', until: at(12), unknownSince: '2026-06-15' },
  ]);
});

test.each([
  ['in time is named', plannedFor('2026-06-16'), '2026-06-16'],
  ['for after the infection is not', plannedFor('2026-06-19'), null],
  [
    'for the morning after the infection is not',
    { ...plannedFor('2026-06-17'), startTime: '07:00' },
    null,
  ],
  [
    'with no time, for the day of a night infection, is not',
    { ...plannedFor('2026-06-17'), startTime: null },
    null,
  ],
  ['against something else is not', plannedFor('2026-06-16', { target: 'Mites' }), null],
])('a spray planned %s', (_, plan, day) => {
  expect(needsOf(mildewAt(50), { operations: [plan] })[0].plannedFor).toBe(day);
});

test('a plan against one of two diseases leaves the other to plan', () => {
  const models = [...mildewAt(50), modelWith({ id: 'botrytis', infections: [infectionAt(50)] })];
  const [need] = needsOf(models, { operations: [plannedFor('2026-06-16')] });
  expect(need.unplanned).toEqual(['botrytis']);
});

describe('a trap over its threshold', () => {
  const trap = {
    id: 'trap',
    plotId: 'hill',
    pest: 'lobesia',
    threshold: 5,
    placedOn: '2026-06-07',
  };
  const count = { plotId: 'hill', trapId: 'trap', day: '2026-06-14', count: 20, createdAt: NOW };
  const records = { traps: [trap], trapCounts: [count] };

  test('asks for a spray against its pest', () => {
    expect(needsOf(QUIET, records)).toMatchObject([
      { type: 'overThreshold', targets: ['lobesia'] },
    ]);
  });

  test("names an unlisted pest by the trap's name", () => {
    const traps = [{ ...trap, pest: 'otherPest', name: 'Stink bug' }];
    expect(needsOf(QUIET, { ...records, traps })[0].targets).toEqual(['Stink bug']);
  });

  test('asks for none once that is done', () => {
    const operations = [sprayAt(5, { target: 'lobesia' })];
    expect(needsOf(QUIET, { ...records, operations })).toMatchObject([{ type: 'nothing' }]);
  });
});

test('an infection that an old forecast expected is not taken to have happened', () => {
  expect(needsOf(mildewAt(50), {}, at(100))[0]).toMatchObject({
    type: 'missed',
    unconfirmed: true,
  });
});

test("a plot that blooms before its spray is due is kept out of the bees' hours", () => {
  const plots = [vineyard({ bloomFrom: '2026-06-16' })];
  const [card] = todayCards([farmWith({ hill: mildewAt(50) }, { plots })], NOW);
  expect(card.rows[0].inBloom).toBe(true);
});

test.each([
  ['spray', 'a coming infection', 1, mildewAt(30), {}],
  ['spray', 'a quiet week', 0, QUIET, {}],
  ['missed', 'no forecast', null, null, {}],
  ['noEntry', 'no forecast', 0, null, {}],
  ['noEntry', 'sprays that are not on the phone', null, QUIET, { complete: false }],
  [
    'noEntry',
    'a blank interval',
    null,
    QUIET,
    { operations: [sprayAt(0, { reentryHours: null })] },
  ],
])('the count of "%s" with %s is %s', (type, _, count, models, records) => {
  expect(countPlots(todayCards([farmWith({ hill: models }, records)], NOW), type)).toBe(count);
});

test('"nothing due" never stands before an infection outside cover', () => {
  const hourIn = (min, max) => fc.integer({ min, max });
  const story = fc.record({
    action: fc.constantFrom('contact', 'systemic', null),
    sprayedAt: hourIn(-200, 6),
    infectedAt: hourIn(9, 150),
    rainAfterHours: hourIn(-30, 4),
    rainMm: fc.constantFrom(null, 1, 9, 12, 25),
  });
  const property = fc.property(story, ({ action, sprayedAt, infectedAt, ...rain }) => {
    const models = mildewAt(infectedAt);
    const weather = { [infectedAt + rain.rainAfterHours]: { rainMm: rain.rainMm } };
    const operations = [sprayAt(sprayedAt, { action })];
    const summaries = [{ plotId: 'hill', risk: storedRisk(models, weather) }];
    const [infection] = adviceAt(NOW, models, { operations, weather }).diseases[0].infections;
    const [need] = needsOf(null, { summaries, operations });
    return infection.cover === 'covered' || need.type !== 'nothing';
  });
  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
