import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PreferencesAdapter} from '../../../types/adapters/storage';

/** The library's default store, which iOS excludes from backups as it does the database. */
export const preferencesAdapter: PreferencesAdapter = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  clearItems: () => AsyncStorage.clear(),
};
