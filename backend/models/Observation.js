import { updateUnchanged, workspaceCollection } from './workspaceCollection.js';

const observations = workspaceCollection('observations');

/**
 * Once the photo is up, the server adds `photoKey` and `status`. An 'identified' observation has
 * `plant`, `candidates` and `gap`; a 'failed' one has a Refusal's `error` and `errorValues`.
 */
export const Observation = {
  ...observations,

  async failUploadsOf(workspaceId, userId) {
    const theirs = observations.query(workspaceId).where('ownerId', '==', userId);
    const { docs } = await theirs.select('status').get();
    await updateUnchanged(
      docs.filter((observation) => !observation.get('status')),
      { status: 'failed', candidates: [], error: 'sharing.photoNeverSent', errorValues: {} },
    );
  },
};
