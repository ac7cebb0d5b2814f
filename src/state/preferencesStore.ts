import { z } from 'zod';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../device/types';

/** Settings of this device, shared by everyone who signs in on it. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'zh';
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: 'system' };

const storedPreferencesSchema = z
  .object({
    appearance: z.enum(['system', 'light', 'dark']),
    language: z.enum(['system', 'en', 'zh']),
  })
  .catch(DEFAULT_PREFERENCES);

/** Resolves once the stored values are loaded. `setState` returns the promise of its write. */
export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const store = createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'v1/preferences',
      skipHydration: true,
      merge: (stored) => storedPreferencesSchema.parse(stored),
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: (key) => storage.removeItems([key]),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
