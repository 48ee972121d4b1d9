// A vector is [x, y, z]. A matrix is three row vectors.

export const IDENTITY = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export const zeroMatrix = () => [
  [0, 0, 0],
  [0, 0, 0],
  [0, 0, 0],
];

export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a) => Math.sqrt(dot(a, a));
export const distance = (a, b) => length(subtract(a, b));
export const unit = (a) => scale(a, 1 / length(a));
export const centroid = (points) => scale(points.reduce(add), 1 / points.length);
export const radians = (degrees) => (degrees * Math.PI) / 180;

export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const angleBetween = (a, b) => Math.atan2(length(cross(a, b)), dot(a, b));

/** What is left of a vector once its part along a unit axis is taken away. */
export const perpendicularPart = (a, axis) => subtract(a, scale(axis, dot(a, axis)));

export const transform = (matrix, a) => [dot(matrix[0], a), dot(matrix[1], a), dot(matrix[2], a)];

export const transpose = ([a, b, c]) => [
  [a[0], b[0], c[0]],
  [a[1], b[1], c[1]],
  [a[2], b[2], c[2]],
];

export const multiply = (left, right) => left.map((row) => transform(transpose(right), row));

/** The rotation about a vector by its length in radians (Rodrigues' formula). */
export function rotationAbout(vector) {
  const angle = length(vector);
  if (angle === 0) return IDENTITY;
  const [x, y, z] = unit(vector);
  const sin = Math.sin(angle);
  const cos = Math.cos(angle);
  const rest = 1 - cos;
  return [
    [cos + x * x * rest, x * y * rest - z * sin, x * z * rest + y * sin],
    [x * y * rest + z * sin, cos + y * y * rest, y * z * rest - x * sin],
    [x * z * rest - y * sin, y * z * rest + x * sin, cos + z * z * rest],
  ];
}

/** The inverse by cofactors. A singular matrix gives values that are not finite. */
export function invert([a, b, c]) {
  const factor = 1 / dot(a, cross(b, c));
  return transpose([
    scale(cross(b, c), factor),
    scale(cross(c, a), factor),
    scale(cross(a, b), factor),
  ]);
}
