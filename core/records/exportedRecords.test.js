import { exportedRecords } from './exportedRecords.js';

const plots = [{ id: 'plot', timeZone: 'Europe/Rome' }];
const JUNE = { from: '2026-06-01', to: '2026-06-30' };

function idsOf(content, records, range) {
  const inPlot = records.map((record) => ({ plotId: 'plot', ...record }));
  const chosen = exportedRecords(content, { plots, scans: inPlot, operations: inPlot }, range);
  return chosen.map(({ record }) => record.id);
}

const scans = [
  { id: 'end of May', capturedAt: '2026-05-31T21:59:59.999Z' },
  { id: 'start of June', capturedAt: '2026-05-31T22:00:00.000Z' },
  { id: 'end of June', capturedAt: '2026-06-30T21:59:59.999Z' },
  { id: 'start of July', capturedAt: '2026-06-30T22:00:00.000Z' },
];

test("a range includes both of its days on the plot's clock", () => {
  expect(idsOf('scans', scans, JUNE)).toEqual(['start of June', 'end of June']);
});

test('a range may be open at one end', () => {
  expect(idsOf('scans', scans, { from: '2026-07-01', to: null })).toEqual(['start of July']);
});

test("another plot's records are left out", () => {
  expect(idsOf('scans', [{ ...scans[1], plotId: 'other' }], JUNE)).toEqual([]);
});

test('an operation counts on the day it was done, not the day it was planned for', () => {
  const operations = [
    { id: 'done in June', plannedFor: '2026-05-30', doneOn: '2026-06-01' },
    { id: 'done in July', plannedFor: '2026-06-30', doneOn: '2026-07-01' },
  ];
  expect(idsOf('operations', operations, JUNE)).toEqual(['done in June']);
});

test('the spray register holds only sprays that were done', () => {
  const operations = [
    { id: 'done spray', type: 'spray', status: 'done', doneOn: '2026-06-02' },
    { id: 'planned spray', type: 'spray', status: 'planned', plannedFor: '2026-06-02' },
    { id: 'harvest', type: 'harvest', status: 'done', doneOn: '2026-06-02' },
  ];
  expect(idsOf('sprays', operations, JUNE)).toEqual(['done spray']);
});
