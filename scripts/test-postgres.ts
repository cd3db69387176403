// Runs the server's tests on a throwaway PostgreSQL, where transactions really race.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { startPostgres } from '../server/testing/throwaway-postgres';
import { root } from './project';

const postgres = await startPostgres({ fsync: 'off', max_connections: 200 });
const tests = spawn('npm', ['test', '--', ...process.argv.slice(2)], {
  cwd: join(root, 'server'),
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  stdio: 'inherit',
});
// Ctrl-C reaches the tests too. Outliving them lets the data be removed.
process.on('SIGINT', () => undefined);
const [status] = await once(tests, 'exit');
await postgres.remove();
process.exitCode = status ?? 1;
