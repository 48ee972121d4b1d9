import { trvSources } from './trvSources.js';

const vines = { crop: 'vine', rowSpacingM: 2.5, timeZone: 'Europe/Rome' };
const scan = (id, day, heightM = 2) => ({
  id,
  capturedAt: `${day}T08:00:00.000Z`,
  status: 'ready',
  heightM,
  thicknessM: 0.8,
});
const sourcesOf = (scans, options) =>
  trvSources({ scans, plot: vines, now: '2026-06-16T08:00:00.000Z', ...options });

test('a plot with no ready scan has no source', () => {
  expect(sourcesOf([{ ...scan('a', '2026-06-15'), status: 'processing' }])).toBeNull();
});

test('the scan that was asked for wins over a newer one', () => {
  const scans = [scan('new', '2026-06-15'), scan('old', '2026-06-10')];
  expect(sourcesOf(scans, { scanId: 'old' })).toMatchObject({ scan: { id: 'old' }, ageDays: 6 });
});

test("the day's mean leaves out other days", () => {
  const scans = [
    scan('a', '2026-06-15', 2),
    scan('b', '2026-06-15', 1),
    scan('c', '2026-06-14', 9),
  ];
  expect(sourcesOf(scans).dayMean).toEqual({ trvM3Ha: 4800, count: 2 });
});

test.each([
  ['vine', '2026-06-02', false],
  ['vine', '2026-06-01', true],
  ['olive', '2026-04-17', false],
  ['olive', '2026-04-16', true],
])('on 16 June, a %s scan of %s is stale: %s', (crop, day, stale) => {
  expect(sourcesOf([scan('a', day)], { plot: { ...vines, crop } }).stale).toBe(stale);
});
