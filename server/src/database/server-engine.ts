import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../platform/paths';
import { ChangeFeed, CHANGES_CHANNEL } from './change-feed';
import { drizzleOptions, type Engine } from './engine';

export async function openServerEngine(connectionString: string): Promise<Engine> {
  const pool = new pg.Pool({ connectionString });
  const db = drizzle(pool, drizzleOptions);
  await migrate(db, { migrationsFolder });

  const listener = new pg.Client({ connectionString });
  // PostgreSQL delivers pending announcements before it finishes answering a query.
  const changes = new ChangeFeed(async () => void (await listener.query('select')));
  listener.on('notification', ({ payload = '*' }) => changes.announce(payload));
  await listener.connect();
  await listener.query(`listen ${CHANGES_CHANNEL}`);
  return { db, changes, close: async () => void (await Promise.all([listener.end(), pool.end()])) };
}
