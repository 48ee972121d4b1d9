import { LAI_MAP, plotOf, scanAt, TRV_MAP } from '../../tests/support/mappedPlots.mjs';
import { mapRefusal, mapSources } from './mapScans.js';

const scansOn = (...days) =>
  days.map((day) => scanAt([0, 0], 6400, { id: day, capturedAt: `2026-${day}T08:00:00.000Z` }));
const chosenIds = (scans) => mapSources(TRV_MAP, plotOf(), scans).used.map((scan) => scan.id);

const FOUR_DAYS = ['06-20', '06-19', '06-18', '06-17'];
const tooFew = expect.objectContaining({
  reason: 'maps.tooFewScans',
  values: { needed: 5, ready: 4 },
});

test('a map uses the scans within 14 days of the newest', () => {
  const recent = [...FOUR_DAYS, '06-10', '06-06'];
  expect(chosenIds(scansOn('06-05', ...recent))).toEqual(recent);
});

test('with too few recent scans, a map uses the newest five', () => {
  expect(chosenIds(scansOn('03-01', '04-01', ...FOUR_DAYS))).toEqual([...FOUR_DAYS, '04-01']);
});

test.each(['uploading', 'processing', 'failed'])('a scan that is %s does not count', (status) => {
  const scans = [...scansOn(...FOUR_DAYS), scanAt([0, 0], 6400, { status })];
  expect(mapRefusal(TRV_MAP, plotOf(), scans)).toEqual(tooFew);
});

test('a scan without a leaf area does not count towards an LAI map', () => {
  const scans = [...scansOn(...FOUR_DAYS), scanAt([0, 0], 6400, { leafAreaM2PerM: null })];
  expect(mapRefusal(LAI_MAP, plotOf(), scans)).toEqual(tooFew);
});

test('a scan taken far away counts towards the five', () => {
  const scans = [...scansOn(...FOUR_DAYS), scanAt([3000, 0], 6400)];
  expect(mapRefusal(TRV_MAP, plotOf(), scans)).toBeNull();
});

test('a later scan taken far away does not make the others too old', () => {
  const days = [...FOUR_DAYS, '06-16', '06-15'];
  const far = scanAt([3000, 0], 6400, { capturedAt: '2026-08-01T08:00:00.000Z' });
  expect(chosenIds([far, ...scansOn(...days)])).toEqual(days);
});
