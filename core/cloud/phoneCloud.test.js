import * as fc from 'fast-check';
import { decodeCloud, encodeCloud } from './phoneCloud.js';

const twoPoints = {
  positions: Float32Array.of(-3, 0.2, 0, 3, -0.4, 2),
  colors: Uint8Array.of(10, 200, 30, 255, 0, 128),
};

describe('the phone cloud', () => {
  test('keeps every point of an 80 m row within a millimetre', () => {
    const metres = fc.float({ min: -40, max: 40, noNaN: true });
    const roundTrip = fc.property(fc.array(fc.tuple(metres, metres, metres)), (points) => {
      const positions = Float32Array.from(points.flat());
      const decoded = decodeCloud(
        encodeCloud({ positions, colors: new Uint8Array(positions.length) }),
      );
      expect(decoded.count).toBe(points.length);
      positions.forEach((value, index) =>
        expect(Math.abs(decoded.positions[index] - value)).toBeLessThan(0.001),
      );
    });
    fc.assert(roundTrip, { seed: 1 });
  });

  test('keeps colours exactly', () => {
    expect(decodeCloud(encodeCloud(twoPoints)).colors).toEqual(twoPoints.colors);
  });

  test('is read from the middle of a larger buffer', () => {
    const padded = Uint8Array.of(7, ...encodeCloud(twoPoints), 7);
    expect(decodeCloud(padded.subarray(1, -1)).count).toBe(2);
  });

  test('is refused when the download was cut short', () => {
    expect(() => decodeCloud(encodeCloud(twoPoints).subarray(0, 40))).toThrow('incomplete');
  });

  test('is refused when the file is something else', () => {
    expect(() => decodeCloud(new Uint8Array(64).fill(60))).toThrow('Not a point cloud');
  });
});
