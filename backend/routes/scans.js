import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';
import { recordPrefix, scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { id, numberIn, optional } from '@leafwall/core/records/schemas/fields.js';
import { object } from 'yup';
import { Scan, UPLOAD_STOPPED } from '../models/Scan.js';
import { ScanJob } from '../models/ScanJob.js';

/** Queues a scan that passes `isDue` and leaves any other alone, so a repeated call is harmless. */
const queueScanIf = (isDue, input) => ({
  roles: EDITING_ROLES,
  input: object({ scanId: id(), ...input }),
  async handle({ workspaceId, scanId, markerSideMm }, { media, clock }) {
    const scan = await Scan.get(workspaceId, scanId);
    if (!isDue(scan)) return;
    const uploaded = new Set(await media.list(recordPrefix('scans', scan)));
    const missing = scanPhotoKeys(scan).filter((key) => !uploaded.has(key)).length;
    if (missing > 0) throw new Refusal('scans.photosMissing', { missing, total: scan.photoCount });
    await ScanJob.queue(scan, markerSideMm ?? scan.markerSideMm, clock.now());
  },
});

export const startScan = queueScanIf(
  ({ status, error }) => status === 'uploading' || error === UPLOAD_STOPPED,
);
export const retryScan = queueScanIf(({ status }) => status === 'failed');
export const remeasureScan = queueScanIf(({ status }) => ['ready', 'failed'].includes(status), {
  markerSideMm: optional(numberIn(MARKER_SIDE_MM)),
});
