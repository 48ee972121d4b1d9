import { MARKER_ROWS } from '@leafwall/core/cloud/marker.js';
import sharp from 'sharp';
import { syntheticWalk } from '../../../../tests/support/engine/syntheticWalk.mjs';
import { project } from '../cameras/lens.js';
import { distance } from '../maths/vectors.js';
import { toGrey } from '../photos/greyImage.js';
import { findMarker } from './findMarker.js';
import { refineCorners } from './refineCorners.js';
import { scaleToMarker } from './scaleToMarker.js';

/** A sheet on a green ground. Its black square is 90 pixels wide, around the picture's middle. */
async function drawSheet(rows, degrees) {
  const cells = rows.flatMap((row, y) =>
    [...row].map((cell, x) => (cell === '#' ? `M${x} ${y}h1v1h-1z` : '')),
  );
  const drawing = `<svg width="240" height="240"><rect width="240" height="240" fill="#251"/>
    <g transform="translate(120 120) rotate(${degrees}) scale(15) translate(-3 -3)">
    <rect x="-0.5" y="-2" width="7" height="10" fill="#eee"/><path d="${cells.join('')}" fill="#222"/></g></svg>`;
  const rgb = await sharp(Buffer.from(drawing)).removeAlpha().raw().toBuffer();
  return toGrey({ width: 240, height: 240, rgb });
}

describe('finding the marker', () => {
  test.each([0, 12, 45, 100, 190, 283])(
    'turned by %i degrees, its own top left corner is found',
    async (degrees) => {
      const image = await drawSheet(MARKER_ROWS, degrees);
      const [{ x, y }] = refineCorners(image, findMarker(image));
      const angle = ((degrees - 135) * Math.PI) / 180;
      const reachPx = 45 * Math.SQRT2;
      expect(
        Math.hypot(x - 119.5 - reachPx * Math.cos(angle), y - 119.5 - reachPx * Math.sin(angle)),
      ).toBeLessThan(0.5);
    },
  );

  test('a pattern that differs in one cell is not the marker', async () => {
    expect(findMarker(await drawSheet(MARKER_ROWS.with(1, '###..#'), 5))).toBeNull();
  });
});

describe('scaling by the marker', () => {
  const walk = syntheticWalk();

  /** The walk with a marker 0.2 wide in the given photos. */
  function withMarker(seenIn, { tall = 0.2, risePerPhoto = 0 } = {}) {
    const corners = [
      [1.4, tall],
      [1.6, tall],
      [1.6, 0],
      [1.4, 0],
    ];
    const cornersIn = (photo) =>
      corners.map(([x, z]) =>
        project(walk.lens, walk.cameras[photo], [x, 1.9, 1 + z + photo * risePerPhoto]),
      );
    return {
      ...walk,
      photos: walk.photos.map((_, photo) => ({
        markerCorners: seenIn.includes(photo) ? cornersIn(photo) : null,
      })),
    };
  }

  test('the side as measured sets the size of the scene', () => {
    const { cameras } = scaleToMarker(withMarker([6, 7, 8]), 170).scene;
    expect(distance(cameras[0].centre, cameras[10].centre)).toBeCloseTo(1.7, 4);
  });

  test.each([
    ['never seen', withMarker([]), 'walk.noMarker'],
    ['seen once', withMarker([7]), 'walk.markerSeenBriefly'],
    [
      'moved during the walk',
      withMarker([6, 7, 8, 9], { risePerPhoto: 0.03 }),
      'walk.markerUnsteady',
    ],
    ['printed out of square', withMarker([6, 7, 8], { tall: 0.17 }), 'walk.markerUnsteady'],
  ])('a marker that was %s is refused', (_, scene, reason) => {
    expect(() => scaleToMarker(scene, 180)).toThrow(reason);
  });
});
