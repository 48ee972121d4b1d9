import sharp from 'sharp';

const DARK_LEVELS = 0.4;
const TILE_PX = 224;
const DISC = Buffer.from(
  `<svg width="${TILE_PX}" height="${TILE_PX}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
);

const open = async (photo) => sharp(await photo.read()).png();
const tileOf = async (photo) => (await open(photo)).resize(TILE_PX, TILE_PX, { fit: 'fill' });

/** The photo as a disc of half the picture's width, in the middle of four `neighbours`. */
async function among(photo, neighbours) {
  const corners = ['northwest', 'northeast', 'southwest', 'southeast'].map(
    async (gravity, index) => ({
      gravity,
      input: await (await tileOf(neighbours[index])).toBuffer(),
    }),
  );
  const disc = (await tileOf(photo)).composite([{ input: DISC, blend: 'dest-in' }]);
  const create = { width: 2 * TILE_PX, height: 2 * TILE_PX, channels: 3, background: 'black' };
  return sharp({ create })
    .composite([...(await Promise.all(corners)), { input: await disc.toBuffer() }])
    .png()
    .toBuffer();
}

/** How a grower's photo can be harder than a test photo. Each takes a photo and four healthy ones, and gives bytes. */
export const HARDSHIPS = {
  unchanged: (photo) => photo.read(),
  grey: async (photo) => (await open(photo)).greyscale().toBuffer(),
  dark: async (photo) => (await open(photo)).linear(DARK_LEVELS, 0).toBuffer(),
  amongHealthy: among,
};
