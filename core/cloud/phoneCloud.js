/**
 * The point cloud file that the phone downloads. Positions are metres in the row's frame: x along the row
 * with 0 at mid-walk, y across it with 0 on its centre plane and the walker at negative y, z up from the ground.
 *
 * Little-endian: uint32 version, uint32 point count, 3 float32 for the lowest corner, 3 float32 for the size
 * of one step on each axis; then 3 uint16 steps for each point; then 3 bytes of RGB for each point.
 */
const VERSION = 1;
const CORNER_OFFSET = 8;
const STEP_OFFSET = 20;
const MAX_STEPS = 65535;

export const HEADER_BYTES = 32;
export const BYTES_PER_POINT = 9;

function axisRange(positions, axis) {
  let lowest = positions[axis] ?? 0;
  let highest = lowest;
  for (let index = axis; index < positions.length; index += 3) {
    lowest = Math.min(lowest, positions[index]);
    highest = Math.max(highest, positions[index]);
  }
  return { lowest, step: (highest - lowest) / MAX_STEPS };
}

/** `positions` holds x, y, z and `colors` holds red, green, blue (0 to 255), point after point. */
export function encodeCloud({ positions, colors }) {
  const count = positions.length / 3;
  const bytes = new Uint8Array(HEADER_BYTES + count * BYTES_PER_POINT);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, VERSION, true);
  view.setUint32(4, count, true);
  for (let axis = 0; axis < 3; axis++) {
    const { lowest, step } = axisRange(positions, axis);
    view.setFloat32(CORNER_OFFSET + 4 * axis, lowest, true);
    view.setFloat32(STEP_OFFSET + 4 * axis, step, true);
    for (let index = axis; index < positions.length; index += 3) {
      const steps = step === 0 ? 0 : Math.round((positions[index] - lowest) / step);
      view.setUint16(HEADER_BYTES + 2 * index, steps, true);
    }
  }
  bytes.set(colors, HEADER_BYTES + 2 * positions.length);
  return bytes;
}

/** Reads a Uint8Array written by `encodeCloud`. Throws if it is cut short or of another format. */
export function decodeCloud(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < HEADER_BYTES || view.getUint32(0, true) !== VERSION) {
    throw new Error(`Not a point cloud of version ${VERSION}`);
  }
  const count = view.getUint32(4, true);
  if (bytes.length !== HEADER_BYTES + count * BYTES_PER_POINT) {
    throw new Error('The point cloud is incomplete');
  }
  const positions = new Float32Array(3 * count);
  for (let axis = 0; axis < 3; axis++) {
    const lowest = view.getFloat32(CORNER_OFFSET + 4 * axis, true);
    const step = view.getFloat32(STEP_OFFSET + 4 * axis, true);
    for (let index = axis; index < positions.length; index += 3) {
      positions[index] = lowest + step * view.getUint16(HEADER_BYTES + 2 * index, true);
    }
  }
  const colors = new Uint8Array(bytes.subarray(HEADER_BYTES + 2 * positions.length));
  return { count, positions, colors };
}
