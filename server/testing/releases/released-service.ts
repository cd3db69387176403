import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { digest } from '../../src/platform/digest';
import { STORED_AT, type RecordedCall } from './recording';

export const ADMIN_PHONE = '+79990000000';

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: { id: string; phone: string };
}

/** Makes a call as it goes over the wire, so that it owes nothing to today's contract. */
export function inject(
  app: FastifyInstance,
  { request, headers, body }: Pick<RecordedCall, 'request' | 'headers' | 'body'>,
): Promise<LightMyRequestResponse> {
  const [method, path] = request.split(' ') as [InjectOptions['method'], string];
  return app.inject({ method, url: `/api${path}`, headers, body });
}

export function answerOf(response: LightMyRequestResponse) {
  const isJson = String(response.headers['content-type']).includes('json');
  return isJson ? response.json() : digest(response.rawPayload);
}

/** The server of another checkout, on a data folder and a clock that stands still. */
export class ReleasedService {
  now = STORED_AT;
  lastCode = '';
  calls: RecordedCall[] = [];
  private app!: FastifyInstance;
  private closeEngine!: () => Promise<void>;

  constructor(
    private readonly checkout: string,
    private readonly dataFolder: string,
  ) {}

  load(file: string) {
    return import(pathToFileURL(join(this.checkout, 'server', file)).href);
  }

  async start(): Promise<void> {
    const { openEmbeddedEngine } = await this.load('src/database/embedded-engine.ts');
    const { storedSecret } = await this.load('src/platform/data-folder.ts');
    const { buildApp } = await this.load('src/app.ts');
    const { db, changes, close } = await openEmbeddedEngine(this.dataFolder);
    const secret = storedSecret(this.dataFolder);
    const publicUrl = 'https://stol.example';
    const settings = { demo: false, secret, adminPhone: ADMIN_PHONE, rateLimit: 1e9, publicUrl };
    this.app = buildApp({
      context: { db, changes, settings, clock: () => this.now },
      sendCode: async (_phone: string, code: string) => void (this.lastCode = code),
    });
    this.closeEngine = close;
    this.calls = [];
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.closeEngine();
  }

  /** Records the call and returns its answer, which may be a refusal. */
  async attempt(who: Session | null, request: string, body?: object, extraHeaders = {}) {
    const headers = { ...(who && { authorization: `Bearer ${who.accessToken}` }), ...extraHeaders };
    const response = await inject(this.app, { request, headers, body });
    const answer = answerOf(response);
    this.calls.push({ request, headers, body, status: response.statusCode, answer });
    return answer;
  }

  async call(...given: Parameters<ReleasedService['attempt']>) {
    const answer = await this.attempt(...given);
    if (this.calls.at(-1)!.status >= 400) throw new Error(`${given[1]}: ${answer.message}`);
    return answer;
  }

  async signIn(phone: string, name: string): Promise<Session> {
    await this.call(null, 'POST /auth/request-code', { phone, name });
    return this.call(null, 'POST /auth/verify', { phone, code: this.lastCode });
  }

  /** Quotes the cart, and returns the arguments of `call` that order it. */
  async submit(
    who: Session,
    key: string,
    cart: object,
    address: object = { street: 'Красная', house: '1' },
  ) {
    const { quoteHash } = await this.call(who, 'POST /orders/quote', cart);
    const body = { ...cart, address, payMethod: 'cash', quoteHash };
    return [who, 'POST /orders', body, { 'idempotency-key': key }] as const;
  }
}
