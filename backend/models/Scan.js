import { getFirestore } from 'firebase-admin/firestore';
import { updateUnchanged, workspaceCollection } from './workspaceCollection.js';

/** A scan that failed for this reason is still measured if its phone does send the rest. */
export const UPLOAD_STOPPED = 'scans.uploadStopped';

const scans = workspaceCollection('scans');

async function failUploads(query) {
  const { docs } = await query.where('status', '==', 'uploading').select().get();
  await updateUnchanged(docs, { status: 'failed', error: UPLOAD_STOPPED, errorValues: {} });
}

export const Scan = {
  ...scans,

  failUploadsOf: (workspaceId, userId) =>
    failUploads(scans.query(workspaceId).where('ownerId', '==', userId)),

  failUploadsOlderThan: (instant) =>
    failUploads(getFirestore().collectionGroup('scans').where('updatedAt', '<', new Date(instant))),
};
