import { collectionPath, recordPath, userPath } from '@leafwall/core/records/paths.js';
import { fromStored } from '@leafwall/core/records/stored.js';
import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';
import {
  collection as collectionAt,
  collectionGroup,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { answerTo } from './deadline';
import { toFailure } from './failures';

/** A full answer can be a megabyte, which takes long on a weak signal. */
const FULL_FETCH_MS = 3 * 60 * 1000;

const toRecord = (workspaceId, snapshot) =>
  snapshot.exists() ? fromStored(workspaceId, snapshot) : null;
const toRecords = (workspaceId, docs) => docs.map((each) => toRecord(workspaceId, each));

/** The exact place of the last record of a full answer. Null if the answer had room for more. */
function endOf(snapshot) {
  if (snapshot.size < RECORDS_PER_FETCH) return null;
  const last = snapshot.docs.at(-1);
  const stamp = last.get('updatedAt');
  const { seconds, nanoseconds } = stamp;
  return { id: last.id, updatedAt: stamp.toDate().toISOString(), seconds, nanoseconds };
}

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

  const recordsIn = ({ workspaceId, collection }) =>
    collectionAt(db, collectionPath(workspaceId, collection));

  // Records that were written together share their `updatedAt`, so the id settles their order.
  const changesIn = ({ since, after, ...source }) =>
    query(
      recordsIn(source),
      ...(since ? [where('updatedAt', '>=', new Date(since))] : []),
      orderBy('updatedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)] : []),
      limit(RECORDS_PER_FETCH),
    );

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

    async fetchOwner(workspaceId) {
      const members = recordsIn({ workspaceId, collection: 'members' });
      const { docs } = await answerTo(
        getDocsFromServer(query(members, where('role', '==', 'owner'))),
      );
      const { displayName, email } = docs[0].data();
      return { displayName, email };
    },

    /** `complete` says that every change has been handed over, from now back to `end`. */
    watchChanges: (range, onChanges, onFailure) =>
      listen(
        changesIn(range),
        (snapshot) => {
          const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
          const records = changes.map((change) => toRecord(range.workspaceId, change.doc));
          onChanges({ records, complete: !snapshot.metadata.fromCache, end: endOf(snapshot) });
        },
        onFailure,
      ),

    async fetchChanges(range) {
      const snapshot = await answerTo(getDocsFromServer(changesIn(range)), FULL_FETCH_MS);
      return { records: toRecords(range.workspaceId, snapshot.docs), end: endOf(snapshot) };
    },

    async fetchForPlot({ plotId, ...source }) {
      const ofPlot = query(recordsIn(source), where('plotId', '==', plotId));
      const { docs } = await answerTo(getDocsFromServer(ofPlot), FULL_FETCH_MS);
      return toRecords(source.workspaceId, docs);
    },

    watchRecord: (address, onRecord, onFailure) =>
      listenToServer(
        recordAt(address),
        (snapshot) => onRecord(toRecord(address.workspaceId, snapshot)),
        onFailure,
      ),

    async fetchRecord(address) {
      const snapshot = await answerTo(getDocFromServer(recordAt(address)));
      return toRecord(address.workspaceId, snapshot);
    },

    /** On a phone Firestore does not hear that the network is back, and waits up to a minute. */
    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
