import type { KeyValueStorage } from '../device/types';

/** Returns a view of `storage` that holds only the keys under `prefix`. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const scope = `${prefix}/`;
  return {
    getItem: (key) => storage.getItem(scope + key),
    setItem: (key, value) => storage.setItem(scope + key, value),
    removeItems: (keys) => storage.removeItems(keys.map((key) => scope + key)),
    getAllKeys: async () => {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(scope)).map((key) => key.slice(scope.length));
    },
  };
}

/** The storage of one member on one server. `v1` is the format version of everything in it. */
export function createMemberStorage(
  storage: KeyValueStorage,
  serverUrl: string,
  memberId: string,
): KeyValueStorage {
  return createScopedStorage(storage, `v1/members/${encodeURIComponent(serverUrl)}/${memberId}`);
}
