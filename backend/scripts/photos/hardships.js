import sharp from 'sharp';
import { seededRandom } from '../../services/reconstruction/maths/ransac.js';

const DARK_LEVELS = 0.4;
const BLUR_PX = 2;
const GRAIN_LEVELS = 15;
const TILE_PX = 224;
const CORNERS = ['northwest', 'northeast', 'southwest', 'southeast'];
const DISC = Buffer.from(
  `<svg width="${TILE_PX}" height="${TILE_PX}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
);

const open = (bytes) => sharp(bytes).png();
const tileOf = (bytes) => open(bytes).resize(TILE_PX, TILE_PX, { fit: 'fill' });

async function grainy(photo) {
  const random = seededRandom();
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const levels = Uint8ClampedArray.from(data, (level) => level + GRAIN_LEVELS * (2 * random() - 1));
  return sharp(levels, { raw: info }).png().toBuffer();
}

/** The photo as a disc of half the picture's width, in the middle of four `neighbours`. */
async function amongHealthy(photo, neighbours) {
  const tiles = await Promise.all(neighbours.map((neighbour) => tileOf(neighbour).toBuffer()));
  const corners = tiles.map((input, index) => ({ input, gravity: CORNERS[index] }));
  const disc = await tileOf(photo)
    .composite([{ input: DISC, blend: 'dest-in' }])
    .toBuffer();
  const create = { width: 2 * TILE_PX, height: 2 * TILE_PX, channels: 3, background: 'black' };
  return sharp({ create })
    .composite([...corners, { input: disc }])
    .png()
    .toBuffer();
}

/** How a grower's photo can be harder than a test photo. Each takes the bytes of a photo and of four healthy ones. */
export const HARDSHIPS = {
  grey: (photo) => open(photo).greyscale().toBuffer(),
  dark: (photo) => open(photo).linear(DARK_LEVELS, 0).toBuffer(),
  blurred: (photo) => open(photo).blur(BLUR_PX).toBuffer(),
  grainy,
  amongHealthy,
};
