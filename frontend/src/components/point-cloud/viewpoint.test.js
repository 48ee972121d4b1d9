import * as fc from 'fast-check';
import { boxOnScreen, canopyBox } from './canopyBox';
import { cameraAt, OPENING_VIEWPOINT, slid, turned, zoomed } from './viewpoint';

const SIZE = { width: 390, height: 340 };
const VINE = { stretchM: 6.5, thicknessM: 0.5, foliageBaseM: 0.8, heightM: 1.1 };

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
    const { section, face } = seen(scan, OPENING_VIEWPOINT);
    expect([...section, ...face].every(isInside)).toBe(true);
  });
  fc.assert(opensInside, { seed: 1 });
});

test('seen from its end, the drawn height and thickness are in their measured proportion', () => {
  const { height, thickness } = seen(VINE, { ...OPENING_VIEWPOINT, turn: Math.PI / 2, tilt: 0 });
  expect(lengthPx(height) / lengthPx(thickness)).toBeCloseTo(1.1 / 0.5);
});

test('the near end of the row follows a drag to the right', () => {
  const footOf = (viewpoint) => seen(VINE, viewpoint).face[0];
  expect(footOf(turned(OPENING_VIEWPOINT, 30, 0)).x).toBeGreaterThan(footOf(OPENING_VIEWPOINT).x);
});

test('no drag takes the view under the ground', () => {
  expect(turned(OPENING_VIEWPOINT, 0, -5000).tilt).toBe(0);
});

test('spreading the fingers to twice their distance doubles the picture', () => {
  const heightPx = (viewpoint) => lengthPx(seen(VINE, viewpoint).face);
  expect(heightPx(zoomed(OPENING_VIEWPOINT, 2))).toBeCloseTo(2 * heightPx(OPENING_VIEWPOINT));
});

test('the picture stays under two sliding fingers at any zoom', () => {
  const closeUp = zoomed(OPENING_VIEWPOINT, 3);
  const [before] = seen(VINE, closeUp).face;
  const [after] = seen(VINE, slid(closeUp, -40, 25)).face;
  expect(after).toEqual({ x: expect.closeTo(before.x - 40), y: expect.closeTo(before.y + 25) });
});

test('the measures stay in the picture when the end of the row is zoomed out of it', () => {
  const { section } = seen(VINE, zoomed(OPENING_VIEWPOINT, 2));
  expect(Math.max(...section.map(({ x }) => x))).toBeLessThan(SIZE.width);
});
