import { sampleFields } from '../sampleRecords.mjs';
import { connectTo } from './simulatedConnection';

const PROFILE = {
  displayName: 'Ada',
  orgType: 'farmer',
  language: null,
  units: 'metric',
  riskAlerts: true,
};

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
    usersOffline: [],
    snapshotsHeld: false,
    outcomes: [],
    applied: [],
    recordsRead: 0,
    recordsFetched: 0,
    profile: PROFILE,
    workspaces: [{ id: 'home', name: 'Home farm', role: 'owner' }],
    list: (collection, workspaceId = 'home') => [
      ...server.recordsOf({ workspaceId, collection }).values(),
    ],
    wait: (waitMs) => (nowMs += waitMs),
    now: () => new Date(nowMs).toISOString(),
    servicesFor: (userId) => connectTo(server, userId),

    recordsOf({ workspaceId, collection }) {
      const path = `${workspaceId}/${collection}`;
      if (!collections.has(path)) collections.set(path, new Map());
      return collections.get(path);
    },

    /** Calls the listener soon, and after every change. Returns its stop. */
    onEveryChange(listener) {
      listeners.add(listener);
      Promise.resolve().then(() => listeners.has(listener) && listener());
      return () => listeners.delete(listener);
    },

    set(changes) {
      Object.assign(server, changes);
      listeners.forEach((listener) => listener());
    },

    put(collection, { workspaceId = 'home', ...fields }) {
      const records = server.recordsOf({ workspaceId, collection });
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
      const records = server.recordsOf({ workspaceId, collection });
      const { plotId = id } = records.get(id) ?? {};
      records.delete(id);
      server.put('deletions', { workspaceId, id, collection, plotId });
    },
  };
  return server;
}
