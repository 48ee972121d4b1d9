import { randomUUID } from 'node:crypto';
import { urlOf } from '../../../dev/stack/environment.mjs';
import { addOwner } from './admin.mjs';

/** The owner of a new workspace, with no login, for work that no one calls. */
export function newOwner({ riskAlerts }) {
  const uid = randomUUID();
  return addOwner({ uid, email: `${uid}@example.test` }, { riskAlerts });
}

export const clearProject = (projectId) =>
  fetch(`${urlOf('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
