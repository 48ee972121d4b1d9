import { shareOff } from '../../../tests/support/engine/sampleWalk.mjs';
import { BROWN, fansThrough, foliage, ROW } from '../../../tests/support/engine/syntheticRays.mjs';
import { measureRays } from './measureRays.js';
import { checkSameRow } from './rowChecks.js';

const measure = (fans) => measureRays(ROW, fans, 1_000_000);
const hedgeFans = fansThrough([foliage()]);
const hedge = measure(hedgeFans);

describe('a hedge 1.2 m tall and 0.6 m thick', () => {
  test('measures its height between the 2nd and 98th percentile', () => {
    expect(shareOff(hedge.heightM, 0.96 * 1.2)).toBeLessThan(0.03);
  });

  test('measures its whole thickness from one side', () => {
    expect(shareOff(hedge.thicknessM, 0.96 * 0.6)).toBeLessThan(0.12);
  });

  test('has the same leaf area with twice the photos', () => {
    const { leafAreaM2PerM } = measure(fansThrough([foliage()], { fanCount: 24 }));
    expect(shareOff(leafAreaM2PerM, hedge.leafAreaM2PerM)).toBeLessThan(0.05);
  });

  test('is not made taller by a taller row behind it', () => {
    const { heightM } = measure(fansThrough([foliage(), foliage({ y: [3.8, 4.4], z: [0.8, 3] })]));
    expect(shareOff(heightM, hedge.heightM)).toBeLessThan(0.01);
  });

  test('is not made taller by weeds under it', () => {
    const { heightM } = measure(fansThrough([foliage(), foliage({ z: [0, 0.45] })]));
    expect(shareOff(heightM, hedge.heightM)).toBeLessThan(0.01);
  });

  test('keeps its height when a gap divides it into two tiers', () => {
    const tiers = [foliage({ z: [0.8, 1.2], contactsPerM: 2 }), foliage({ z: [1.5, 2] })];
    expect(shareOff(measure(fansThrough(tiers)).heightM, hedge.heightM)).toBeLessThan(0.03);
  });

  test('is not made taller by posts', () => {
    const post = (x) =>
      foliage({ x: [x, x + 0.1], y: [2.25, 2.35], z: [0, 2.6], contactsPerM: 999, color: BROWN });
    const { heightM } = measure(fansThrough([foliage(), ...[-1.5, -0.5, 0.5, 1.5].map(post)]));
    expect(shareOff(heightM, hedge.heightM)).toBeLessThan(0.01);
  });

  test('reports a missing metre of four as a quarter of gaps', () => {
    expect(measure(fansThrough([foliage({ x: [-9, 0] }), foliage({ x: [1, 9] })])).gapShare).toBe(
      0.25,
    );
  });
});

test('tall weeds under a high canopy are not taken for its lowest tier', () => {
  const fans = fansThrough([foliage({ z: [1.2, 2] }), foliage({ z: [0, 0.9], contactsPerM: 2 })]);
  expect(measure(fans).foliageBaseM).toBeCloseTo(1.2, 1);
});

describe('a row is refused if', () => {
  test('its top is out of frame', () => {
    expect(() => measure(fansThrough([foliage()], { maxRise: 0.15 }))).toThrow(
      'walk.topOutOfFrame',
    );
  });

  test('it has no leaves', () => {
    expect(() => measure(fansThrough([foliage({ color: BROWN, contactsPerM: 0.4 })]))).toThrow(
      'walk.noFoliage',
    );
  });

  test('only the weeds under it are green', () => {
    const canes = foliage({ color: BROWN, contactsPerM: 0.2 });
    expect(() => measure(fansThrough([canes, foliage({ z: [0, 0.5] })]))).toThrow('walk.noFoliage');
  });

  test('it is a green wall', () => {
    expect(() => measure(fansThrough([foliage({ contactsPerM: 999 })]))).toThrow(
      'walk.flatSurface',
    );
  });

  test('few of its leaves were confirmed', () => {
    const shaken = hedgeFans.map((fan) => ({
      ...fan,
      confirmed: fan.confirmed.map((_, ray) => ray % 3 === 0),
    }));
    expect(() => measure(shaken)).toThrow('walk.unclearLeaves');
  });

  test('the marker stands by a nearer row that is bare', () => {
    const row = { ...ROW, markerCentre: [0, 1.9, 1.2] };
    expect(() => measureRays(row, fansThrough([foliage({ y: [3.8, 4.4] })]), 1000)).toThrow(
      'walk.markerFarFromRow',
    );
  });

  test('the marker stands by a nearer row, just past the end of the walk', () => {
    const row = { ...ROW, markerCentre: [ROW.toX + 0.2, 1.9, 1.2] };
    expect(() => measureRays(row, fansThrough([foliage({ y: [3.8, 4.4] })]), 1000)).toThrow(
      'walk.markerFarFromRow',
    );
  });

  test('a tall cover crop grows in front of the marker', () => {
    const row = { ...ROW, markerCentre: [0, 2.9, 1.2] };
    const fans = fansThrough([foliage({ y: [3, 3.6] }), foliage({ y: [2, 2.4], z: [0, 1] })]);
    expect(() => measureRays(row, fans, 1000)).toThrow('walk.markerFarFromRow');
  });

  test('it has two curtains', () => {
    const fans = fansThrough([foliage({ y: [2, 2.3] }), foliage({ y: [2.8, 3.1] })]);
    expect(() => measure(fans)).toThrow('walk.twoCurtains');
  });

  test('it is too dense to see into and shows no trunk', () => {
    const fans = fansThrough([foliage({ y: [2, 3.2], contactsPerM: 8 })]);
    expect(() => measure(fans)).toThrow('walk.tooDense');
  });

  test('something much nearer than it puts its far side out of reach', () => {
    const fans = fansThrough([foliage()], { fanCount: 24 });
    expect(() => measureRays({ ...ROW, faceY: 1 }, fans, 1000)).toThrow('walk.tooClose');
  });

  test('one of its sections looks through a long gap at the next row', () => {
    expect(() => checkSameRow([ROW, { ...ROW, faceY: 4.4 }])).toThrow('walk.notFacingRow');
  });

  test('a stretch of it was passed without photos', () => {
    expect(() => measure(hedgeFans.toSpliced(4, 3))).toThrow('walk.stepsTooLong');
  });
});
