/** AsyncStorage for one test phone. */
export function createMemoryStorage() {
  const items = new Map();
  const read = (key) => items.get(key) ?? null;
  return {
    getItem: async (key) => read(key),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Every key and value, for checking what has left the phone. */
export const storedText = async (storage) =>
  (await storage.multiGet(await storage.getAllKeys())).join();
