import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { endpoints, SECOND, type Endpoint, type EndpointResult } from '@yuzhny-stol/contract';
import { ServerProcess } from '../../server/testing/server-process';

export const ADMIN_PHONE = '+79990000000';
const GIVE_UP_AFTER = 120 * SECOND;

export interface Call {
  token?: string;
  id?: string;
  query?: Record<string, string>;
  body?: object;
  key?: string;
}

/** Real server processes, called as the app calls them: a request that fails is sent again. */
export class Service {
  /** Requests that met a dead process, and requests that were answered with 503. */
  readonly retried = { cut: 0, unavailable: 0 };
  private readonly processes: ServerProcess[] = [];
  private readonly origins: string[] = [];
  private readonly codes = new Map<string, string>();
  private turn = 0;
  private readonly gateway = createServer(async (request, response) => {
    const { phone, code } = (await json(request)) as { phone: string; code: string };
    this.codes.set(phone, code);
    response.end();
  });

  constructor(private readonly settings: Record<string, string>) {}

  async open(processes: number): Promise<void> {
    await once(this.gateway.listen(0, '127.0.0.1'), 'listening');
    await Promise.all(Array.from({ length: processes }, (_, index) => this.start(index)));
  }

  async close(): Promise<void> {
    await Promise.all(this.processes.map((each) => each.stop()));
    this.gateway.close();
  }

  /** Kills a process with SIGKILL, and starts the next without waiting for it to go. */
  async killAndStart(index: number): Promise<void> {
    void this.processes[index]?.stop('SIGKILL');
    await this.start(index);
  }

  async signIn(phone: string): Promise<string> {
    await this.call(endpoints.requestCode, { body: { phone, name: 'Проверка' } });
    const body = { phone, code: this.codes.get(phone) };
    return (await this.call(endpoints.verifyCode, { body })).accessToken;
  }

  async call<E extends Endpoint>(endpoint: E, call: Call): Promise<EndpointResult<E>> {
    const deadline = Date.now() + GIVE_UP_AFTER;
    while (Date.now() < deadline) {
      const answer = await this.send(endpoint, call).catch(() => undefined);
      if (answer && answer.status < 300) return JSON.parse(answer.text);
      if (answer && answer.status !== 503) {
        throw new Error(`${endpoint.path} answered ${answer.status}: ${answer.text}`);
      }
      this.retried[answer ? 'unavailable' : 'cut'] += 1;
      await pause(100);
    }
    throw new Error(`${endpoint.path} got no answer`);
  }

  private async send(
    { method, path }: Endpoint,
    { token, id = '', query, body, key }: Call,
  ): Promise<{ status: number; text: string }> {
    const origin = this.origins[this.turn++ % this.origins.length];
    const response = await fetch(
      `${origin}/api${path.replace(':id', id)}?${new URLSearchParams(query)}`,
      {
        method,
        headers: { authorization: `Bearer ${token}`, ...(key && { 'idempotency-key': key }) },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(15 * SECOND),
      },
    );
    return { status: response.status, text: await response.text() };
  }

  private async start(index: number): Promise<void> {
    const started = new ServerProcess(['start'], {
      ...this.settings,
      // It keeps its port, so that no request goes to one that has passed to another program.
      PORT: new URL(this.origins[index] ?? 'http://127.0.0.1:0').port,
      ADMIN_PHONE,
      CODE_GATEWAY_URL: `http://127.0.0.1:${(this.gateway.address() as AddressInfo).port}`,
      RATE_LIMIT: '100000000',
      LOG_LEVEL: 'silent',
    });
    this.processes[index] = started;
    this.origins[index] = await started.origin();
  }
}
