import {
  fiveScans,
  NOW,
  plotOf,
  prescription,
  scanAt,
  square,
} from '../../tests/support/mappedPlots.mjs';
import { mapBasis, outdatedBy, warningsNow } from './mapBasis.js';

const plot = plotOf();
const scans = fiveScans();
const map = { ...prescription(), basis: mapBasis(plot, scans), warnings: [] };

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
  expect(warningsNow(map, plot, [...scans, scanAt([50, 50], 9000)], NOW)).toEqual(['newScans']);
});

test('a prescription warns once the canopy has had time to outgrow its scans', () => {
  expect(warningsNow(map, plot, scans, '2026-07-01T08:00:00.000Z')).toEqual(['oldScans']);
});
