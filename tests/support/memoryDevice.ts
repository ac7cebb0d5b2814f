import { randomUUID } from 'node:crypto';

export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createTestClock(start = '2024-03-13T12:00:00Z') {
  let nowMs = Date.parse(start);
  return {
    getNow: () => new Date(nowMs),
    advanceBy: (durationMs) => void (nowMs += durationMs),
  };
}

/** A boolean that can be set and subscribed to, as `Connectivity` and `AppLifecycle` are. */
function createSignal(initialValue, emitsOnSubscribe) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      if (emitsOnSubscribe) listener(value);
      return () => listeners.delete(listener);
    },
  };
}

/** In-memory stand-ins for the capabilities that the data layer uses. */
export function createMemoryDevice({ fetch, clock }) {
  const secrets = new Map();
  return {
    storage: createMemoryStorage(),
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      removeSecret: async (key) => void secrets.delete(key),
    },
    connectivity: createSignal(true, true),
    lifecycle: createSignal(true, false),
    clock,
    fetch,
    createUuid: randomUUID,
    getDeviceName: () => 'Test phone',
  };
}
