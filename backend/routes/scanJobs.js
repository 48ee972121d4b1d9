import { cloudKeyStart, recordPrefix } from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { addHours } from '@leafwall/core/time/days.js';
import * as logger from 'firebase-functions/logger';
import { Alert } from '../models/Alert.js';
import { Plot } from '../models/Plot.js';
import { Scan } from '../models/Scan.js';
import { ScanJob } from '../models/ScanJob.js';
import { Summary } from '../models/Summary.js';

const LONGEST_UPLOAD_HOURS = 48;

const failed = (error, errorValues = {}) => ({ status: 'failed', error, errorValues });

async function measure(job, media) {
  const [{ measureStoredScan }, scan, plot] = await Promise.all([
    import('../services/scans/measureStoredScan.js'),
    Scan.get(job.workspaceId, job.scanId),
    Plot.get(job.workspaceId, job.plotId),
  ]);
  // The stage is only progress: failing to show it must not fail the scan.
  const onStage = (stage) => ScanJob.report(job, { stage }).catch(logger.warn);
  return { status: 'ready', ...(await measureStoredScan(scan, plot, { media, onStage })) };
}

function explain(error) {
  if (error instanceof Refusal) return failed(error.reason, error.values);
  logger.error('Scan processing crashed', error);
  return failed('scans.crashed');
}

/** The files are listed before the scan is read, so that none of them is a newer job's. */
async function removeEarlierClouds({ id: jobId, workspaceId, plotId, scanId }, media) {
  const keys = await media.list(recordPrefix('scans', { workspaceId, plotId, id: scanId }));
  const scan = await Scan.find(workspaceId, scanId);
  if (scan?.jobId !== jobId) return;
  const earlier = keys.filter(
    (key) => key.startsWith(cloudKeyStart(scan)) && ![scan.modelKey, scan.plyKey].includes(key),
  );
  await Promise.all(earlier.map((key) => media.remove(key)));
}

/** The job goes last, so that a function which dies on the way leaves the rest to the sweep. */
async function finish(job, outcome, media) {
  const { workspaceId, plotId, scanId } = job;
  const status = job.keepsFigures ? 'ready' : outcome.status;
  await ScanJob.report(job, { ...outcome, status, stage: null });
  const [scan, plot] = await Promise.all([
    Scan.find(workspaceId, scanId),
    Plot.find(workspaceId, plotId),
    Summary.refreshLatestScan(workspaceId, plotId),
  ]);
  if (!scan || !plot)
    await media.remove(recordPrefix('scans', { workspaceId, plotId, id: scanId }));
  else if (scan.jobId === job.id) await Alert.scanFinished(scan, plot);
  await removeEarlierClouds(job, media);
  await ScanJob.remove(job);
}

export async function processScanJob(jobId, { media, clock }) {
  const job = await ScanJob.claim(jobId, clock.now());
  if (job) await finish(job, await measure(job, media).catch(explain), media);
}

/** A function that runs out of time or memory cannot say so itself, nor can a lost phone. */
export async function failStalledScans({ media, clock }) {
  await Scan.failUploadsOlderThan(addHours(clock.now(), -LONGEST_UPLOAD_HOURS));
  const overdue = await ScanJob.listOverdue(clock.now());
  await Promise.all(overdue.map((job) => finish(job, failed('scans.stalled'), media)));
}
