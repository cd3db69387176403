import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fromMoscowClock } from '@yuzhny-stol/contract';
import { test as base } from './fixtures';

interface ClockedService {
  url: string;
  /** Sets the server's clock to a Moscow time such as `2027-03-05T23:58`, from which it runs on. */
  setClock(time: string): Promise<void>;
}

/** For journeys that need a time of day. They get a server of their own, so others keep real time. */
export const test = base.extend<object, { service: ClockedService }>({
  service: [
    async ({}, use) => {
      const server = fork(new URL('../../server/testing/clocked-server.ts', import.meta.url), {
        execArgv: ['--import', 'tsx'],
        env: {},
      });
      const [url] = await once(server, 'message');
      process.env.E2E_API_URL = url;
      await use({
        url,
        async setClock(time) {
          server.send(fromMoscowClock(time));
          await once(server, 'message');
        },
      });
      server.disconnect();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ service }, use) => use(service.url),
});
