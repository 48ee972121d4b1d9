import { getFirestore } from 'firebase-admin/firestore';
import { stamped, workspaceCollection } from './workspaceCollection.js';

/** A scan that failed for this reason is still measured if its phone does send the rest. */
export const UPLOAD_STOPPED = 'scans.uploadStopped';

const scans = workspaceCollection('scans');

async function failUploads(query) {
  const { docs } = await query.where('status', '==', 'uploading').select().get();
  const failed = stamped({ status: 'failed', error: UPLOAD_STOPPED, errorValues: {} });
  // A scan that has been started since fails its condition, and goes on.
  await Promise.allSettled(
    docs.map(({ ref, updateTime }) => ref.update(failed, { lastUpdateTime: updateTime })),
  );
}

export const Scan = {
  ...scans,

  failUploadsOf: (workspaceId, userId) =>
    failUploads(scans.query(workspaceId).where('ownerId', '==', userId)),

  failUploadsOlderThan: (instant) =>
    failUploads(getFirestore().collectionGroup('scans').where('updatedAt', '<', new Date(instant))),
};
