import { PLOT_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { plotPrefix, recordPrefix, workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { getFirestore } from 'firebase-admin/firestore';
import { exportsPrefix } from '../services/exports/handOver.js';
import { Member } from './Member.js';
import { Observation } from './Observation.js';
import { Scan } from './Scan.js';
import { Summary } from './Summary.js';
import { User } from './User.js';
import { Workspace } from './Workspace.js';
import { workspaceCollection } from './workspaceCollection.js';

const UNDER_A_PLOT = [...PLOT_COLLECTIONS, 'receipts'];

/**
 * Not in a batch: the cloud counts each deleted document's size against a batch's 10 MiB, which
 * the forecasts of a large farm exceed. The emulator has no such limit.
 */
async function deleteMatches(query) {
  const { docs } = await query.select().get();
  const writer = getFirestore().bulkWriter({ throttling: false });
  const deletes = docs.map(({ ref }) => writer.delete(ref));
  await Promise.all([...deletes, writer.close()]);
}

/** One level is enough, since no record has collections of its own. */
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

  // Format 1 named one plot in each purge.
  async plot({ workspaceId, plotId, plotIds = [plotId] }, { media }) {
    const records = UNDER_A_PLOT.map((name) => workspaceCollection(name).query(workspaceId));
    const queries = [...records, alertsAbout(workspaceId)];
    await Promise.all(queries.map((query) => deleteMatches(query.where('plotId', 'in', plotIds))));
    await Promise.all(plotIds.map((id) => media.remove(plotPrefix(workspaceId, id))));
    // An export that waits to be fetched may hold these plots' data.
    await media.remove(exportsPrefix(workspaceId));
  },

  async membership({ workspaceId, userId }) {
    const invitedAgain = await Member.find(workspaceId, userId);
    if (invitedAgain) return;
    await Scan.failUploadsOf(workspaceId, userId);
    await Observation.failUploadsOf(workspaceId, userId);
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
