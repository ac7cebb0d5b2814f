import type { KeyValueStorage } from '../../../src/device/types';

const storeName = 'items';

function openDatabase(databaseName: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error(`Cannot open ${databaseName}`));
  });
}

/** Resolves with the result of `operation` once its transaction has committed. */
function runTransaction<Result>(
  database: IDBDatabase,
  mode: IDBTransactionMode,
  operation: (store: IDBObjectStore) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(storeName, mode);
    const result = operation(transaction.objectStore(storeName));
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () =>
      reject(transaction.error ?? new Error(`A ${mode} transaction of ${database.name} aborted`));
  });
}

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
