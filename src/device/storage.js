// The default store, unlike a named one, is kept out of iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

// Before Android 12, SQLite refuses a statement with more than 999 values.
const BATCH_KEYS = 500;

const inBatches = (keys, run) =>
  Promise.all(
    Array.from({length: Math.ceil(keys.length / BATCH_KEYS)}, (_, batch) =>
      run(keys.slice(batch * BATCH_KEYS, (batch + 1) * BATCH_KEYS)),
    ),
  );

export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const found = await inBatches(keys, some => AsyncStorage.getMany(some));
    return Object.assign({}, ...found);
  },
  removeMany: keys => inBatches(keys, some => AsyncStorage.removeMany(some)),
};
