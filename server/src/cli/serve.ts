import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND } from '@yuzhny-stol/contract';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { buildApp, type AppParts } from '../app';
import type { Job } from '../jobs/jobs';
import { runJobs } from '../jobs/run-jobs';
import { CommandError } from '../platform/command-error';
import type { Environment } from '../platform/environment';
import { inOurNpmScript, webBuildFolder } from '../platform/paths';

const LONGEST_SHUTDOWN = 15 * SECOND;
const parentAtStart = process.ppid;

interface Service extends AppParts {
  logger: FastifyBaseLogger;
  jobs: Job[];
  /** Called last, when no request or job is left. */
  close(): Promise<void>;
}

export function originOf(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** npm and npx pass a signal on only to their shell, which dies and would leave the server running. */
function whenNpmEnds(then: () => void): void {
  if (!inOurNpmScript() && process.env.npm_command !== 'exec') return;
  const watch = setInterval(() => {
    if (process.ppid === parentAtStart) return;
    clearInterval(watch);
    then();
  }, 200);
}

/** A repeated signal changes nothing: under npm, one Ctrl-C arrives twice. */
function stopOnSignal(log: FastifyBaseLogger, stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  const fail = (err: unknown): never => {
    log.fatal({ err }, 'stopped');
    process.exit(1);
  };
  const begin = (): void => {
    setTimeout(() => fail(new Error('Requests did not finish in time')), LONGEST_SHUTDOWN);
    stopping ??= stop().then(() => process.exit(0), fail);
  };
  // Node's own report of a crash would print the values that a database error carries.
  process.on('SIGINT', begin).on('SIGTERM', begin).on('uncaughtException', fail);
  whenNpmEnds(begin);
}

/** Listens until the process is told to stop, and then lets requests finish. */
export async function serve(
  { HOST, PORT }: Environment,
  { jobs, close, ...parts }: Service,
): Promise<{ app: FastifyInstance; port: number }> {
  const app = buildApp({ ...parts, webBuild: webBuildFolder });
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch(async ({ message }: Error) => {
    await close();
    throw new CommandError(`HOST and PORT name an address that cannot be used: ${message}`);
  });
  const stopJobs = runJobs(jobs, parts.context, parts.logger);
  stopOnSignal(parts.logger, async () => {
    // A connection that was busy at the signal would otherwise be kept alive after its answer.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), stopJobs()]);
    await close();
  });
  return { app, port: (app.server.address() as AddressInfo).port };
}
