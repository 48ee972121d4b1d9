import { fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { addHours } from '../time/days.js';
import { sprayAdvice } from './sprayAdvice.js';

const START = '2026-06-01T00:00:00.000Z';
const RATINGS = { G: 'green', a: 'amber', '.': 'red' };

const at = (hour) => addHours(START, hour);
const between = (from, until) => ({ startsAt: at(from), endsAt: at(until) });
const infects = (id, from, until) => ({
  id,
  infections: [{ ...between(from, until), metAt: at(until - 1) }],
});

/** Each letter of `strip` is an hour. */
const adviceFor = (strip, models, overrides) =>
  sprayAdvice({
    ratedHours: hoursFrom(
      START,
      ...[...strip].map((letter) => fair(1, { rating: RATINGS[letter] })),
    ),
    models,
    fetchedAt: START,
    now: START,
    weekEndsAt: at(168),
    ...overrides,
  });

test('recommends the last green window before the infection', () => {
  expect(adviceFor('GGG.GG....GG', [infects('scab', 8, 10)]).window).toMatchObject(between(4, 6));
});

test('one green hour is no window, even beside amber ones', () => {
  expect(adviceFor('GG.aGa....', [infects('scab', 8, 10)]).window).toMatchObject(between(0, 2));
});

test('a window ends when the leaves get wet', () => {
  expect(adviceFor('GGGGGGGG', [infects('scab', 3, 8)]).window).toMatchObject(between(0, 3));
});

test('a window after the infection is not offered', () => {
  expect(adviceFor('......GGGG', [infects('scab', 2, 5)]).window).toBeNull();
});

test('hours that have begun do not count towards a window', () => {
  expect(adviceFor('GG......', [infects('scab', 5, 8)], { now: at(0.5) }).window).toBeNull();
});

test('with no infection ahead the first window is offered', () => {
  expect(adviceFor('.GG.GGG', [])).toMatchObject({ next: null, window: between(1, 3) });
});

test('the next infection names every disease of its wet spell, the quickest first', () => {
  const models = [infects('rot', 4, 9), infects('mildew', 4, 7), infects('later', 20, 30)];
  expect(adviceFor('GG', models).next).toEqual({ startsAt: at(4), models: ['mildew', 'rot'] });
});

test('an infection whose wetting has begun is under way, and not the next one', () => {
  const advice = adviceFor('......', [infects('scab', 1, 6)], { now: at(2) });
  expect(advice).toMatchObject({ underWay: { models: ['scab'] }, next: null });
});

test('a forecast over a day old recommends no window', () => {
  expect(adviceFor('GGG', [], { fetchedAt: at(-24.1) })).toMatchObject({
    tooOld: true,
    window: null,
  });
});
