import { Member } from '@leafwall/backend/models/Member.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { randomUUID } from 'node:crypto';
import { urlOf } from '../../../dev/stack/environment.mjs';
import { clock } from './admin.mjs';

/** The owner of a new workspace, with no login, for work that no one calls. */
export async function newOwner({ riskAlerts }) {
  const uid = randomUUID();
  const profile = { displayName: 'Ada', riskAlerts };
  const email = `${uid}@example.test`;
  await Workspace.createFirst({ name: 'Home farm', userId: uid, email, profile }, clock.now());
  const [{ workspaceId }] = await Member.listForUser(uid);
  return { uid, workspaceId };
}

export const clearProject = (projectId) =>
  fetch(`${urlOf('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
