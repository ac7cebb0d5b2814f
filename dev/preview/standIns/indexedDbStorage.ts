import type { KeyValueStorage } from '../../../src/device/types';
import { openDatabase, runTransaction } from './indexedDb';

/** Uses IndexedDB because a family's cache can exceed the quota of `localStorage`. */
export async function openIndexedDbStorage(databaseName: string): Promise<KeyValueStorage> {
  const database = await openDatabase(databaseName);
  return {
    async getItem(key) {
      const request = await runTransaction(database, 'readonly', (store) => store.get(key));
      return typeof request.result === 'string' ? request.result : null;
    },
    async setItem(key, value) {
      await runTransaction(database, 'readwrite', (store) => store.put(value, key));
    },
    async removeItems(keys) {
      await runTransaction(database, 'readwrite', (store) => keys.map((key) => store.delete(key)));
    },
    async getAllKeys() {
      const request = await runTransaction(database, 'readonly', (store) => store.getAllKeys());
      return request.result.filter((key) => typeof key === 'string');
    },
  };
}
