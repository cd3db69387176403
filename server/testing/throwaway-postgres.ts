import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { printed } from './server-process';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findBinaries(): string {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((path) => existsSync(join(path, 'initdb')) && existsSync(join(path, 'postgres')));
  if (folder) return folder;
  console.error(`This needs PostgreSQL 15 or later, with initdb on the PATH. To install it:
  Debian, Ubuntu   sudo apt-get install postgresql
  macOS            brew install postgresql@17 && brew link postgresql@17`);
  process.exit(1);
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface ThrowawayPostgres {
  /** Of the database `postgres`, as its superuser. */
  url: string;
  /** Stops it as a crash would, with no checkpoint. */
  crash(): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its data. */
  remove(): Promise<void>;
}

/** A server from the installed binaries, on a free loopback port. `settings` are postgresql.conf's. */
export async function startPostgres(
  settings: Record<string, string | number> = {},
): Promise<ThrowawayPostgres> {
  const binaries = findBinaries();
  const folder = mkdtempSync(join(tmpdir(), 'yuzhny-stol-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  const initdb = '-D data -U postgres -E UTF8 -A scram-sha-256 --pwfile=password --no-sync';
  const made = spawnSync(join(binaries, 'initdb'), initdb.split(' '), options);
  if (made.status !== 0) throw made.error ?? new Error(String(made.stderr));

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  let server: ChildProcess;
  const start = async () => {
    server = spawn(join(binaries, 'postgres'), ['-D', 'data', ...flags], options);
    await printed(server, /ready to accept connections/);
  };
  const crash = async () => {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  };
  const discard = () => {
    server.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  process.once('exit', discard);
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().then(discard),
  };
}
