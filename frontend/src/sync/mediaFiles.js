import { plotPrefix, recordPrefix, workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { TemporaryFailure } from '../services/TemporaryFailure';

const prefixOf = (record) =>
  record.collection === 'plots'
    ? plotPrefix(record.workspaceId, record.id)
    : recordPrefix(record.collection, record);

/**
 * A user's media on the phone, filed by key. `unsent/` holds the only copy of what waits to be
 * uploaded. `media/` holds what has been looked at, so that it opens again with no signal.
 */
export function createMediaFiles({ files, media }, folder) {
  const unsentPath = (key) => `${folder}/unsent/${key}`;
  const keptPath = (key) => `${folder}/media/${key}`;
  const removeFolder = (path) => files.remove(path.replace(/\/$/, ''));
  const fetching = new Map();

  async function fetchInto(path, key) {
    if (await files.exists(unsentPath(key))) {
      return files.keep(await files.uriOf(unsentPath(key)), path);
    }
    return files.download(await media.getUrl(key), path).catch(() => {
      throw new TemporaryFailure('sync.downloadFailed');
    });
  }

  async function find(key) {
    const path = keptPath(key);
    if (!(await files.exists(path))) await fetchInto(path, key);
    return { path, uri: await files.uriOf(path) };
  }

  return {
    /** Two screens that want the same file share one download. */
    open(key) {
      if (!fetching.has(key)) {
        const finding = find(key).finally(() => fetching.delete(key));
        fetching.set(key, finding);
      }
      return fetching.get(key);
    },

    hold: ({ key, uri }) => files.keep(uri, unsentPath(key)),
    release: (record) => removeFolder(unsentPath(prefixOf(record))),

    async heldUri(key) {
      if (!(await files.exists(unsentPath(key)))) throw new Refusal('sync.fileLost');
      return files.uriOf(unsentPath(key));
    },

    forgetRecord: (record) => removeFolder(keptPath(prefixOf(record))),
    forgetWorkspace: (workspaceId) => removeFolder(keptPath(workspacePrefix(workspaceId))),
    forgetAll: () => removeFolder(keptPath('')),
  };
}
