import { getFirestore } from 'firebase-admin/firestore';
import { fromSnapshot, stamped, workspaceCollection } from './workspaceCollection.js';

const operations = workspaceCollection('operations');

export const Operation = {
  ...operations,

  async listDone(workspaceId, { from, to }) {
    const inRange = operations
      .query(workspaceId)
      .where('doneOn', '>=', from)
      .where('doneOn', '<=', to);
    // As a stream, since a snapshot takes several times the memory of its record.
    const done = [];
    for await (const snapshot of inRange.stream()) done.push(fromSnapshot(snapshot));
    return done;
  },

  /** Sets `plotWhenDone` on the plot's done work that has none. */
  fillPlotWhenDone: (plot, plotWhenDone) =>
    getFirestore().runTransaction(async (transaction) => {
      const ofPlot = operations.query(plot.workspaceId).where('plotId', '==', plot.id);
      const done = await transaction.get(
        ofPlot.where('status', '==', 'done').select('plotWhenDone'),
      );
      done.docs
        .filter((operation) => !operation.get('plotWhenDone'))
        .forEach(({ ref }) => transaction.update(ref, stamped({ plotWhenDone })));
    }),
};
