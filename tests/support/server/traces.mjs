import { User } from '@leafwall/backend/models/User.js';
import { Workspace } from '@leafwall/backend/models/Workspace.js';
import { PLOT_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { recordPrefix, workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { getFirestore } from 'firebase-admin/firestore';
import { addFile, addPlot, addRecord, addUploadedScan, media } from './admin.mjs';

export const addAlert = ({ uid, workspaceId }, fields) =>
  User.ref(uid)
    .collection('alerts')
    .add({ workspaceId, ...fields });

/** A plot with a record in every collection, their files and an alert. */
export async function addBusyPlot(account) {
  const plot = await addPlot(account);
  const plotId = plot.id;
  async function addWithFile(collection) {
    const record = await addRecord(account, collection, { plotId });
    await addFile(`${recordPrefix(collection, record)}file`);
  }
  await Promise.all([
    addUploadedScan(account, { plotId }),
    addAlert(account, { plotId }),
    ...['observations', 'maps'].map(addWithFile),
    ...[...PLOT_COLLECTIONS, 'receipts'].map((collection) =>
      addRecord(account, collection, { id: plotId, plotId }),
    ),
  ]);
  return plot;
}

/** The path of every document and the key of every file that a workspace has anywhere. */
export async function tracesOf(workspaceId) {
  const alerts = getFirestore().collectionGroup('alerts').where('workspaceId', '==', workspaceId);
  const queries = [alerts, ...(await Workspace.ref(workspaceId).listCollections())];
  const results = await Promise.all(queries.map((query) => query.select().get()));
  const documents = [
    await Workspace.ref(workspaceId).get(),
    ...results.flatMap(({ docs }) => docs),
  ];
  const paths = documents.filter(({ exists }) => exists).map(({ ref }) => ref.path);
  return [...paths, ...(await media.list(workspacePrefix(workspaceId)))].sort();
}
