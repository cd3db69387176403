import { endpoints, fromMoscowClock, type User } from '@yuzhny-stol/contract';
import type { SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { readAccessToken, signAccessToken } from '../src/auth/access-tokens';
import type { CodeSender } from '../src/auth/code-senders';
import { startSession } from '../src/auth/sessions';
import { textedCodes } from '../src/auth/texted-codes';
import { registerUser } from '../src/auth/users';
import type { Context } from '../src/database/context';
import type { Engine } from '../src/database/engine';
import type { Settings } from '../src/platform/settings';
import { TestClient } from './test-client';
import { openTestEngine } from './test-engine';

export const ADMIN_PHONE = '+79990000000';
export const OPENING_SCENE = fromMoscowClock('2027-03-03T12:00');

/** Signed in for good: the access token is always fresh, wherever the test moves the clock. */
export type Person = TestClient & { user: User };

export class TestServer {
  app!: FastifyInstance;
  context!: Context;
  admin!: Person;
  readonly stranger = new TestClient(() => this.app);
  /** The last code sent to each phone. */
  readonly codes = new Map<string, string>();
  sendCode: CodeSender = async (phone, code) => void this.codes.set(phone, code);

  /** Every route that Fastify has registered, as `GET /api/venues/:id`. */
  readonly routes: string[] = [];

  /** Starts on a Wednesday at noon, Moscow time, and moves only when a test sets it. */
  now = OPENING_SCENE;

  private engine!: Engine;
  private phonesUsed = 0;

  async start(engine: Engine, overrides: Partial<Settings> = {}): Promise<void> {
    this.engine = engine;
    const settings = {
      demo: false,
      secret: 'a secret for tests, long enough to be real',
      adminPhones: [ADMIN_PHONE],
      rateLimit: 1e9,
      codesPerHour: 1e9,
      waitingOrderLimit: null,
      ...overrides,
    };
    this.context = { db: engine.db, changes: engine.changes, clock: () => this.now, settings };
    this.app = buildApp({
      context: this.context,
      codes: textedCodes((phone, code) => this.sendCode(phone, code)),
      logger: pino({ level: 'error' }),
    });
    this.app.addHook('onRoute', ({ method, url }) => {
      this.routes.push(...[method].flat().map((verb) => `${verb} ${url}`));
    });
    await this.app.ready();
    this.admin = await this.person({ phone: ADMIN_PHONE });
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.engine.close();
  }

  /** Until the end of the running test. */
  changeSettings(changes: Partial<Settings>): void {
    const { settings } = this.context;
    const before = { ...settings };
    Object.assign(settings, changes);
    onTestFinished(() => void Object.assign(settings, before));
  }

  newPhone(): string {
    this.phonesUsed += 1;
    return `+7900${String(1_000_000 + this.phonesUsed)}`;
  }

  /** Registers a phone, or opens another session for it, without the code's limits. */
  async person({ phone = this.newPhone(), name = 'Анна' } = {}): Promise<Person> {
    const at = new Date(this.now).toISOString();
    const userId = await this.context.db.transaction((tx) => registerUser(tx, { phone, name }, at));
    const { accessToken, user } = await startSession(this.context, userId);
    const session = readAccessToken(this.context, accessToken);
    const client = Object.assign(new TestClient(() => this.app), { user });
    return Object.defineProperty(client, 'accessToken', {
      get: () => signAccessToken(this.context, session),
    });
  }

  /** The rows of a raw statement, for looking behind the API. */
  async rows<Row = Record<string, unknown>>(statement: SQL): Promise<Row[]> {
    return ((await this.context.db.execute(statement)) as { rows: Row[] }).rows;
  }

  async balanceOf(person: Person): Promise<number> {
    return (await person.call(endpoints.me)).pointsBalance;
  }
}

/** One real server and database for the tests of a file. A database is slow to make. */
export function useTestServer(settings?: Partial<Settings>): TestServer {
  const server = new TestServer();
  beforeAll(async () => server.start(await openTestEngine(), settings));
  afterAll(() => server.stop());
  return server;
}
