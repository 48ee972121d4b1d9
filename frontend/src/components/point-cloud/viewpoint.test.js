import * as fc from 'fast-check';
import { boxOnScreen, canopyBox } from './canopyBox';
import { cameraAt, dragged, OPENING_VIEWPOINT, zoomed } from './viewpoint';

const SIZE = { width: 390, height: 340 };
const VINE = { stretchM: 6.5, thicknessM: 0.5, foliageBaseM: 0.8, heightM: 1.1 };
const FACING_THE_ROW = { turn: 0.2, tilt: 0, zoom: 1 };

function seen(scan, viewpoint) {
  const box = canopyBox(scan);
  return boxOnScreen(box, cameraAt(viewpoint, box, SIZE), SIZE);
}
const lengthPx = ([from, to]) => Math.hypot(to.x - from.x, to.y - from.y);
const metres = (min, max) => fc.double({ min, max, noNaN: true });

test('a canopy of any size opens wholly inside the picture', () => {
  const scans = fc.record({
    stretchM: metres(1, 80),
    thicknessM: metres(0.1, 5),
    foliageBaseM: metres(0, 2),
    heightM: metres(0.2, 7),
  });
  const isInside = ({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;
  const opensInside = fc.property(scans, (scan) => {
    const { end, face } = seen(scan, OPENING_VIEWPOINT);
    expect([...end, ...face].every(isInside)).toBe(true);
  });
  fc.assert(opensInside, { seed: 1 });
});

test('seen from its end, the drawn height and thickness are in their measured proportion', () => {
  const { height, thickness } = seen(VINE, { turn: Math.PI / 2, tilt: 0, zoom: 1 });
  expect(lengthPx(height) / lengthPx(thickness)).toBeCloseTo(1.1 / 0.5);
});

test('the near end of the row follows a drag to the right', () => {
  const footOf = (viewpoint) => seen(VINE, viewpoint).height[0];
  expect(footOf(dragged(OPENING_VIEWPOINT, 30, 0)).x).toBeGreaterThan(footOf(OPENING_VIEWPOINT).x);
});

test('no drag takes the view under the ground', () => {
  expect(dragged(OPENING_VIEWPOINT, 0, -5000).tilt).toBe(0);
});

test('spreading the fingers to twice their distance doubles the picture', () => {
  const heightPx = (viewpoint) => lengthPx(seen(VINE, viewpoint).height);
  expect(heightPx(zoomed(FACING_THE_ROW, 2))).toBeCloseTo(2 * heightPx(FACING_THE_ROW));
});
