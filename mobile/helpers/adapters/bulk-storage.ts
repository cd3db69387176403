/** For megabytes. A phone's plain storage holds them, given `plugins/with-roomy-storage.js`. */
export { plainStorage as bulkStorage } from './plain-storage';
