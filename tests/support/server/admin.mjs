import { Member } from '@leafwall/backend/models/Member.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { workspaceCollection } from '@leafwall/backend/models/workspaceCollection.js';
import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { randomUUID } from 'node:crypto';
import { urlOf } from '../../../dev/stack/environment.mjs';
import { createLocalMedia } from '../../../dev/stand-ins/localMedia.mjs';
import { sampleFields } from '../sampleRecords.mjs';

export { connectAdmin } from '../../../dev/stack/connectAdmin.mjs';

export const media = createLocalMedia({ url: urlOf('media') });
export const clock = { now: () => new Date().toISOString() };

/** Gives a login its profile and first workspace, as signing up does. */
export async function addOwner({ uid, email }, profileFields) {
  const profile = profileSchema.cast({ displayName: 'Ada', orgType: 'farmer', ...profileFields });
  await Workspace.createFirst({ name: 'Home farm', userId: uid, email, profile }, clock.now());
  const [{ workspaceId }] = await Member.listForUser(uid);
  return { uid, workspaceId };
}

/** Stores a valid record that the account owns, and returns it. `fields` may be the server's too. */
export async function addRecord(
  { uid, workspaceId },
  collection,
  { id = randomUUID(), ...fields },
) {
  const records = workspaceCollection(collection);
  const record = sampleFields(collection, { ownerId: uid, createdAt: clock.now(), ...fields });
  await records.set(workspaceId, id, record);
  return records.get(workspaceId, id);
}

export const addPlot = (account, overrides = {}) => addRecord(account, 'plots', overrides);

export const addFile = (key, bytes = Buffer.from('a photo')) =>
  media.put(key, bytes, { contentType: 'image/jpeg' });

/** A scan whose photos are all in the MediaStore. By default they are two, and not pictures. */
export async function addUploadedScan(account, { photos, ...fields }) {
  const scan = await addRecord(account, 'scans', { photoCount: photos?.length ?? 2, ...fields });
  await Promise.all(scanPhotoKeys(scan).map((key, index) => addFile(key, photos?.[index])));
  return scan;
}
