import { planWrites } from '@leafwall/backend/services/records/planWrites.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';
import { TemporaryFailure } from '../../../frontend/src/services/TemporaryFailure';
import { compareText } from '../../../frontend/src/utils/ordering';

const placeOf = ({ updatedAt, id }) => `${updatedAt} ${id}`;

function changesIn(server, { since, after, ...source }) {
  const records = [...server.recordsOf(source).values()]
    .filter(({ updatedAt }) => updatedAt >= (since ?? ''))
    .filter((record) => !after || placeOf(record) < placeOf(after))
    .sort((a, b) => compareText(placeOf(b), placeOf(a)))
    .slice(0, RECORDS_PER_FETCH);
  const last = records[RECORDS_PER_FETCH - 1];
  return { records, end: last ? { id: last.id, updatedAt: last.updatedAt } : null };
}

/** One user's `callables`, `media` and `records` on a simulated server. */
export function connectTo(server, userId) {
  const { recordsOf, onEveryChange } = server;
  const isOnline = () => server.online && !server.usersOffline.includes(userId);
  const listen = (report) => onEveryChange(() => isOnline() && !server.snapshotsHeld && report());

  async function read(answer) {
    if (!isOnline()) throw new TemporaryFailure();
    return answer();
  }

  /** Ends as the next outcome says. Only `effects` that the server has not seen can be refused. */
  async function request(effects, apply) {
    const outcome = isOnline() ? server.outcomes.shift() : 'unreachable';
    if (outcome === 'unreachable') throw new TemporaryFailure();
    const unseen = effects.filter(
      (effect) => !server.applied.some((earlier) => earlier.opId === effect.opId),
    );
    if (outcome === 'refused' && unseen.length > 0) throw new Refusal('access.viewOnly');
    apply?.();
    server.applied.push(...unseen);
    if (outcome === 'replyLost') throw new TemporaryFailure();
  }

  async function saveRecords({ workspaceId, writes }) {
    const findStored = (collection, id) => recordsOf({ workspaceId, collection }).get(id) ?? null;
    await request(writes, () => {
      for (const { action, collection, id, fields } of planWrites(writes, { userId, findStored })) {
        if (action === 'delete') recordsOf({ workspaceId, collection }).delete(id);
        else server.put(collection, { ...fields, workspaceId, id });
      }
    });
    return { records: writes.map(({ collection, id }) => findStored(collection, id)) };
  }

  const saveDirectly = (write) => saveRecords({ workspaceId: write.workspaceId, writes: [write] });
  const startScan = ({ scanId: id }) => request([{ kind: 'start', id, opId: `start ${id}` }]);
  const calls = { saveRecords, startScan };

  function watchChanges(range, report) {
    let reported = new Set();
    let complete = false;
    if (!isOnline()) report({ records: [], complete });
    return onEveryChange(() => {
      if (!isOnline()) complete = false;
      if (!isOnline() || server.snapshotsHeld) return;
      const { records: held, end } = changesIn(server, range);
      const records = held.filter((record) => !reported.has(record));
      if (complete && records.length === 0) return;
      [reported, complete] = [new Set(held), true];
      server.recordsRead += records.length;
      report({ records, complete, end });
    });
  }

  return {
    callables: { call: (name, data) => calls[name](data) },
    media: { put: (key) => request([{ kind: 'put', key, opId: key }]) },
    records: {
      create: saveDirectly,
      update: saveDirectly,
      updateProfile: (_userId, fields) =>
        read(() => server.set({ profile: { ...server.profile, ...fields } })),

      fetchRecord: (address) => read(() => recordsOf(address).get(address.id) ?? null),
      fetchForPlot: ({ plotId, ...source }) =>
        read(() => [...recordsOf(source).values()].filter((record) => record.plotId === plotId)),
      async fetchChanges(range) {
        const answer = await read(() => changesIn(server, range));
        server.recordsFetched += answer.records.length;
        return answer;
      },
      fetchOwner: () => read(() => ({ displayName: 'Bruno', email: 'bruno@example.test' })),
      fetchAlerts: () => read(() => []),
      countRiskAlerts: () => read(() => 0),
      reconnect() {},
      watchReachable: (_userId, report) => onEveryChange(() => report(isOnline())),
      watchProfile: (_userId, report) => listen(() => report(server.profile)),
      watchWorkspaces: (_userId, report) => listen(() => report(server.workspaces)),
      watchChanges,
    },
  };
}
