import {
  adviceAt,
  at,
  infectionAt,
  modelWith,
  NOW,
  sprayAt,
} from '../../tests/support/advisedPlots.mjs';

const adviceFor = (models, records) => adviceAt(NOW, models, records);

const SYSTEMIC = { action: 'systemic' };
const mildewAt = (...hours) => modelWith({ infections: hours.map(infectionAt) });
const powdery = (...indexes) => modelWith({ id: 'powderyMildew', kind: 'pressure', indexes });

describe('with an infection in two days', () => {
  const dueBy = (records) => adviceFor([mildewAt(56)], records).due?.by ?? null;

  test('a plot that was never sprayed must be by then', () => {
    expect(dueBy()).toBe(at(56));
  });

  test('a plot sprayed six days ago must be too', () => {
    expect(dueBy({ operations: [sprayAt(-138)] })).toBe(at(56));
  });

  test('a plot sprayed today need not', () => {
    expect(dueBy({ operations: [sprayAt(6)] })).toBeNull();
  });

  test("a gauge's rain that the forecast missed calls for a new spray", () => {
    const gaugeReadings = [{ day: '2026-06-14', rainMm: 22, readAt: NOW }];
    expect(dueBy({ operations: [sprayAt(-40)], gaugeReadings })).toBe(at(56));
  });

  test('a spray that the first drops will finish off is renewed', () => {
    const weather = { '-10': { rainMm: 19 }, 56: { rainMm: 2 } };
    expect(dueBy({ operations: [sprayAt(-40)], weather })).toBe(at(56));
  });

  describe('and a downpour at its start', () => {
    const weather = { 56: { rainMm: 30 } };

    test("today's spray is not repeated", () => {
      expect(dueBy({ operations: [sprayAt(6)], weather })).toBeNull();
    });

    test("the end of today's cover is announced", () => {
      const { washOffs } = adviceFor([mildewAt(56)], { operations: [sprayAt(6)], weather });
      expect(washOffs).toMatchObject([{ model: 'downyMildew', at: at(56) }]);
    });

    test('that end is announced even if a later infection has a spray due', () => {
      const { washOffs } = adviceFor([mildewAt(56, 120)], { operations: [sprayAt(6)], weather });
      expect(washOffs).toMatchObject([{ at: at(56) }]);
    });

    test('a spray that will be six days old is renewed', () => {
      expect(dueBy({ operations: [sprayAt(-88)], weather })).toBe(at(56));
    });
  });
});

test('rain that ends a cover with no infection to follow is not announced', () => {
  const records = { operations: [sprayAt(6)], weather: { 56: { rainMm: 30 } } };
  expect(adviceFor([mildewAt()], records).washOffs).toEqual([]);
});

test('one spray answers the diseases that fall due together, and no later one', () => {
  const other = (id, hour) => modelWith({ id, infections: [infectionAt(hour)] });
  const { due } = adviceFor([other('botrytis', 22), mildewAt(20), other('blackRot', 140)]);
  expect(due.reasons.map(({ model }) => model)).toEqual(['downyMildew', 'botrytis']);
});

describe('high powdery mildew pressure', () => {
  test('with no cover is due now', () => {
    expect(adviceFor([powdery(80)]).due.by).toBe(NOW);
  });

  test('on a later day is due when that day begins', () => {
    expect(adviceFor([powdery(20, 40, 60)]).due.by).toBe(at(48));
  });

  test('under cover is due when the cover ends', () => {
    const operations = [sprayAt(-138, { target: 'powderyMildew' })];
    expect(adviceFor([powdery(80, 80, 80)], { operations }).due.by).toBe(at(30));
  });

  test('under cover that rain will end has that end announced', () => {
    const operations = [sprayAt(-40, { target: 'powderyMildew' })];
    const records = { operations, weather: { 30: { rainMm: 25 } } };
    expect(adviceFor([powdery(80, 80)], records).washOffs).toMatchObject([{ at: at(30) }]);
  });
});

test.each([
  ['last night with no cover is missed', -6, [], 1],
  ['under way with no cover is missed', 7, [], 1],
  ['last night under cover is not', -6, [sprayAt(-40)], 0],
  ['followed by a systemic product is not', -6, [sprayAt(6, SYSTEMIC)], 0],
  ['followed only by a contact product is missed', -6, [sprayAt(6)], 1],
  ['with a contact spray before its conditions were met is not', -6, [sprayAt(-5)], 0],
  [
    'treated on a corner of the plot is missed',
    -6,
    [sprayAt(6, SYSTEMIC, { treatedAreaHa: 0.2 })],
    1,
  ],
  ['followed only by an insecticide is missed', -6, [sprayAt(6, { target: 'Mites' })], 1],
  ['of six days ago is past acting on', -140, [], 0],
])('an infection %s', (_, hour, operations, count) => {
  expect(adviceFor([mildewAt(hour)], { operations }).missed).toHaveLength(count);
});

test('the dry days of an old forecast are no proof of cover', () => {
  const { coverOf } = adviceAt(at(96), [mildewAt()], { operations: [sprayAt(6)] });
  expect(coverOf('downyMildew').state).toBe('unknown');
});

test('of two missed infections, the hours count from the older', () => {
  expect(adviceFor([mildewAt(-46, 0)]).missed).toMatchObject([{ startsAt: at(-46) }]);
});
