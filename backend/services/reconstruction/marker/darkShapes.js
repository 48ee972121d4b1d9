import { greatest } from 'd3-array';

/** Ink is told from paper in tiles of this size, each judged with its eight neighbours. */
const TILE_PX = 8;
/** Paper is at least this much (of 255), and this many times, brighter than the ink beside it. */
const MIN_CONTRAST = 30;
const MIN_CONTRAST_RATIO = 1.6;
/** Ink lies in this lowest share of the local range. At a half, shaded paper beside sunlit would too. */
const INK_SHARE = 0.35;
const MIN_SHAPE_PIXELS = 150;

function tileExtremes({ width, height, pixels }, columns, rows) {
  const darkest = new Float32Array(columns * rows).fill(255);
  const brightest = new Float32Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const tile = Math.floor(y / TILE_PX) * columns + Math.floor(x / TILE_PX);
      darkest[tile] = Math.min(darkest[tile], pixels[y * width + x]);
      brightest[tile] = Math.max(brightest[tile], pixels[y * width + x]);
    }
  }
  return { darkest, brightest };
}

/** Marks the pixels that are dark against the extremes around them (Bernsen's threshold). */
function darkMask(image) {
  const { width, height, pixels } = image;
  const columns = Math.ceil(width / TILE_PX);
  const rows = Math.ceil(height / TILE_PX);
  const { darkest, brightest } = tileExtremes(image, columns, rows);
  const around = [-columns, 0, columns].flatMap((offset) => [offset - 1, offset, offset + 1]);
  const mask = new Uint8Array(width * height);
  for (let row = 1; row < rows - 1; row++) {
    for (let column = 1; column < columns - 1; column++) {
      let ink = 255;
      let paper = 0;
      for (const offset of around) {
        ink = Math.min(ink, darkest[row * columns + column + offset]);
        paper = Math.max(paper, brightest[row * columns + column + offset]);
      }
      if (paper - ink < MIN_CONTRAST || paper < MIN_CONTRAST_RATIO * ink) continue;
      const threshold = ink + INK_SHARE * (paper - ink);
      for (let y = row * TILE_PX; y < (row + 1) * TILE_PX; y++) {
        const start = y * width + column * TILE_PX;
        for (let at = start; at < start + TILE_PX; at++) mask[at] = Number(pixels[at] < threshold);
      }
    }
  }
  return mask;
}

/** Erases the shape around `seed` from the mask, listing its pixels in `queue`. Returns how many. */
function takeShape(mask, width, seed, queue) {
  const steps = [-1, 1, -width, width];
  let count = 1;
  queue[0] = seed;
  mask[seed] = 0;
  for (let next = 0; next < count; next++) {
    for (let side = 0; side < steps.length; side++) {
      const neighbour = queue[next] + steps[side];
      if (mask[neighbour] === 0) continue;
      mask[neighbour] = 0;
      queue[count++] = neighbour;
    }
  }
  return count;
}

/** The first and last pixel of a shape in each of its rows. */
function outlineOf(shape, { width, height }) {
  const lefts = new Int32Array(height).fill(width);
  const rights = new Int32Array(height).fill(-1);
  for (const at of shape) {
    const y = Math.floor(at / width);
    lefts[y] = Math.min(lefts[y], at - y * width);
    rights[y] = Math.max(rights[y], at - y * width);
  }
  const outline = [];
  for (let y = 0; y < height; y++) {
    if (rights[y] >= 0) outline.push({ x: lefts[y], y }, { x: rights[y], y });
  }
  return outline;
}

/** The ends of an outline's long diagonal and the points furthest to each side of it, clockwise. */
function cornersOf(outline) {
  const furthestFrom = (from) =>
    greatest(outline, ({ x, y }) => (x - from.x) ** 2 + (y - from.y) ** 2);
  const first = furthestFrom(outline[0]);
  const third = furthestFrom(first);
  const toSide = ({ x, y }) =>
    (x - first.x) * (third.y - first.y) - (y - first.y) * (third.x - first.x);
  return [first, greatest(outline, toSide), third, greatest(outline, (point) => -toSide(point))];
}

/** The four outermost corners of every dark shape large enough to be the marker's black square. */
export function findDarkShapes(image) {
  const mask = darkMask(image);
  const queue = new Int32Array(mask.length);
  const shapes = [];
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const count = takeShape(mask, image.width, seed, queue);
    if (count >= MIN_SHAPE_PIXELS) {
      shapes.push(cornersOf(outlineOf(queue.subarray(0, count), image)));
    }
  }
  return shapes;
}
