import {
  observationPhotoKey,
  scanPhotoKeys,
  workspacePrefix,
} from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { EDITING_ROLES, MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf } from '@leafwall/core/records/schemas/fields.js';
import { number, object, string } from 'yup';
import { workspaceCollection } from '../models/workspaceCollection.js';

/** Over twice what a 1,600 px JPEG takes at the best quality. */
const MAX_PHOTO_MB = 5;
const MAX_KEY_LENGTH = 1024;
/** No part begins with a dot, so no store can take a key for a way out of its prefix. */
const PLAIN_KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const RECORD_IN_KEY = /\/(?<collection>scans|observations)\/(?<id>[\w-]+)\/[^/]+$/;

const oneFile = object({ key: string().required().max(MAX_KEY_LENGTH).matches(PLAIN_KEY) });

const photoKeys = (collection, record) =>
  collection === 'scans' ? scanPhotoKeys(record) : [observationPhotoKey(record)];

/** A phone writes no file but the photos of its user's own scans and observations. */
async function checkOwnPhoto(workspaceId, key, userId) {
  const named = key.startsWith(workspacePrefix(workspaceId)) && RECORD_IN_KEY.exec(key)?.groups;
  if (!named) throw new Refusal('access.notYourFile');
  const record = await workspaceCollection(named.collection).get(workspaceId, named.id);
  if (record.ownerId !== userId || !photoKeys(named.collection, record).includes(key)) {
    throw new Refusal('access.notYourFile');
  }
}

export const signUpload = {
  roles: EDITING_ROLES,
  input: oneFile.shape({
    size: number().required().integer().positive(),
    contentType: choiceOf(['image/jpeg']),
  }),
  async handle({ workspaceId, key, size, contentType }, { userId, media }) {
    await checkOwnPhoto(workspaceId, key, userId);
    if (size > MAX_PHOTO_MB * 1e6) {
      throw new Refusal('access.photoTooLarge', { megabytes: MAX_PHOTO_MB });
    }
    return { url: await media.getUploadUrl(key, { size, contentType }) };
  },
};

export const signDownload = {
  roles: MEMBER_ROLES,
  input: oneFile,
  async handle({ workspaceId, key }, { media }) {
    if (!key.startsWith(workspacePrefix(workspaceId))) throw new Refusal('access.notYourFile');
    return { url: await media.getUrl(key) };
  },
};

export const removeMedia = {
  roles: EDITING_ROLES,
  input: oneFile,
  async handle({ workspaceId, key }, { userId, media }) {
    await checkOwnPhoto(workspaceId, key, userId);
    await media.remove(key);
  },
};
