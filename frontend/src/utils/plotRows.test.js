import { riskBasis } from '@leafwall/core/advice/risk.js';
import { sampleFields } from '../../../tests/support/sampleRecords.mjs';
import { plotRows } from './plotRows';

const NOW = '2026-06-01T08:00:00.000Z';

const plot = (name, fields) => sampleFields('plots', { id: name, name, ...fields });
const atRisk = (name, index) => ({
  plotId: name,
  risk: {
    basis: riskBasis(plot(name)),
    seasonBasis: '',
    fetchedAt: NOW,
    days: [{ endsAt: '2026-06-01T22:00:00.000Z' }],
    models: [{ id: 'downyMildew', indexes: [index] }],
  },
});
const orderOf = (names, summaries) =>
  plotRows(
    names.map((name) => plot(name)),
    summaries,
    NOW,
  ).map((row) => row.plot.name);

test('the highest risk comes first and an unknown risk last', () => {
  expect(orderOf(['A', 'B', 'C'], [atRisk('B', 0), atRisk('C', 80)])).toEqual(['C', 'B', 'A']);
});

test('at equal risk, names are in the order that people count and spell', () => {
  expect(orderOf(['Block 10', 'block 2', 'Álamo'], [])).toEqual(['Álamo', 'block 2', 'Block 10']);
});

test('the LAI follows the present row spacing', () => {
  const summary = { plotId: 'A', latestScan: { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 5 } };
  expect(plotRows([plot('A', { rowSpacingM: 4 })], [summary], NOW)[0].lai).toBe(1.25);
});

test('a plot with no scan has no LAI', () => {
  expect(plotRows([plot('A')], [], NOW)[0].lai).toBeNull();
});

test('a running entry ban is on the row', () => {
  const done = { status: 'done', doneOn: '2026-06-01', doneAt: NOW };
  const spray = sampleFields('operations', {
    plotId: 'A',
    ...done,
    products: [{ reentryHours: 24 }],
  });
  expect(plotRows([plot('A')], [], NOW, [spray])[0].noEntryUntil).toBe('2026-06-02T08:00:00.000Z');
});
