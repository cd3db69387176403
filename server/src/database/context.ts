import type { Clock } from '../platform/clock';
import type { Settings } from '../platform/settings';
import type { ChangeFeed } from './change-feed';
import type { Database } from './engine';

/** All that the server's functions need of the outside world. */
export interface Context {
  db: Database;
  changes: ChangeFeed;
  clock: Clock;
  settings: Settings;
}
