import { inThisSeason, isInBloom, seasonBasis, seasonStart } from './modelChoice.js';

const plotAt = (latitude, fields) => ({ boundary: { coordinates: [[[11, latitude]]] }, ...fields });

test.each([
  [43, '2026-06-30', '2026-01-01'],
  [-34, '2026-06-30', '2025-07-01'],
  [-34, '2026-07-01', '2026-07-01'],
])('at latitude %d, the season of %s began on %s', (latitude, day, start) => {
  expect(seasonStart(plotAt(latitude), day)).toBe(start);
});

test("last season's dates are dropped and this season's kept", () => {
  const plot = plotAt(43, {
    firstCatches: { codlingMoth: '2025-05-01', orientalFruitMoth: '2026-04-01' },
    greenTipOn: '2026-03-10',
    bloomFrom: '2025-04-10',
    bloomTo: '2025-04-30',
  });
  expect(seasonBasis(inThisSeason(plot, '2026-04-05'))).toBe(
    'greenTipOn=2026-03-10 orientalFruitMoth=2026-04-01',
  );
});

test('a bloom that began in December is kept in January', () => {
  const mangoes = plotAt(19, { bloomFrom: '2025-12-20', bloomTo: '2026-02-10' });
  expect(inThisSeason(mangoes, '2026-01-15').bloomFrom).toBe('2025-12-20');
});

test('a cleared date gives the same basis as one that was never set', () => {
  expect(seasonBasis({ firstCatches: { codlingMoth: null }, modelSwitches: null })).toBe('');
});

test.each([
  [{ bloomFrom: '2026-04-10', bloomTo: '2026-04-20' }, '2026-04-09', false],
  [{ bloomFrom: '2026-04-10', bloomTo: '2026-04-20' }, '2026-04-20', true],
  [{ bloomFrom: '2026-04-10', bloomTo: '2026-04-20' }, '2026-04-21', false],
  [{ bloomFrom: '2026-04-10' }, '2026-05-14', true],
  [{ bloomFrom: '2026-04-10' }, '2026-05-15', false],
  [{ growthStage: 'bloom' }, '2026-04-10', true],
])('%j on %s is in bloom: %s', (plot, day, inBloom) => {
  expect(isInBloom(plot, day)).toBe(inBloom);
});
