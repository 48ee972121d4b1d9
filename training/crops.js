import { between, oneOf } from './chance.js';
import { LESSON_WIDTH } from './network.js';

const MOST_STRETCH = 1.15;
const MOST_TILT_RAD = Math.PI / 4;

/** A turned and mirrored window on a photo: its centre and its two sides, as shares of the photo's width and height. */
export function chooseWindow(random, { width, height }, leastArea, mostArea) {
  const sidePx = Math.sqrt(between(random, leastArea, mostArea) * width * height);
  const stretch = MOST_STRETCH ** between(random, -1, 1);
  const spanX = Math.min(1, (sidePx * stretch) / width);
  const spanY = Math.min(1, sidePx / stretch / height);
  const tiltRad = oneOf(random, [0, between(random, -MOST_TILT_RAD, MOST_TILT_RAD)]);
  const angleRad = (oneOf(random, [0, 1, 2, 3]) * Math.PI) / 2 + tiltRad;
  const [cos, sin, mirror] = [Math.cos(angleRad), Math.sin(angleRad), oneOf(random, [1, -1])];
  return {
    centre: {
      x: between(random, spanX / 2, 1 - spanX / 2),
      y: between(random, spanY / 2, 1 - spanY / 2),
    },
    across: { x: mirror * cos * spanX, y: mirror * sin * spanY },
    down: { x: -sin * spanX, y: cos * spanY },
  };
}

/** The corners of a tilted window can pass the photo's edge, where they see its reflection. */
function toGrid(share, count) {
  const reflected = 1 - Math.abs(1 - Math.abs(share));
  return Math.max(0, Math.min(count - 1.001, reflected * count - 0.5));
}

function resample(values, columns, rows, { centre, across, down }, size) {
  const depth = Math.round(values.length / (columns * rows));
  const result = new Float32Array(size * size * depth);
  let next = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const right = (column + 0.5) / size - 0.5;
      const below = (row + 0.5) / size - 0.5;
      const x = toGrid(centre.x + right * across.x + below * down.x, columns);
      const y = toGrid(centre.y + right * across.y + below * down.y, rows);
      const partX = x - Math.floor(x);
      const partY = y - Math.floor(y);
      const first = (Math.floor(y) * columns + Math.floor(x)) * depth;
      for (let top = first; top < first + depth; top++) {
        const bottom = top + columns * depth;
        const upper = values[top] + partX * (values[top + depth] - values[top]);
        const lower = values[bottom] + partX * (values[bottom + depth] - values[bottom]);
        result[next++] = upper + partY * (lower - upper);
      }
    }
  }
  return result;
}

export const cropPixels = (photo, window, sizePx) =>
  resample(photo.pixels, photo.width, photo.height, window, sizePx);

export const cropMask = (photo, window, size) =>
  resample(photo.mask, photo.width, photo.height, window, size);

/** The teacher's features under each cell of the window, each multiplied by that cell's weight. */
export function cropLesson({ lesson }, window, cellWeights) {
  const values = resample(
    lesson.values,
    lesson.columns,
    lesson.rows,
    window,
    Math.sqrt(cellWeights.length),
  );
  for (let index = 0; index < values.length; index++)
    values[index] *= cellWeights[Math.floor(index / LESSON_WIDTH)];
  return values;
}
