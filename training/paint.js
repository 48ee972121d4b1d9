import { between, factorUpTo, oneOf } from './chance.js';

const MOST_STRETCH = 1.25;
const MOST_TILT_RAD = Math.PI / 4;
const MOST_BEND = 0.5;

/**
 * A turned and mirrored window with `area` times the photo's area: its centre and its two sides, in
 * the photo's pixels. A small window stays inside the photo, and a large one keeps the photo inside.
 */
export function chooseFlatWindow(random, { width, height }, area, tiltRad = 0) {
  const sidePx = Math.sqrt(area * width * height);
  const stretch = factorUpTo(random, MOST_STRETCH) * (width / height) ** (random() / 2);
  const [spanX, spanY] = [sidePx * stretch, sidePx / stretch];
  const angleRad = (oneOf(random, [0, 1, 2, 3]) * Math.PI) / 2 + tiltRad;
  const [cos, sin, mirror] = [Math.cos(angleRad), Math.sin(angleRad), oneOf(random, [1, -1])];
  return {
    centre: {
      x: between(random, spanX / 2, width - spanX / 2),
      y: between(random, spanY / 2, height - spanY / 2),
    },
    across: { x: mirror * cos * spanX, y: mirror * sin * spanY },
    down: { x: -sin * spanX, y: cos * spanY },
    bend: { across: 0, down: 0 },
  };
}

/** A window that may be tilted, and have each side bowed, as a leaf on a tree seldom lies flat. */
export function chooseWindow(random, photo, area) {
  const maybeUpTo = (most) => oneOf(random, [0, between(random, -most, most)]);
  return {
    ...chooseFlatWindow(random, photo, area, maybeUpTo(MOST_TILT_RAD)),
    bend: { across: maybeUpTo(MOST_BEND), down: maybeUpTo(MOST_BEND) },
  };
}

/** The window moved by up to a third of its side, so that the photo can hang over its edge. */
export function shift(random, window) {
  const { centre, across } = window;
  const reachPx = Math.hypot(across.x, across.y) / 3;
  const move = (place) => place + between(random, -reachPx, reachPx);
  return { ...window, centre: { x: move(centre.x), y: move(centre.y) } };
}

/** The window moved so that the photo lies `right` of and `below` its middle, in window sides. */
export function placeAt(window, { width, height }, right, below) {
  const { across, down } = window;
  const x = width / 2 - right * across.x - below * down.x;
  const y = height / 2 - right * across.y - below * down.y;
  return { ...window, centre: { x, y } };
}

/** Past the photo's edge a window sees its reflection. */
const reflect = (place, last) => Math.max(0, last - 0.001 - Math.abs(last - Math.abs(place)));

function interpolate(values, index, stepX, stepY, partX, partY) {
  const below = index + stepY;
  const upper = values[index] + partX * (values[index + stepX] - values[index]);
  const lower = values[below] + partX * (values[below + stepX] - values[below]);
  return upper + partY * (lower - upper);
}

/** Paints what the window sees over a square view: all of it, or with `cutOut` only the photo's subject. */
export function paint(view, photo, { centre, across, down, bend }, { cutOut = false } = {}) {
  const { levels, sizePx } = view;
  const { pixels, mask, width, height } = photo;
  for (let row = 0; row < sizePx; row++) {
    const below = (row + 0.5) / sizePx - 0.5;
    for (let column = 0; column < sizePx; column++) {
      const right = (column + 0.5) / sizePx - 0.5;
      const bentRight = right + bend.across * below * below;
      const bentBelow = below + bend.down * right * right;
      const seenX = centre.x + bentRight * across.x + bentBelow * down.x;
      const seenY = centre.y + bentRight * across.y + bentBelow * down.y;
      if (cutOut && (seenX < 0 || seenX > width || seenY < 0 || seenY > height)) continue;
      const x = reflect(seenX, width - 1);
      const y = reflect(seenY, height - 1);
      const partX = x - Math.floor(x);
      const partY = y - Math.floor(y);
      const from = Math.floor(y) * width + Math.floor(x);
      const opacity = cutOut ? interpolate(mask, from, 1, width, partX, partY) / 255 : 1;
      if (opacity === 0) continue;
      const to = (row * sizePx + column) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const level = interpolate(pixels, from * 3 + channel, 3, width * 3, partX, partY);
        levels[to + channel] += opacity * (level - levels[to + channel]);
      }
    }
  }
}
