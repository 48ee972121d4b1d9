import { alertsPath } from '@leafwall/core/records/paths.js';
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { answerTo } from './deadline';

const toAlert = (snapshot) => ({
  ...snapshot.data(),
  id: snapshot.id,
  updatedAt: snapshot.get('updatedAt')?.toDate().toISOString() ?? null,
});

export function createAlertReads(db) {
  const alertsOf = (userId, ...filters) => query(collection(db, alertsPath(userId)), ...filters);

  return {
    /** Those written `since` an instant or, without one, all. */
    async fetchAlerts(userId, since) {
      const filters = since ? [where('updatedAt', '>=', new Date(since))] : [];
      const { docs } = await answerTo(getDocsFromServer(alertsOf(userId, ...filters)));
      return docs.map(toAlert);
    },

    /** A count costs one read for each thousand alerts. */
    async countRiskAlerts(userId) {
      const riskAlerts = alertsOf(userId, where('kind', '==', 'risk'));
      return (await answerTo(getCountFromServer(riskAlerts))).data().count;
    },

    /** Hands over the `updatedAt` of the newest alert whenever one is written. Returns its stop. */
    watchNewestAlert: (userId, onWritten) =>
      onSnapshot(
        alertsOf(userId, orderBy('updatedAt', 'desc'), limit(1)),
        ({ docs: [newest] }) => newest && onWritten(toAlert(newest).updatedAt),
        // Only the end of the session ends this listener, and the session's own listener sees that.
        () => {},
      ),
  };
}
