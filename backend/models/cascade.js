import { plotPrefix, recordPrefix, workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { getFirestore } from 'firebase-admin/firestore';
import { exportsPrefix } from '../services/exports/handOver.js';
import { Member } from './Member.js';
import { Summary } from './Summary.js';
import { User } from './User.js';
import { Workspace } from './Workspace.js';
import { workspaceCollection } from './workspaceCollection.js';

const UNDER_A_PLOT = [
  'summaries',
  'weather',
  'risks',
  'scans',
  'observations',
  'doses',
  'operations',
  'maps',
  'receipts',
];
const DELETES_PER_BATCH = 500;

async function deleteMatches(query) {
  const { docs } = await query.select().get();
  for (let start = 0; start < docs.length; start += DELETES_PER_BATCH) {
    const batch = getFirestore().batch();
    docs.slice(start, start + DELETES_PER_BATCH).forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

// The collections are flat, and batches are several times faster than the SDK's recursiveDelete.
async function deleteEverythingUnder(document) {
  await Promise.all((await document.listCollections()).map(deleteMatches));
}

const alertsAbout = (workspaceId) =>
  getFirestore().collectionGroup('alerts').where('workspaceId', '==', workspaceId);

const CASCADES = {
  async record({ workspaceId, plotId, collection, recordId }, { media }) {
    if (collection === 'scans') {
      await Summary.refreshLatestScan(workspaceId, plotId);
      await deleteMatches(alertsAbout(workspaceId).where('scanId', '==', recordId));
    }
    await media.remove(recordPrefix(collection, { workspaceId, plotId, id: recordId }));
  },

  async plot({ workspaceId, plotId }, { media }) {
    const records = UNDER_A_PLOT.map((name) => workspaceCollection(name).query(workspaceId));
    const queries = [...records, alertsAbout(workspaceId)];
    await Promise.all(queries.map((query) => deleteMatches(query.where('plotId', '==', plotId))));
    await media.remove(plotPrefix(workspaceId, plotId));
    // An export that waits to be fetched may hold this plot's data.
    await media.remove(exportsPrefix(workspaceId));
  },

  async membership({ workspaceId, userId }) {
    const invitedAgain = await Member.find(workspaceId, userId);
    if (invitedAgain) return;
    const alerts = User.ref(userId).collection('alerts');
    await deleteMatches(alerts.where('workspaceId', '==', workspaceId));
  },

  async workspace({ workspaceId }, { media }) {
    await deleteMatches(alertsAbout(workspaceId));
    await deleteEverythingUnder(Workspace.ref(workspaceId));
    await media.remove(workspacePrefix(workspaceId));
  },

  async account({ userId }, adapters) {
    for (const { workspaceId, role } of await Member.listForUser(userId)) {
      const now = adapters.clock.now();
      const removal =
        role === 'owner'
          ? Workspace.remove(workspaceId, now)
          : Member.remove(workspaceId, userId, now);
      await cascade(await removal, adapters);
    }
    await deleteEverythingUnder(User.ref(userId));
  },
};

/** Removes every record, alert and file that a purge stands for. Running it again is harmless. */
export const cascade = (purge, adapters) => CASCADES[purge.kind](purge, adapters);
