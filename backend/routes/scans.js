import { recordPrefix, scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { id } from '@leafwall/core/records/schemas/fields.js';
import { object } from 'yup';
import { Scan } from '../models/Scan.js';
import { ScanJob } from '../models/ScanJob.js';

/** Queues a scan that has this status and leaves any other alone, so a repeated call is harmless. */
const queueScanIf = (status) => ({
  roles: EDITING_ROLES,
  input: object({ scanId: id() }),
  async handle({ workspaceId, scanId }, { media, clock }) {
    const scan = await Scan.get(workspaceId, scanId);
    if (scan.status !== status) return;
    const uploaded = new Set(await media.list(recordPrefix('scans', scan)));
    const missing = scanPhotoKeys(scan).filter((key) => !uploaded.has(key)).length;
    if (missing > 0) throw new Refusal('scans.photosMissing', { missing, total: scan.photoCount });
    await ScanJob.queue(scan, clock.now());
  },
});

export const startScan = queueScanIf('uploading');
export const retryScan = queueScanIf('failed');
