import { alertsPath, collectionPath, recordPath, userPath } from '@leafwall/core/records/paths.js';
import { fromStored } from '@leafwall/core/records/stored.js';
import {
  collection as collectionAt,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { throwFailure, toFailure } from './failures';

const toRecord = (workspaceId, snapshot) =>
  snapshot.exists() ? fromStored(workspaceId, snapshot.id, snapshot.data()) : null;
const toRecords = (workspaceId, docs) => docs.map((each) => toRecord(workspaceId, each));
const toAlerts = ({ docs }) => docs.map((each) => toRecord(each.get('workspaceId'), each));

function toWorkspace(membership) {
  const { workspaceId, workspaceName, role } = membership.data();
  return { id: workspaceId, name: workspaceName, role };
}

const listen = (source, onNext, onFailure) =>
  onSnapshot(source, { includeMetadataChanges: true }, onNext, (error) =>
    onFailure?.(toFailure(error)),
  );

// Offline, Firestore answers from its own empty cache. That must never read as "there is nothing".
const listenToServer = (source, onNext, onFailure) =>
  listen(source, (snapshot) => !snapshot.metadata.fromCache && onNext(snapshot), onFailure);

/** Every `watch…` returns the function that stops it. */
export function createRecordReads(db) {
  const recordAt = ({ workspaceId, collection, id }) =>
    doc(db, recordPath(workspaceId, collection, id));

  function changesIn({ workspaceId, collection, since }) {
    const all = collectionAt(db, collectionPath(workspaceId, collection));
    return since ? query(all, where('updatedAt', '>=', new Date(since))) : all;
  }

  return {
    /** Firestore marks its snapshots as cached for as long as it cannot reach the server. */
    watchReachable: (userId, onReachable, onFailure) =>
      listen(
        doc(db, userPath(userId)),
        ({ metadata }) => onReachable(!metadata.fromCache),
        onFailure,
      ),

    watchProfile: (userId, onProfile, onFailure) =>
      listenToServer(
        doc(db, userPath(userId)),
        (user) => onProfile(user.data() ?? null),
        onFailure,
      ),

    watchWorkspaces: (userId, onWorkspaces, onFailure) =>
      listenToServer(
        query(collectionGroup(db, 'members'), where('userId', '==', userId)),
        ({ docs }) => onWorkspaces(docs.map(toWorkspace)),
        onFailure,
      ),

    watchMembers: (workspaceId, onMembers, onFailure) =>
      listenToServer(
        collectionAt(db, collectionPath(workspaceId, 'members')),
        ({ docs }) => onMembers(toRecords(workspaceId, docs)),
        onFailure,
      ),

    /** `complete` says that every change up to now has been handed over. */
    watchChanges: (range, onChanges, onFailure) =>
      listen(
        changesIn(range),
        (snapshot) => {
          const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
          const records = changes.map((change) => toRecord(range.workspaceId, change.doc));
          onChanges({ records, complete: !snapshot.metadata.fromCache });
        },
        onFailure,
      ),

    async fetchChanges(range) {
      const { docs } = await getDocsFromServer(changesIn(range)).catch(throwFailure);
      return toRecords(range.workspaceId, docs);
    },

    watchRecord: (address, onRecord, onFailure) =>
      listenToServer(
        recordAt(address),
        (snapshot) => onRecord(toRecord(address.workspaceId, snapshot)),
        onFailure,
      ),

    async fetchRecord(address) {
      const snapshot = await getDocFromServer(recordAt(address)).catch(throwFailure);
      return toRecord(address.workspaceId, snapshot);
    },

    watchAlerts: (userId, onAlerts) =>
      listenToServer(collectionAt(db, alertsPath(userId)), (alerts) => onAlerts(toAlerts(alerts))),

    fetchAlerts: (userId) =>
      getDocsFromServer(collectionAt(db, alertsPath(userId))).then(toAlerts, throwFailure),

    /** On a phone Firestore does not hear that the network is back, and waits up to a minute. */
    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
