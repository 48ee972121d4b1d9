import { getFirestore } from 'firebase-admin/firestore';
import { Plot } from './Plot.js';
import { Scan } from './Scan.js';
import { stamped, workspaceCollection } from './workspaceCollection.js';

const summaries = workspaceCollection('summaries');

const newestReadyScan = (workspaceId, plotId) =>
  Scan.query(workspaceId)
    .where('plotId', '==', plotId)
    .where('status', '==', 'ready')
    .orderBy('capturedAt', 'desc')
    .select(
      'capturedAt',
      'heightM',
      'thicknessM',
      'leafAreaM2PerM',
      'gapShare',
      'byForm',
      'assumedPlantSpacingM',
    )
    .limit(1);

/** What a plot's card shows, under the plot's id, so that the list of plots reads no scans. */
export const Summary = {
  ...summaries,

  refreshLatestScan: (workspaceId, plotId) =>
    getFirestore().runTransaction(async (transaction) => {
      const plot = await transaction.get(Plot.ref(workspaceId, plotId));
      if (!plot.exists) return;
      const [scan] = (await transaction.get(newestReadyScan(workspaceId, plotId))).docs;
      const latestScan = scan ? { id: scan.id, ...scan.data() } : null;
      transaction.set(summaries.ref(workspaceId, plotId), stamped({ plotId, latestScan }), {
        mergeFields: ['plotId', 'latestScan', 'updatedAt'],
      });
    }),
};
