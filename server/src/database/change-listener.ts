import pg from 'pg';
import { ChangeFeed, CHANGES_CHANNEL } from './change-feed';
import { Connection, PATIENCE } from './connection';

// The first two add up to less than a second, which is the longest that a cache may be outdated.
const HEARTBEAT_MS = 250;
const LATE_MS = 700;
const RECONNECT_MS = 500;

/**
 * Hears a PostgreSQL server's announcements on a connection of its own, and keeps asking it for
 * signs of life. PostgreSQL delivers what is pending before it answers, so an answer also proves
 * that the feed has caught up.
 */
export class ChangeListener {
  readonly changes = new ChangeFeed(() => this.caughtUp());
  private readonly waiting: (() => void)[] = [];
  private readonly running: Promise<void>;
  private wake?: () => void;
  private hearing = false;
  private closed = false;

  /** @param onFirstTry Called once the first connection has been made, or has failed. */
  private constructor(
    private readonly connectionString: string,
    onFirstTry: () => void,
  ) {
    this.changes.setHearing(false);
    this.running = this.keepListening(onFirstTry);
  }

  static open(connectionString: string): Promise<ChangeListener> {
    return new Promise((resolve) => {
      const listener: ChangeListener = new ChangeListener(connectionString, () =>
        resolve(listener),
      );
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    this.wake?.();
    await this.running;
  }

  /** Never fails, since the write has committed. A deaf feed needs no wait: it caches nothing. */
  private async caughtUp(): Promise<void> {
    if (!this.hearing) return;
    await new Promise<void>((resolve) => {
      this.waiting.push(resolve);
      this.wake?.();
    });
  }

  private async keepListening(onTried: () => void): Promise<void> {
    while (!this.closed) {
      // Requests meet the same outage, and they are the ones that log it.
      await this.listen(onTried).catch(() => undefined);
      this.setHearing(false);
      onTried();
      await this.rest(RECONNECT_MS);
    }
  }

  private async listen(onHearing: () => void): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: PATIENCE,
      application_name: 'yuzhny-stol changes',
    });
    client.on('notification', ({ payload = '*' }) => this.changes.announce(payload));
    client.on('error', () => this.wake?.());
    const connection = new Connection(client, PATIENCE);
    try {
      await client.connect();
      await connection.query(`listen ${CHANGES_CHANNEL}`);
      this.setHearing(true);
      onHearing();
      while (!this.closed) {
        if (this.waiting.length === 0) await this.rest(HEARTBEAT_MS);
        await this.beat(connection);
      }
      await client.end();
    } finally {
      connection.cut();
    }
  }

  /** One round trip serves all who were waiting when it began. */
  private async beat(connection: Connection): Promise<void> {
    const served = this.waiting.length;
    let verdict: NodeJS.Immediate | undefined;
    // Timers run before sockets are read, so a busy process first looks whether the answer is there.
    const late = setTimeout(() => (verdict = setImmediate(() => this.setHearing(false))), LATE_MS);
    await connection.query('select').finally(() => {
      clearTimeout(late);
      clearImmediate(verdict);
    });
    this.release(served);
    this.setHearing(true);
  }

  private setHearing(hearing: boolean): void {
    if (hearing === this.hearing) return;
    this.hearing = hearing;
    this.changes.setHearing(hearing);
    this.release(this.waiting.length);
  }

  private release(count: number): void {
    for (const resolve of this.waiting.splice(0, count)) resolve();
  }

  private async rest(ms: number): Promise<void> {
    if (this.closed) return;
    let timer;
    await new Promise<void>((resolve) => {
      this.wake = resolve;
      timer = setTimeout(resolve, ms);
    });
    clearTimeout(timer);
  }
}
