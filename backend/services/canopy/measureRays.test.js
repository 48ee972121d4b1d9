import { shareOff } from '../../../tests/support/engine/sampleWalk.mjs';
import { BROWN, fansThrough, foliage, ROW } from '../../../tests/support/engine/syntheticRays.mjs';
import { UNCALIBRATED } from './calibration.js';
import { measureRays } from './measureRays.js';

const measure = (fans, { plantSpacingM, ...row } = {}) =>
  measureRays({ ...ROW, ...row }, fans, { plantSpacingM, calibration: UNCALIBRATED });
const hedgeFans = fansThrough([foliage()]);
const hedge = measure(hedgeFans);
const heightChangeWith = (boxes, walk) =>
  shareOff(measure(fansThrough(boxes, walk)).heightM, hedge.heightM);
const post = (x) =>
  foliage({ x: [x, x + 0.1], y: [2.25, 2.35], z: [0, 2.6], contactsPerM: 999, color: BROWN });

describe('a hedge 1.2 m tall and 0.6 m thick', () => {
  test('measures its height', () => {
    expect(shareOff(hedge.heightM, 1.2)).toBeLessThan(0.03);
  });

  test('measures its whole thickness from one side', () => {
    expect(shareOff(hedge.byForm.hedge.thicknessM, 0.6)).toBeLessThan(0.15);
  });

  test('has the same leaf area when every photo is taken twice', () => {
    const { byForm } = measure([...hedgeFans, ...hedgeFans]);
    expect(shareOff(byForm.hedge.leafAreaM2PerM, hedge.byForm.hedge.leafAreaM2PerM)).toBeLessThan(
      0.02,
    );
  });

  test('measures the same with red leaves', () => {
    expect(measure(fansThrough([foliage({ color: [150, 50, 40] })])).byForm).toEqual(hedge.byForm);
  });

  test('is not made taller by a taller row behind it', () => {
    expect(heightChangeWith([foliage(), foliage({ y: [3.8, 4.4], z: [0.8, 3] })])).toBeLessThan(
      0.01,
    );
  });

  test('is not made taller by weeds under it', () => {
    expect(heightChangeWith([foliage(), foliage({ z: [0, 0.65] })])).toBeLessThan(0.01);
  });

  test('is not made taller by a bank of earth under half of it', () => {
    const bank = foliage({ x: [2, 9], y: [1.5, 4], z: [0, 0.3], contactsPerM: 999, color: BROWN });
    expect(heightChangeWith([foliage(), bank])).toBeLessThan(0.01);
  });

  test('is not made taller by posts', () => {
    expect(heightChangeWith([foliage(), ...[0.5, 1.5, 2.5, 3.5].map(post)])).toBeLessThan(0.01);
  });

  test('is not made taller by a drip hose', () => {
    const hose = foliage({ y: [2.25, 2.35], z: [0.38, 0.48], contactsPerM: 10 });
    expect(heightChangeWith([foliage(), hose])).toBeLessThan(0.01);
  });

  test('keeps its height when a gap divides it into two tiers', () => {
    const tiers = [foliage({ z: [0.8, 1.2], contactsPerM: 4 }), foliage({ z: [1.5, 2] })];
    expect(heightChangeWith(tiers)).toBeLessThan(0.03);
  });

  test('shows no gaps to a phone turned 30 degrees along it', () => {
    expect(measure(fansThrough([foliage()], { turn: 0.6 })).gapShare).toBe(0);
  });

  test('reports a missing metre of four as about a quarter of gaps', () => {
    const { gapShare } = measure(fansThrough([foliage({ x: [-9, 2] }), foliage({ x: [3, 9] })]));
    expect(Math.abs(gapShare - 0.25)).toBeLessThan(0.06);
  });
});

