import type { AddressInfo } from 'node:net';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { buildApp } from '../app';
import type { CodeSender } from '../auth/codes';
import type { Context } from '../database/context';
import type { Engine } from '../database/engine';
import { jobs } from '../jobs/jobs';
import { runJobs } from '../jobs/run-jobs';
import { webBuildFolder } from '../platform/paths';
import type { Environment } from '../platform/environment';

/** Listens until the process is told to stop. Returns the port. */
export async function serve(
  environment: Environment,
  engine: Engine,
  context: Context,
  sendCode: CodeSender,
): Promise<number> {
  const logger = pino({ level: environment.LOG_LEVEL ?? 'warn' });
  const app = buildApp({ context, sendCode, logger, webBuild: webBuildFolder });
  await app.listen({ host: environment.HOST, port: environment.PORT });
  const stopJobs = runJobs(jobs, context, logger);
  closeWithGrace({ logger }, async () => {
    await Promise.all([app.close(), stopJobs()]);
    await engine.close();
  });
  return (app.server.address() as AddressInfo).port;
}
