import { Refusal } from '@leafwall/core/records/Refusal.js';
import { RECORDS_PER_FETCH } from '../../../frontend/src/sync/mirror/backlog';
import { TemporaryFailure } from '../../../frontend/src/services/TemporaryFailure';
import { compareText } from '../../../frontend/src/utils/ordering';

const PROFILE = {
  displayName: 'Ada',
  orgType: 'farmer',
  language: null,
  units: 'metric',
  riskAlerts: true,
};

const placeOf = ({ updatedAt, id }) => `${updatedAt} ${id}`;

/**
 * The server in memory, for tests that must decide what becomes of each request. The next requests
 * end as `outcomes` says ('ok', 'unreachable', 'replyLost' or 'refused'), and `applied` lists what
 * took effect. The real server's side of each promise is tested on the emulators.
 */
export function createSimulatedServer() {
  const collections = new Map();
  const listeners = new Set();
  let nowMs = Date.parse('2026-06-01T08:00:00Z');

  const server = {
    online: true,
    snapshotsHeld: false,
    outcomes: [],
    applied: [],
    recordsRead: 0,
    recordsFetched: 0,
    profile: PROFILE,
    workspaces: [{ id: 'home', name: 'Home farm', role: 'owner' }],
    list: (collection, workspaceId = 'home') => [
      ...recordsOf({ workspaceId, collection }).values(),
    ],
    wait: (waitMs) => (nowMs += waitMs),
    now: () => new Date(nowMs).toISOString(),

    set(changes) {
      Object.assign(server, changes);
      listeners.forEach((listener) => listener());
    },

    put(collection, { workspaceId = 'home', ...fields }) {
      const records = recordsOf({ workspaceId, collection });
      server.wait(1);
      records.set(fields.id, {
        ...records.get(fields.id),
        ...fields,
        workspaceId,
        updatedAt: server.now(),
      });
      server.set({});
    },

    remove(collection, { workspaceId = 'home', id }) {
      const { plotId = id } = recordsOf({ workspaceId, collection }).get(id) ?? {};
      recordsOf({ workspaceId, collection }).delete(id);
      server.put('deletions', { workspaceId, id, collection, plotId });
    },
  };

  function recordsOf({ workspaceId, collection }) {
    const path = `${workspaceId}/${collection}`;
    if (!collections.has(path)) collections.set(path, new Map());
    return collections.get(path);
  }

  function changesIn({ since, after, ...source }) {
    const records = [...recordsOf(source).values()]
      .filter(({ updatedAt }) => updatedAt >= (since ?? ''))
      .filter((record) => !after || placeOf(record) < placeOf(after))
      .sort((a, b) => compareText(placeOf(b), placeOf(a)))
      .slice(0, RECORDS_PER_FETCH);
    const last = records[RECORDS_PER_FETCH - 1];
    return { records, end: last ? { id: last.id, updatedAt: last.updatedAt } : null };
  }

  function onEveryChange(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listeners.has(listener) && listener());
    return () => listeners.delete(listener);
  }
  const listen = (tell) => onEveryChange(() => server.online && !server.snapshotsHeld && tell());

  async function read(answer) {
    if (!server.online) throw new TemporaryFailure();
    return answer();
  }

  /** A request with a `receipt` that the server has seen before changes nothing. */
  async function request(receipt, effect, apply) {
    const outcome = server.online ? server.outcomes.shift() : 'unreachable';
    if (outcome === 'unreachable') throw new TemporaryFailure();
    if (!server.applied.some((earlier) => earlier.receipt === receipt)) {
      if (outcome === 'refused') throw new Refusal('access.viewOnly');
      apply?.();
      server.applied.push({ receipt, ...effect });
    }
    if (outcome === 'replyLost') throw new TemporaryFailure();
  }

  const create = ({ workspaceId, collection, id, ownerId, fields }) =>
    request(`create ${id}`, { kind: 'create', id, fields }, () =>
      server.put(collection, { workspaceId, id, ownerId, ...fields }),
    );

  const update = ({ workspaceId, collection, id, opId }, fields) =>
    request(opId, { kind: 'update', id, fields }, () => {
      if (!recordsOf({ workspaceId, collection }).has(id)) throw new Refusal('access.gone');
      server.put(collection, { workspaceId, id, ...fields });
    });

  const functions = {
    updateRecord: (data) => update(data, data.changes),
    deleteRecord: ({ collection, workspaceId, id }) =>
      request(`remove ${id}`, { kind: 'remove', id }, () =>
        server.remove(collection, { workspaceId, id }),
      ),
    startScan: ({ scanId: id }) => request(`start ${id}`, { kind: 'start', id }),
  };

  server.services = {
    callables: { call: (name, data) => functions[name](data) },
    media: { prepare: async () => {}, put: (key) => request(key, { kind: 'put', key }) },
    records: {
      create,
      createAll: (writes) => Promise.all(writes.map(create)),
      update: (write) => update(write, write.fields),
      updateProfile: (_userId, fields) =>
        read(() => server.set({ profile: { ...server.profile, ...fields } })),

      fetchRecord: (address) => read(() => recordsOf(address).get(address.id) ?? null),
      fetchRecords: ({ ids, ...source }) => read(() => ids.map((id) => recordsOf(source).get(id))),
      async fetchChanges(range) {
        const answer = await read(() => changesIn(range));
        server.recordsFetched += answer.records.length;
        return answer;
      },
      fetchAlerts: () => read(() => []),
      reconnect() {},
      watchReachable: (_userId, tell) => onEveryChange(() => tell(server.online)),
      watchProfile: (_userId, tell) => listen(() => tell(server.profile)),
      watchWorkspaces: (_userId, tell) => listen(() => tell(server.workspaces)),

      watchChanges(range, tell) {
        let told = new Set();
        let complete = false;
        if (!server.online) tell({ records: [], complete });
        return onEveryChange(() => {
          if (!server.online) complete = false;
          if (!server.online || server.snapshotsHeld) return;
          const { records: held, end } = changesIn(range);
          const records = held.filter((record) => !told.has(record));
          if (complete && records.length === 0) return;
          [told, complete] = [new Set(held), true];
          server.recordsRead += records.length;
          tell({ records, complete, end });
        });
      },
    },
  };
  return server;
}
