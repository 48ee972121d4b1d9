import { canopySources } from './canopySources.js';

const vines = { crop: 'vine', form: 'hedge', rowSpacingM: 2.5, timeZone: 'Europe/Rome' };
const taped = { ...vines, tape: { heightM: 1, widthM: 0.5, measuredOn: '2026-06-16' } };
const scan = (id, day, fields) => ({
  id,
  capturedAt: `${day}T08:00:00.000Z`,
  status: 'ready',
  heightM: 2,
  thicknessM: 0.8,
  ...fields,
});
const sourcesOf = (scans, options) => canopySources({ scans, plot: vines, ...options });

test('with no ready scan and no tape, the canopy has to be typed', () => {
  expect(sourcesOf([scan('a', '2026-06-15', { status: 'processing' })]).first).toBe('typed');
});

test('the newest scan is the newest by capture time', () => {
  expect(sourcesOf([scan('old', '2026-06-10'), scan('new', '2026-06-15')]).scan.scanId).toBe('new');
});

test('a newer tape comes before the scan, which is still offered', () => {
  const sources = sourcesOf([scan('a', '2026-06-15')], { plot: taped });
  expect(sources).toMatchObject({ first: 'tape', scan: { trvM3Ha: 6400 } });
});

test('the scan that was asked for comes before anything newer', () => {
  const scans = [scan('new', '2026-06-15'), scan('old', '2026-06-10')];
  const sources = sourcesOf(scans, { plot: taped, scanId: 'old' });
  expect(sources).toMatchObject({ first: 'scan', scan: { scanId: 'old' } });
});

test("the day's mean leaves out other days", () => {
  const sameDay = [scan('a', '2026-06-15'), scan('b', '2026-06-15', { heightM: 1 })];
  const { dayMean } = sourcesOf([...sameDay, scan('c', '2026-06-14', { heightM: 9 })]);
  expect(dayMean).toMatchObject({ trvM3Ha: 4800, lwaM2Ha: 12000, count: 2 });
});

test("a scan thicker than the rows is no part of the day's mean", () => {
  const scans = [scan('a', '2026-06-15'), scan('b', '2026-06-15', { thicknessM: 3 })];
  expect(sourcesOf(scans).dayMean).toBeNull();
});

test("one scan that waits for the plot's form holds up the day's mean", () => {
  const plot = { ...vines, crop: 'olive', form: null, plantSpacingM: 6 };
  const scans = [scan('a', '2026-06-15'), scan('b', '2026-06-15', { gapShare: 0.4 })];
  expect(sourcesOf(scans, { plot }).dayMean.fault).toBe('formNotChosen');
});

test("a sample scan is no part of a real day's mean", () => {
  const sample = scan('b', '2026-06-15', { sample: true, capturedAt: '2026-06-15T07:00:00.000Z' });
  expect(sourcesOf([scan('a', '2026-06-15'), sample]).dayMean).toBeNull();
});

describe('a scan taken 3 km from the plot', () => {
  const ring = [
    [11, 43],
    [11.001, 43],
    [11, 43.001],
    [11, 43],
  ];
  const plot = { ...vines, boundary: { type: 'Polygon', coordinates: [ring] } };
  const location = { type: 'Point', coordinates: [11, 43.03] };
  const far = scan('far', '2026-06-15', { heightM: 4, locationSource: 'gps', location });

  test('is flagged', () => {
    expect(sourcesOf([far], { plot }).isElsewhere).toBe(true);
  });

  test("is no part of the day's mean", () => {
    const scans = [scan('a', '2026-06-15'), scan('b', '2026-06-15'), far];
    expect(sourcesOf(scans, { plot }).dayMean.trvM3Ha).toBe(6400);
  });
});
