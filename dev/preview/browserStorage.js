import { delMany, get, getMany, keys, setMany } from 'idb-keyval';

/** AsyncStorage in IndexedDB. Its own web build uses localStorage, which a large farm overfills. */
export const browserStorage = {
  getItem: async (key) => (await get(key)) ?? null,
  getAllKeys: keys,
  multiSet: setMany,
  multiRemove: delMany,

  async multiGet(wanted) {
    const values = await getMany(wanted);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
};
