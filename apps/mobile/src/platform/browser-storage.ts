import type { KeyValueStorage } from '../dependencies';

/** The methods are async so that blocked storage, which throws on access, rejects instead. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
