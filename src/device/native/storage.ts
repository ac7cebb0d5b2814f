import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

const database = createAsyncStorage('hearthleaf');

export const storage: KeyValueStorage = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItems: (keys) => database.removeMany(keys),
  getAllKeys: () => database.getAllKeys(),
};
