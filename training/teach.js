// Records what the teacher network sees in each part of each training photo, for train.js to imitate.
// Usage: node teach.js PHOTO_FOLDER TEACHER.onnx LESSONS_FILE
import { readFile, writeFile } from 'node:fs/promises';
import { serialize } from 'node:v8';
import tf from '@tensorflow/tfjs-node';
import { EigenvalueDecomposition } from 'ml-matrix';
import onnxProto from 'onnx-proto';
import sharp from 'sharp';
import { CELL_PX, LESSON_WIDTH } from './network.js';
import { loadTrainingPhotos } from './photos.js';

process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

const IMAGENET_MEAN = [123.675, 116.28, 103.53];
const IMAGENET_DEVIATION = [58.395, 57.12, 57.375];
const PHOTOS_PER_AXES_SAMPLE = 20;

/** The file's only output is the average over the photo, so the map before that average is added as a second. */
async function openTeacher(file) {
  const { ModelProto } = onnxProto.onnx;
  const model = ModelProto.decode(await readFile(file));
  const [mapName] = model.graph.node.findLast(({ opType }) => opType === 'GlobalAveragePool').input;
  model.graph.output.push({ name: mapName });
  const session = await InferenceSession.create(ModelProto.encode(model).finish(), {
    intraOpNumThreads: 1,
  });
  return { session, mapName };
}

async function lookAt({ session, mapName }, { pixels, width, height }) {
  const [rows, columns] = [height, width].map((sidePx) => Math.round(sidePx / CELL_PX));
  const resized = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(columns * CELL_PX, rows * CELL_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
  const planes = tf.tidy(() =>
    tf
      .tensor(new Float32Array(resized))
      .reshape([-1, 3])
      .sub(IMAGENET_MEAN)
      .div(IMAGENET_DEVIATION)
      .transpose()
      .dataSync(),
  );
  const output = await session.run({
    image: new Tensor(planes, [1, 3, rows * CELL_PX, columns * CELL_PX]),
  });
  // The root keeps a few very strong responses from drowning the rest.
  const cells = tf.tidy(() =>
    tf
      .tensor(output[mapName].data)
      .reshape([-1, rows * columns])
      .transpose()
      .relu()
      .sqrt(),
  );
  return { rows, columns, cells };
}

async function findMainAxes(teacher, photos) {
  const maps = [];
  for (const photo of photos) maps.push((await lookAt(teacher, photo)).cells);
  const cells = tf.concat(maps);
  const mean = cells.mean(0);
  const covariance = tf.matMul(cells.sub(mean), cells.sub(mean), true).arraySync();
  const risingAxes = new EigenvalueDecomposition(covariance, { assumeSymmetric: true })
    .eigenvectorMatrix;
  return { mean, axes: tf.tensor(risingAxes.to2DArray().map((row) => row.slice(-LESSON_WIDTH))) };
}

const [photoFolder, teacherFile, lessonsFile] = process.argv.slice(2);
const photos = await loadTrainingPhotos(photoFolder);
const teacher = await openTeacher(teacherFile);
const sample = photos.filter((_, index) => index % PHOTOS_PER_AXES_SAMPLE === 0);
const { mean, axes } = await findMainAxes(teacher, sample);

const lessons = new Map();
for (const photo of photos) {
  const { rows, columns, cells } = await lookAt(teacher, photo);
  lessons.set(photo.file, {
    rows,
    columns,
    values: tf.tidy(() => cells.sub(mean).matMul(axes).dataSync()),
  });
  cells.dispose();
  if (lessons.size % 500 === 0) console.log(`${lessons.size} of ${photos.length} photos`);
}
await writeFile(lessonsFile, serialize(lessons));
