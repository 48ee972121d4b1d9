import { sum } from 'd3-array';
import * as fc from 'fast-check';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { plotOf, square } from '../../../tests/support/mappedPlots.mjs';
import { plotGrid } from './plotGrid.js';
import { zoneShapes } from './zoneShapes.js';

const L_SHAPE = [
  [0, 0],
  [60, 0],
  [60, 30],
  [30, 30],
  [30, 60],
  [0, 60],
];
const plot = plotOf([L_SHAPE, square(8, [11, 11])]);
const grid = plotGrid(plot.boundary);

const shapesOf = (zoneOfCell) => zoneShapes(zoneOfCell, 3, grid, plot.boundary);
const isValid = ({ geometry }) => IsValidOp.isValid(new GeoJSONReader().read(geometry));

const cells = grid.inside.length;
const anyZoning = fc.uint8Array({ max: 2, minLength: cells, maxLength: cells });
const forAnyZoning = (check) =>
  fc.assert(fc.property(anyZoning.map(shapesOf), check), { seed: 1, numRuns: 15 });

test('zones that touch at a corner in an L-shaped plot are valid polygons', () => {
  const chessboard = grid.inside.map(
    (_, cell) => ((cell % grid.columns) + Math.floor(cell / grid.columns)) % 2,
  );
  expect(shapesOf(chessboard).map(isValid)).toEqual([true, true, true]);
});

test('any zoning gives valid polygons', () => {
  forAnyZoning((shapes) => shapes.every(isValid));
});

test("the zones of any zoning add up to the plot's area", () => {
  forAnyZoning((shapes) => {
    expect(sum(shapes, (shape) => shape.areaHa)).toBeCloseTo(plot.areaHa, 4);
  });
});
