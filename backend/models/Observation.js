import { workspaceCollection } from './workspaceCollection.js';

/**
 * Once the photo is up, the server adds `photoKey` and `status`. An 'identified' observation has
 * `plant`, `candidates` and `gap`; a 'failed' one has a Refusal's `error` and `errorValues`.
 */
export const Observation = workspaceCollection('observations');
