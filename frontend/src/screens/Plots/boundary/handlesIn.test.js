import { boundsOf } from '@leafwall/core/geo/bounds.js';
import { metres, placed, square } from '../../../../../tests/support/fieldShapes.mjs';
import { handlesIn } from './handlesIn';

const corners = placed(metres('5,5 9,5 95,5 95,95'));
const handledIn = (sideM) =>
  handlesIn(boundsOf(placed(square(sideM))), corners).handles.map(({ index }) => index);

test('a corner that lies under the handle of another gets none', () => {
  expect(handledIn(100)).toEqual([0, 2, 3]);
});

test('zooming in gives it one', () => {
  expect(handledIn(20)).toEqual([0, 1]);
});
