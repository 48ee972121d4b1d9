import { deriveCanopy, measuredScans, readyScans } from './canopy.js';

const wall = { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 5 };
const plot = { rowSpacingM: 2.5 };
const scan = (id, day, fields) => ({
  id,
  capturedAt: `${day}T08:00:00.000Z`,
  status: 'ready',
  ...wall,
  ...fields,
});

test('a 2 m by 0.8 m wall on 2.5 m rows has LWA 16,000 and TRV 6,400', () => {
  expect(deriveCanopy(wall, 2.5)).toMatchObject({ lwaM2Ha: 16000, trvM3Ha: 6400 });
});

test('LAI is the leaf area of a metre of row over the ground that it stands on', () => {
  expect(deriveCanopy(wall, 2.5).lai).toBe(2);
});

test('unknown leaf area gives no LAI rather than 0', () => {
  expect(deriveCanopy({ ...wall, leafAreaM2PerM: null }, 2.5).lai).toBeNull();
});

test("the plot's present spacing wins over what was stored with the scan", () => {
  const [measured] = measuredScans([scan('a', '2026-06-01', { trvM3Ha: 3200 })], plot);
  expect(measured.trvM3Ha).toBe(6400);
});

test('a failed scan has no measures', () => {
  const [measured] = measuredScans([scan('a', '2026-06-01', { status: 'failed' })], plot);
  expect(measured).toMatchObject({ heightM: null, trvM3Ha: null });
});

test('ready scans come newest capture first', () => {
  const scans = [
    scan('may', '2026-05-01'),
    scan('july', '2026-07-01', { status: 'processing' }),
    scan('june', '2026-06-01'),
  ];
  expect(readyScans(scans, plot).map(({ id }) => id)).toEqual(['june', 'may']);
});
