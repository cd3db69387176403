import { HOUR, MINUTE, SECOND } from '@yuzhny-stol/contract';
import { eraseLingeringAddresses } from '../account/delete-account';
import type { Context } from '../database/context';
import { clearUnusedImages } from '../images/clear-unused';
import { rejectOverdueOrders } from '../orders/move-order';
import { clearOldRecords } from './clear-old-records';
import { tendEmbeddedDatabase } from './tend-embedded-database';

export interface Job {
  name: string;
  every: number;
  run(context: Context): Promise<void>;
}

/** Each finds its work in the database, so a restart or a second process changes nothing. */
export const jobs: Job[] = [
  { name: 'reject overdue orders', every: 2 * SECOND, run: rejectOverdueOrders },
  { name: 'erase lingering addresses', every: MINUTE, run: eraseLingeringAddresses },
  { name: 'clear old records', every: 10 * MINUTE, run: clearOldRecords },
  { name: 'clear unused pictures', every: 6 * HOUR, run: clearUnusedImages },
];

export const embeddedJobs: Job[] = [
  ...jobs,
  { name: 'vacuum and checkpoint', every: MINUTE, run: tendEmbeddedDatabase },
];
