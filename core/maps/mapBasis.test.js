import {
  fiveScans,
  NOW,
  plotOf,
  prescription,
  scanAt,
  square,
} from '../../tests/support/mappedPlots.mjs';
import { mapBasis, outdatedBy, warningsNow } from './mapBasis.js';
import { mapSources } from './mapScans.js';

const plot = plotOf();
const scans = fiveScans({ gapShare: 0.2 });

function mapOf(itsPlot, itsScans) {
  const basis = mapBasis(itsPlot, mapSources(prescription(), itsPlot, itsScans));
  return { ...prescription(), basis, lastDay: '2026-06-01', warnings: [] };
}
const map = mapOf(plot, scans);
const codesNow = (...facts) => warningsNow(...facts).map(({ code }) => code);
const withFirst = (changes) => [{ ...scans[0], ...changes }, ...scans.slice(1)];

test('renaming a plot leaves its map current', () => {
  expect(outdatedBy(map, { ...plot, name: 'Renamed' }, scans)).toBeNull();
});

test('a new row spacing outdates a map', () => {
  expect(outdatedBy(map, { ...plot, rowSpacingM: 3 }, scans)).toBe('spacing');
});

test('moving the boundary outdates a map, though the area is the same', () => {
  expect(outdatedBy(map, plotOf([square(100, [1, 0])]), scans)).toBe('boundary');
});

test('deleting one of its scans outdates a map', () => {
  expect(outdatedBy(map, plot, scans.slice(1))).toBe('scans');
});

test('a map warns of a scan that came after it', () => {
  expect(codesNow(map, plot, [...scans, scanAt([50, 50], 9000)], NOW)).toEqual(['newScans']);
});

test('a prescription warns once the canopy has had time to outgrow its scans', () => {
  expect(codesNow(map, plot, scans, '2026-07-01T08:00:00.000Z')).toEqual(['oldScans']);
});

test.each([
  ['is being measured again', { status: 'processing' }],
  ['has a new height', { heightM: 2.1 }],
  ['has a new leaf area', { leafAreaM2PerM: 9 }],
])('a scan that %s outdates a map', (_, changes) => {
  expect(outdatedBy(map, plot, withFirst(changes))).toBe('measures');
});

test("a form that changes the scans' measures outdates a map", () => {
  expect(outdatedBy(map, { ...plot, form: 'trees' }, scans)).toBe('measures');
});

test("a hedge's plant spacing leaves its map current", () => {
  expect(outdatedBy(map, { ...plot, plantSpacingM: 1.2 }, scans)).toBeNull();
});

test('the plant spacing of trees that were scanned singly outdates a map', () => {
  const grove = { ...plot, form: 'trees', plantSpacingM: 6 };
  const byForm = { trees: { thicknessM: 1, leafAreaM2PerM: 4 } };
  const singles = fiveScans({ byForm, assumedPlantSpacingM: 6 });
  expect(outdatedBy(mapOf(grove, singles), { ...grove, plantSpacingM: 7 }, singles)).toBe(
    'measures',
  );
});

describe('a scan that was left out', () => {
  const far = scanAt([3000, 0], 9000);
  const withFar = mapOf(plot, [...scans.slice(1), far]);

  test('is named', () => {
    expect(warningsNow(withFar, plot, [...scans.slice(1), far], NOW)).toEqual([
      { code: 'elsewhere', scans: [far] },
    ]);
  });

  test('takes its warning with it when it is deleted', () => {
    expect(codesNow(withFar, plot, scans.slice(1), NOW)).toEqual([]);
  });
});

describe('a map of format 1', () => {
  const { setAside, measuresChecksum, ...basis } = map.basis;
  const zones = [630, 900, 1000].map((waterLHa) => ({ waterLHa }));
  const old = { ...map, basis, zones, meanTrvM3Ha: 9000 };

  test('is current', () => {
    expect(outdatedBy(old, plot, scans)).toBeNull();
  });

  test('is outdated by new measures', () => {
    expect(outdatedBy(old, plot, withFirst({ heightM: 2.1 }))).toBe('measures');
  });

  test('needs no warning if it would be built the same today', () => {
    expect(codesNow(old, plot, scans, NOW)).toEqual([]);
  });

  test('warns if it counted the gaps between what are probably separate trees', () => {
    const olives = { ...plot, crop: 'olive', plantSpacingM: 6 };
    expect(codesNow(old, olives, scans, NOW)).toEqual(['earlierRules']);
  });

  test('warns if a scan that is now set aside went into it', () => {
    const withoutGps = withFirst({ locationSource: 'centroid' });
    expect(codesNow(old, plot, withoutGps, NOW)).toEqual(['earlierRules']);
  });
});
