import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

/** Each thread costs about 100 MB, and beyond these the serial steps set the pace. */
const MAX_THREADS = 6;
const JOBS = ['studyPhoto', 'matchPhotos', 'depthMap', 'confirmRays'];

/** Runs `work(workers)`, where `workers` offers each job of workerJobs.js on a pool of threads. */
export async function withWorkers(work) {
  const threads = Math.min(MAX_THREADS, availableParallelism());
  const filename = new URL('./workerJobs.js', import.meta.url).href;
  const pool = new Piscina({ filename, minThreads: threads, maxThreads: threads });
  const jobs = JOBS.map((name) => [name, (task) => pool.run(task, { name })]);
  // A thread that fails between jobs has no job to fail, and would end the process.
  const threadFailure = new Promise((_, reject) => pool.on('error', reject));
  try {
    return await Promise.race([work(Object.fromEntries(jobs)), threadFailure]);
  } finally {
    await pool.destroy();
  }
}
