import { delMany, entries, keys, set } from 'idb-keyval';
import type { plainStorage } from './plain-storage';

/** IndexedDB, since localStorage holds only 2.5 to 5 million characters and blocks as it writes. */
export const bulkStorage: typeof plainStorage = {
  write: set,

  remove: delMany,

  readUnder: async (prefix) =>
    (await entries<string, string>()).filter(([key]) => key.startsWith(prefix)),

  removeUnder: async (prefix) =>
    delMany((await keys<string>()).filter((key) => key.startsWith(prefix))),
};
