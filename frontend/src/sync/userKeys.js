/** The same in every format. upgradeStorage.js changes the values in place. */
const ROOT = 'leafwall/v1/';
/** AsyncStorage's multiGet takes time in the square of its number of keys. */
const KEYS_PER_READ = 200;

/** JSON values in AsyncStorage under one prefix. Once closed it writes nothing more. */
function keySpace(storage, prefix, isParentOpen = () => true) {
  let closed = false;
  const isOpen = () => !closed && isParentOpen();
  const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function writeAll(pairs) {
    if (!isOpen() || pairs.length === 0) return;
    await storage.multiSet(pairs.map(([name, value]) => [prefix + name, JSON.stringify(value)]));
  }

  async function removeAll(names) {
    if (!isOpen() || names.length === 0) return;
    await storage.multiRemove(names.map((name) => prefix + name));
  }

  return {
    isOpen,
    writeAll,
    removeAll,
    within: (folder) => keySpace(storage, `${prefix}${folder}/`, isOpen),
    read: async (name) => JSON.parse(await storage.getItem(prefix + name)),
    write: (name, value) => writeAll([[name, value]]),
    remove: (name) => removeAll([name]),
    names: async () => (await listKeys()).map((key) => key.slice(prefix.length)),

    /** Every value, in no particular order. */
    async readAll() {
      const keys = await listKeys();
      const values = [];
      while (keys.length > 0) {
        const rows = await storage.multiGet(keys.splice(0, KEYS_PER_READ));
        values.push(...rows.map(([, text]) => JSON.parse(text)));
      }
      // iOS still lists a key whose removal was cut short.
      return values.filter((value) => value !== null);
    },

    close() {
      closed = true;
    },

    /** Closes first, so that an answer still on its way cannot put anything back. */
    async wipe() {
      closed = true;
      const keys = await listKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}

export const phoneKeys = (storage) => keySpace(storage, `${ROOT}phone/`);
export const userKeys = (storage, userId) => keySpace(storage, `${ROOT}users/${userId}/`);

/** The user's files, as a path inside the document folder. */
export const userFolder = (userId) => `${ROOT}users/${userId}`;
