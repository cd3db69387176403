import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { printed } from './server-process';
import { freePort, unprivilegedUser } from './throwaway-postgres';

/** PgBouncer in session mode, and otherwise as it comes, in front of the given database. */
export async function startPgBouncer(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'yuzhny-stol-pgbouncer-'));
  chmodSync(folder, 0o755);
  const settings = `[databases]
* = host=${url.hostname} port=${url.port}
[pgbouncer]
pool_mode = session
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = users
`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings, { mode: 0o644 });
  writeFileSync(join(folder, 'users'), `"${url.username}" "${url.password}"\n`, { mode: 0o644 });
  // Debian keeps it in sbin, which is not on every user's PATH.
  const env = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
  const pooler = spawn('pgbouncer', ['pgbouncer.ini'], { ...unprivilegedUser(), cwd: folder, env });
  await printed(pooler, /process up/).catch((cause: unknown) => {
    throw new Error('PgBouncer did not start. To install it: apt-get install pgbouncer', { cause });
  });
  url.port = String(port);
  return {
    url: url.href,
    async stop(): Promise<void> {
      if (pooler.kill('SIGKILL')) await once(pooler, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
