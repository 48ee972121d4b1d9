import { setImmediate } from 'node:timers/promises';
import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { createMemoryNotifier } from '../../../dev/stand-ins/memoryNotifier';
import { steadyNetwork } from '../../../dev/stand-ins/steadyNetwork';
import { createErrorLog } from '../../../frontend/src/services/createErrorLog';
import { createStores } from '../../../frontend/src/sync/session/createStores';
import { visibleList } from '../../../frontend/src/sync/visibleRecords';
import { createMemoryStorage, storedText } from '../phone/memoryStorage';
import { sampleFields } from '../sampleRecords.mjs';

/** Nothing in the simulation waits on a timer or a socket, so one turn of the loop finishes it. */
export const settle = () => setImmediate();

function createMemoryFiles() {
  const paths = new Set();
  return {
    paths,
    keep: async (_uri, path) => void paths.add(path),
    exists: async (path) => paths.has(path),
    uriOf: async (path) => path,
    remove: async (folder) =>
      paths.forEach((path) => `${path}/`.startsWith(`${folder}/`) && paths.delete(path)),
  };
}

/** Firebase Auth. While `silent` it says nothing, as when it waits on a bad signal. */
function createMemoryAccount(uid) {
  let listener;
  const account = {
    silent: false,
    user: { uid },
    currentUserId: async () => account.user?.uid ?? null,
    signOut: async () => account.become(null),
    become(user) {
      account.user = user;
      if (!account.silent) listener(user);
    },
    watch(onUser) {
      listener = onUser;
      account.become(account.user);
      return () => {};
    },
  };
  return account;
}

/** The phone's real stores, mirror and queues, with no screens, against a simulated server. */
export async function openSimulatedPhone(
  server,
  { uid = 'ada', storage = createMemoryStorage() } = {},
) {
  const waits = new Set();
  let lastId = 0;
  const clock = { now: server.now };
  const services = {
    ...server.servicesFor(uid),
    account: createMemoryAccount(uid),
    clock,
    errorLog: createErrorLog({ storage, clock, about: 'A simulated phone' }),
    files: createMemoryFiles(),
    locale: { language: 'en', units: 'metric' },
    network: steadyNetwork,
    newId: () => `${uid}-${++lastId}`,
    notifier: createMemoryNotifier(),
    storage,
    delay(waitMs, work) {
      const wait = { waitMs, work };
      waits.add(wait);
      return () => waits.delete(wait);
    },
  };

  const data = () => phone.stores.session.getState().data;
  const state = () => data().store.getState();
  const at = (collection, id) => ({ workspaceId: 'home', collection, id });
  const atHome = (change) => ({ workspaceId: 'home', ...change });
  const settled = (work) => work.finally(settle);

  const phone = {
    services,
    data,
    state,
    waitsMs: () => [...waits].map(({ waitMs }) => waitMs),
    list: (collection, workspaceId = 'home') => visibleList(state(), workspaceId, collection),
    create: (collection, { id, ...fields }, upload) =>
      settled(
        data().writer.create(
          at(collection, id),
          sampleFields(collection, { plotId: 'plot', ...fields }),
          upload,
        ),
      ),
    update: (collection, id, changes) => settled(data().writer.update(at(collection, id), changes)),
    remove: (collection, id) => settled(data().writer.remove(at(collection, id))),
    saveTogether: (changes) => settled(data().writer.saveTogether(changes.map(atHome))),
    saveEach: (changes) => settled(data().writer.saveEach(changes.map(atHome))),

    scan(id, photoCount) {
      const keys = scanPhotoKeys({ workspaceId: 'home', plotId: 'plot', id, photoCount });
      const files = keys.map((key) => ({ key, uri: 'camera', contentType: 'image/jpeg' }));
      return phone.create(
        'scans',
        { id, photoCount },
        { files, finish: { name: 'startScan', data: { scanId: id } } },
      );
    },

    storedText: () => storedText(services.storage),

    /** Lets every back-off run out. */
    async passTime() {
      const due = [...waits];
      waits.clear();
      due.forEach(({ work }) => work());
      await settle();
    },

    /** Closing saves nothing, so this is also what a killed app does. */
    async restart() {
      data().close();
      await start();
    },
  };

  async function start() {
    phone.stores = createStores(services);
    phone.stop = phone.stores.start();
    await settle();
  }

  await start();
  return phone;
}
