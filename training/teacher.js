// DINOv2-small describes each whole photo once, and a network learns to guess that description.
import path from 'node:path';
import sharp from 'sharp';

process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

/** Eleven patches a side: about the size of a training view, at under half the cost of 224 px. */
const SIDE_PX = 154;
const WIDTH = 384;
const PATCHES = 121;
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

async function readPlanes(file) {
  const pixels = await sharp(file)
    .resize(SIDE_PX, SIDE_PX, { fit: 'fill' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const area = SIDE_PX * SIDE_PX;
  const planes = new Float32Array(3 * area).map((_, index) => {
    const channel = Math.floor(index / area);
    const level = pixels[(index % area) * 3 + channel] / 255;
    return (level - IMAGENET_MEAN[channel]) / IMAGENET_DEVIATION[channel];
  });
  return new Tensor(planes, [1, 3, SIDE_PX, SIDE_PX]);
}

/** The features of the whole photo, followed by the mean of those of its patches. */
function summarise(tokens) {
  const description = new Float32Array(2 * WIDTH);
  description.set(tokens.subarray(0, WIDTH));
  for (let index = WIDTH; index < tokens.length; index++)
    description[WIDTH + (index % WIDTH)] += tokens[index] / PATCHES;
  return description;
}

/** The teacher's description of each photo, by file. */
export async function askTeacher(teacherFile, photoFolder, rows) {
  const session = await InferenceSession.create(teacherFile, { intraOpNumThreads: 1 });
  const descriptions = {};
  for (const { file } of rows) {
    const output = await session.run({
      pixel_values: await readPlanes(path.join(photoFolder, file)),
    });
    descriptions[file] = summarise(output.last_hidden_state.data);
  }
  return descriptions;
}
