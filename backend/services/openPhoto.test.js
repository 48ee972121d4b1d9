import sharp from 'sharp';
import { openPhoto } from './openPhoto.js';

const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const plain = await sharp({ create: { width: 64, height: 48, channels: 3, noise } })
  .jpeg()
  .toBuffer();
const scanHeaderAt = plain.lastIndexOf(Buffer.from([0xff, 0xda]));
const SPECTRUM_END_AT = 12;

const pixelsOf = (bytes) => openPhoto(bytes).raw().toBuffer();

test("a Samsung's zero in the scan header changes no pixel", async () => {
  const quirky = Buffer.from(plain);
  quirky[scanHeaderAt + SPECTRUM_END_AT] = 0;
  expect(await pixelsOf(quirky)).toEqual(await pixelsOf(plain));
});

test('padding between the headers changes no pixel', async () => {
  const parts = [plain.subarray(0, scanHeaderAt), Buffer.alloc(4), plain.subarray(scanHeaderAt)];
  expect(await pixelsOf(Buffer.concat(parts))).toEqual(await pixelsOf(plain));
});

test('a photo that is cut short is not read', async () => {
  await expect(pixelsOf(plain.subarray(0, -400))).rejects.toThrow('premature end');
});
