import { decodeCloud } from '@leafwall/core/cloud/phoneCloud.js';
import { toPhoneCloud, toPly } from './cloudFiles.js';

const onePoint = { positions: Float32Array.of(1, -0.5, 2), colors: Uint8Array.of(10, 20, 30) };

describe('a million points along 10 m, for the phone', () => {
  const positions = new Float32Array(3_000_000).map((_, at) => (at % 3 === 0 ? at / 300_000 : 0));
  const bytes = toPhoneCloud({ positions, colors: new Uint8Array(positions.length) });

  test('take at most 2 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(2_000_000);
  });

  test('still reach the end of the row', () => {
    expect(decodeCloud(bytes).positions.at(-3)).toBeCloseTo(10, 2);
  });
});

test('a PLY point is three little-endian floats and three bytes, straight after the header', () => {
  const [header, body] = toPly(onePoint).toString('latin1').split('end_header\n');
  expect(header).toContain('element vertex 1\n');
  expect(Buffer.from(body, 'latin1').toString('hex')).toBe('0000803f000000bf000000400a141e');
});
