import { planWrites } from '@leafwall/backend/services/records/planWrites.js';
import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { isDeepStrictEqual } from 'node:util';
import { TemporaryFailure } from '../../../frontend/src/services/TemporaryFailure';
import { compareText } from '../../../frontend/src/utils/ordering';
import { sampleFields } from '../sampleRecords.mjs';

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

    /** The plot in which the simulated phone makes its records. */
    addPlot: () => server.put('plots', sampleFields('plots', { id: 'plot', ownerId: 'ada' })),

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
  const listen = (report) =>
    onEveryChange(() => server.online && !server.snapshotsHeld && report());

  async function read(answer) {
    if (!server.online) throw new TemporaryFailure();
    return answer();
  }

  /** Ends a request as the next outcome says. `apply` calls its argument before it changes anything. */
  async function request(apply) {
    const outcome = server.online ? server.outcomes.shift() : 'unreachable';
    if (outcome === 'unreachable') throw new TemporaryFailure();
    apply(() => {
      if (outcome === 'refused') throw new Refusal('access.viewOnly');
    });
    if (outcome === 'replyLost') throw new TemporaryFailure();
  }

  const doOnce = (effect) =>
    request((refuseIfTold) => {
      if (server.applied.some((earlier) => isDeepStrictEqual(earlier, effect))) return;
      refuseIfTold();
      server.applied.push(effect);
    });

  async function saveRecords({ workspaceId, writes }, userId) {
    const findStored = (collection, id) => recordsOf({ workspaceId, collection }).get(id) ?? null;
    await request((refuseIfTold) => {
      const steps = planWrites(writes, { userId, findStored });
      const unseen = writes.filter(
        (write) => !server.applied.some(({ opId }) => opId === write.opId),
      );
      if (unseen.length > 0) refuseIfTold();
      for (const { action, collection, id, fields } of steps) {
        if (action === 'delete') recordsOf({ workspaceId, collection }).delete(id);
        else server.put(collection, { ...fields, workspaceId, id });
      }
      server.applied.push(...unseen);
    });
    return { records: writes.map(({ collection, id }) => findStored(collection, id)) };
  }

  const saveDirectly = (write) => saveRecords({ ...write, writes: [write] }, write.ownerId);
  const functions = { saveRecords, startScan: ({ scanId: id }) => doOnce({ kind: 'start', id }) };

  server.servicesFor = (userId) => ({
    callables: { call: (name, data) => functions[name](data, userId) },
    media: { prepare: async () => {}, put: (key) => doOnce({ kind: 'put', key }) },
    records: {
      create: saveDirectly,
      update: saveDirectly,
      updateProfile: (_userId, fields) =>
        read(() => server.set({ profile: { ...server.profile, ...fields } })),

      fetchRecord: (address) => read(() => recordsOf(address).get(address.id) ?? null),
      async fetchChanges(range) {
        const answer = await read(() => changesIn(range));
        server.recordsFetched += answer.records.length;
        return answer;
      },
      fetchAlerts: () => read(() => []),
      reconnect() {},
      watchReachable: (_userId, report) => onEveryChange(() => report(server.online)),
      watchProfile: (_userId, report) => listen(() => report(server.profile)),
      watchWorkspaces: (_userId, report) => listen(() => report(server.workspaces)),

      watchChanges(range, report) {
        let reported = new Set();
        let complete = false;
        if (!server.online) report({ records: [], complete });
        return onEveryChange(() => {
          if (!server.online) complete = false;
          if (!server.online || server.snapshotsHeld) return;
          const { records: held, end } = changesIn(range);
          const records = held.filter((record) => !reported.has(record));
          if (complete && records.length === 0) return;
          [reported, complete] = [new Set(held), true];
          server.recordsRead += records.length;
          report({ records, complete, end });
        });
      },
    },
  });
  return server;
}
