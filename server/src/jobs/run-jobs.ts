import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../database/context';
import type { Job } from './jobs';

/** Runs each job now and then on its interval. The result stops them, letting a run finish. */
export function runJobs(
  jobs: Job[],
  context: Context,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async ({ name, every, run }) => {
    while (!signal.aborted) {
      await run(context).catch((err: unknown) => log.error({ err, job: name }, 'job failed'));
      await pause(every, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
