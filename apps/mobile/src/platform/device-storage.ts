import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../dependencies';

/** Unlike `createAsyncStorage`, the default instance is excluded from iCloud backups. */
export const deviceStorage: KeyValueStorage = AsyncStorage;
