import { BYTES_PER_POINT, encodeCloud, HEADER_BYTES } from '@leafwall/core/cloud/phoneCloud.js';

const MAX_PHONE_BYTES = 2_000_000;
const MAX_PHONE_POINTS = Math.floor((MAX_PHONE_BYTES - HEADER_BYTES) / BYTES_PER_POINT);
const PLY_COLOR_OFFSET = 12;
const PLY_POINT_BYTES = 15;

/** The cloud for the phone, thinned evenly to at most 2 MB. */
export function toPhoneCloud(cloud) {
  const total = cloud.positions.length / 3;
  const kept = Math.min(total, MAX_PHONE_POINTS);
  const positions = new Float32Array(3 * kept);
  const colors = new Uint8Array(3 * kept);
  for (let point = 0; point < kept; point++) {
    const source = Math.floor((point * total) / kept);
    for (let axis = 0; axis < 3; axis++) {
      positions[3 * point + axis] = cloud.positions[3 * source + axis];
      colors[3 * point + axis] = cloud.colors[3 * source + axis];
    }
  }
  return encodeCloud({ positions, colors });
}

/** The whole cloud as a binary PLY file. */
export function toPly({ positions, colors }) {
  const count = positions.length / 3;
  const header = [
    'ply',
    'format binary_little_endian 1.0',
    'comment Metres: x along the row, y across it from its centre plane, z up from the ground',
    `element vertex ${count}`,
    ...['x', 'y', 'z'].map((axis) => `property float ${axis}`),
    ...['red', 'green', 'blue'].map((channel) => `property uchar ${channel}`),
    'end_header\n',
  ];
  const body = Buffer.alloc(count * PLY_POINT_BYTES);
  for (let point = 0; point < count; point++) {
    for (let axis = 0; axis < 3; axis++) {
      body.writeFloatLE(positions[3 * point + axis], point * PLY_POINT_BYTES + 4 * axis);
      body[point * PLY_POINT_BYTES + PLY_COLOR_OFFSET + axis] = colors[3 * point + axis];
    }
  }
  return Buffer.concat([Buffer.from(header.join('\n')), body]);
}
