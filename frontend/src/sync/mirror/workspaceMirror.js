import { collectionsWhere } from '@leafwall/core/records/kinds.js';
import { openCollectionMirror } from './collectionMirror';

const HOME_COLLECTIONS = ['deletions', ...collectionsWhere(({ copied }) => copied === 'first')];
const OTHER_COLLECTIONS = collectionsWhere(({ copied }) => !copied);
const LIVE_COLLECTIONS = collectionsWhere(({ copied }) => copied === 'whenOpened');

/** The phone's copy of one workspace. `publish(name, fields)` updates a part for the screens. */
export function createWorkspaceMirror({
  services,
  keys,
  workspaceId,
  publish,
  mediaFiles,
  drafts,
}) {
  const opened = new Map();

  function open(collection) {
    if (!opened.has(collection)) opened.set(collection, load(collection));
    return opened.get(collection);
  }

  async function load(collection) {
    const place = { services, keys: keys.within(collection), source: { workspaceId, collection } };
    if (collection === 'deletions') {
      return openCollectionMirror({ ...place, isDeleted: () => false, onChange: applyDeletions });
    }
    const tombstones = await open('deletions');
    const hasTombstone = (name, id) => tombstones.get(id)?.collection === name;
    return openCollectionMirror({
      ...place,
      isDeleted: ({ id, plotId }) => hasTombstone(collection, id) || hasTombstone('plots', plotId),
      onChange: (table) => publish(collection, table),
    });
  }

  // A collection that is not open yet drops its deleted records as it opens.
  async function applyDeletions({ records: allTombstones }, tombstones) {
    if (allTombstones.size > 0) await drafts.removeWhere((id) => allTombstones.has(id));
    if (tombstones.length === 0) return;
    const collections = [...opened.keys()].filter((name) => name !== 'deletions');
    await Promise.all(collections.map(async (name) => (await open(name)).dropDeleted()));
    await keys.removeAll(
      tombstones.flatMap(({ id }) => LIVE_COLLECTIONS.map((name) => `${name}/${id}`)),
    );
    await Promise.all(tombstones.map(mediaFiles.forgetRecord));
  }

  /** Listens to every collection, those of the home screen first. Returns its stop. */
  function watch(onFailure) {
    const stops = [];
    let stopped = false;

    async function watchUntilAnswered(collection) {
      const mirror = await open(collection);
      if (stopped) return;
      await new Promise((onAnswer) => stops.push(mirror.watch({ onAnswer, onFailure })));
    }

    async function homeFirst(step) {
      await Promise.all(HOME_COLLECTIONS.map(step));
      await Promise.all(OTHER_COLLECTIONS.map(step));
    }

    // Storage is read on its own, since the server may never answer.
    homeFirst(open).catch(onFailure);
    homeFirst(watchUntilAnswered).catch(onFailure);
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  }

  function watchRecord(collection, id) {
    const name = `${collection}/${id}`;
    const stored = keys.read(name).then((record) => publish(name, { record }));
    async function receive(record) {
      await stored;
      publish(name, { record, answered: true });
      await keys.write(name, record);
    }
    const giveUp = () => publish(name, { answered: true });
    return services.records.watchRecord({ workspaceId, collection, id }, receive, giveUp);
  }

  async function wipe() {
    keys.close();
    const plots = await open('plots');
    await drafts.removeWhere((id) => id === workspaceId || plots.get(id));
    await keys.wipe();
  }

  return {
    open,
    watch,
    watchRecord,
    wipe,
    accept: async (collection, records) => (await open(collection)).accept(records),
    fetchOnce: () =>
      Promise.all(
        [...HOME_COLLECTIONS, ...OTHER_COLLECTIONS].map(async (name) =>
          (await open(name)).fetchOnce(),
        ),
      ),
  };
}