test('height is the mean of the plants, each to the tip of its leader', () => {
  const tree = (x, topZ) => [
    foliage({ x: [x - 0.7, x + 0.7], z: [0.8, 1.4] }),
    foliage({ x: [x - 0.2, x + 0.2], z: [1.4, topZ] }),
  ];
  const { heightM } = measure(fansThrough([...tree(1, 2), ...tree(3, 2.4)]), { plantSpacingM: 2 });
  expect(shareOff(heightM, 1.4)).toBeLessThan(0.04);
});

test('posts over young vines are left out even if the leaves have their colour', () => {
  const vines = foliage({ z: [0.8, 1.1], y: [2.15, 2.45], contactsPerM: 15, color: BROWN });
  const fans = fansThrough([vines, ...[0.5, 1.5, 2.5, 3.5].map(post)]);
  expect(measure(fans).heightM).toBeCloseTo(0.3, 1);
});

test('tall weeds under a high canopy are not taken for its lowest tier', () => {
  const fans = fansThrough([foliage({ z: [1.2, 2] }), foliage({ z: [0, 0.9], contactsPerM: 2 })]);
  expect(measure(fans).foliageBaseM).toBeCloseTo(1.2, 1);
});

describe('a stretch that was passed without photos', () => {
  const fans = fansThrough([foliage()], { walkedM: 9, fanCount: 28 }).toSpliced(10, 8);
  const { gapShare, stretchM } = measure(fans, { walkedM: 9 });

  test('is no gap in the row', () => {
    expect(gapShare).toBe(0);
  });

  test('is left out of the length measured', () => {
    expect(stretchM).toBeLessThan(8);
  });
});

describe('separate trees with crowns 1.5 m long', () => {
  const crown = (x) => foliage({ x: [x - 0.75, x + 0.75], y: [2, 3.2], contactsPerM: 3 });
  const filledShareOf = ({ byForm }) => byForm.trees.thicknessM / byForm.hedge.thicknessM;
  const lone = measure(fansThrough([crown(2)]), { plantSpacingM: 10 });

  test('are averaged over whole spacings, wherever the walk ends', () => {
    const fans = fansThrough([crown(0.8), crown(4.8)], { walkedM: 5.6, fanCount: 18 });
    expect(filledShareOf(measure(fans, { walkedM: 5.6 }))).toBeCloseTo(1.6 / 4, 1);
  });

  test('are spread over the plant spacing if only one was passed', () => {
    expect(filledShareOf(lone)).toBeCloseTo(1.6 / 10, 1);
  });

  test('say when they rest on the spacing given', () => {
    expect(lone.assumedPlantSpacingM).toBe(10);
  });

  test('have the width of their crowns measured', () => {
    expect(shareOff(lone.crownWidthM, 1.2)).toBeLessThan(0.12);
  });
});

describe('a row is refused if', () => {
  test('its top is out of frame', () => {
    expect(() => measure(fansThrough([foliage()], { maxRise: 0.15 }))).toThrow(
      'walk.topOutOfFrame',
    );
  });

  test('only posts stand over its weeds', () => {
    const fans = fansThrough([foliage({ z: [0, 0.5] }), ...[0.5, 1.5, 2.5, 3.5].map(post)]);
    expect(() => measure(fans)).toThrow('walk.noFoliage');
  });

  test('it is a haze of bare canes', () => {
    const canes = foliage({ color: BROWN, contactsPerM: 0.6 });
    expect(() => measure(fansThrough([canes, ...[1, 3].map(post)]))).toThrow('walk.noFoliage');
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
    const fans = fansThrough([foliage({ y: [3.8, 4.4] })]);
    expect(() => measure(fans, { markerCentre: [2, 1.9, 1.2] })).toThrow('walk.markerFarFromRow');
  });

  test('it has two curtains', () => {
    const fans = fansThrough([foliage({ y: [2, 2.3] }), foliage({ y: [2.8, 3.1] })]);
    expect(() => measure(fans)).toThrow('walk.twoCurtains');
  });

  test('its photos are too far apart to confirm each other', () => {
    expect(() => measure(fansThrough([foliage()], { fanCount: 3 }))).toThrow('walk.stepsTooLong');
  });
});
