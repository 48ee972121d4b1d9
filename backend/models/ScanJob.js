import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { addHours } from '@leafwall/core/time/days.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Scan } from './Scan.js';
import { stamped } from './workspaceCollection.js';

/** The longest that Cloud Functions lets a trigger run. */
export const SCAN_TIMEOUT_S = 540;
/** A job waits for a free instance when many scans arrive at once. */
const LONGEST_WAIT_S = 30 * 60;

const after = (now, seconds) => addHours(now, seconds / 3600);
const jobs = () => getFirestore().collection('scanJobs');
const fromSnapshot = (job) => ({ id: job.id, ...job.data() });

/**
 * One attempt at processing a scan. Creating it triggers the heavy function, so that no other write
 * to a scan does. A job that still exists after its `deadline` has failed.
 */
export const ScanJob = {
  /** Moves the scan on to processing, unless another call has changed it since it was read. */
  queue: (scan, markerSideMm, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const { workspaceId, plotId, id: scanId } = scan;
      const current = await transaction.get(Scan.ref(workspaceId, scanId));
      if (current.get('status') !== scan.status) return;
      const job = jobs().doc();
      const deadline = after(now, LONGEST_WAIT_S);
      // If measuring again fails, the earlier figures stand, unless they rest on another marker size.
      const figuresMarkerMm =
        scan.status === 'ready' ? scan.markerSideMm : (scan.figuresMarkerMm ?? null);
      const keepsFigures = markerSideMm === figuresMarkerMm;
      transaction.create(job, {
        workspaceId,
        plotId,
        scanId,
        keepsFigures,
        claimed: false,
        deadline,
      });
      transaction.update(
        current.ref,
        stamped({
          status: 'processing',
          jobId: job.id,
          markerSideMm,
          figuresMarkerMm,
          mediaKeys: scanPhotoKeys(scan),
          stage: null,
          error: null,
          errorValues: null,
        }),
      );
    }),

  /** Returns the job to the first caller and null to the rest: a trigger can arrive twice. */
  claim: (jobId, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const job = await transaction.get(jobs().doc(jobId));
      if (!job.exists || job.get('claimed')) return null;
      transaction.update(job.ref, { claimed: true, deadline: after(now, SCAN_TIMEOUT_S) });
      return fromSnapshot(job);
    }),

  /** Writes to the job's scan, unless that has been deleted, ended or given to a newer job. */
  report: (job, fields) =>
    getFirestore().runTransaction(async (transaction) => {
      const scan = await transaction.get(Scan.ref(job.workspaceId, job.scanId));
      if (scan.get('status') !== 'processing' || scan.get('jobId') !== job.id) return;
      transaction.update(scan.ref, stamped(fields));
    }),

  listOverdue: async (now) =>
    (await jobs().where('deadline', '<', now).get()).docs.map(fromSnapshot),

  remove: (job) => jobs().doc(job.id).delete(),
};
