import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { buildApp } from '../app';
import { textedCodes } from '../auth/texted-codes';
import { readEnvironment, settingsFrom } from './environment';
import { createLogger } from './logging';

const server = useTestServer();

test.each([
  ['127.0.0.1', undefined, [200, 200, 200], 0],
  ['::1', undefined, [200, 200, 200], 0],
  ['10.0.0.1', undefined, [200, 429, 429], 1],
  ['10.0.0.1', '10.0.0.0/8', [200, 200, 200], 0],
  ['127.0.0.1', 'none', [200, 429, 429], 1],
])(
  'three clients through %s with TRUST_PROXY=%s get %j, with %i warnings',
  async (remoteAddress, TRUST_PROXY, expected, warnings) => {
    const lines: string[] = [];
    const settings = settingsFrom(readEnvironment({ TRUST_PROXY, RATE_LIMIT: '1' }), 'secret');
    const app = buildApp({
      context: { ...server.context, settings },
      codes: textedCodes(server.sendCode),
      logger: createLogger('warn', { write: (line) => void lines.push(line) }),
    });
    await app.inject({ url: '/api/cities', remoteAddress: '198.51.100.1' });

    const statuses = [];
    for (const client of ['192.0.2.1', '192.0.2.2', '127.0.0.2']) {
      const headers = { 'x-forwarded-for': client };
      statuses.push((await app.inject({ url: '/api/cities', remoteAddress, headers })).statusCode);
    }
    expect(statuses).toEqual(expected);
    expect(lines).toEqual(Array(warnings).fill(expect.stringContaining('TRUST_PROXY')));
  },
);
