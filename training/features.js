import { range, sort } from 'd3-array';
import { Piscina } from 'piscina';

/** Each worker holds all the photos, which take about 2 GB. */
const WORKER_COUNT = 4;
const PHOTOS_PER_TASK = 100;

/** `{ file, className, whole, features }` for every view of the photos of `rows`. */
export async function describeViews({ networksFolder, rows, photoFolder }) {
  const pool = new Piscina({
    filename: new URL('./featuresWorker.js', import.meta.url).href,
    maxThreads: WORKER_COUNT,
    workerData: { networksFolder, rows, photoFolder },
  });
  const described = await Promise.all(
    range(0, rows.length, PHOTOS_PER_TASK).map((start) =>
      pool.run({ start, end: start + PHOTOS_PER_TASK }),
    ),
  );
  await pool.close();
  return sort(
    described.flat(),
    ({ file }) => file,
    ({ whole }) => whole,
  );
}
