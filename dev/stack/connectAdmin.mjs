import { initializeApp } from 'firebase-admin/app';
import './environment.mjs';

/** Points the backend's models at one project on the emulators. */
export function connectAdmin(projectId) {
  // Without a service account's name, the Admin SDK asks Google's metadata server for one.
  initializeApp({ projectId, serviceAccountId: `dev@${projectId}.invalid` });
}
