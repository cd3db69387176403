import { SECOND } from '@yuzhny-stol/contract';
import pg from 'pg';
import { Refusal } from '../platform/refusal';

/** How long a request waits for a connection, or for an answer, before it gets a 503. */
export const PATIENCE = 4 * SECOND;

/** Lost connection, lack of resources, shutdown or cancel, a standby, an idle transaction cut. */
const outageCodes = /^(08|53|57|25006|25P03)/;

export function unavailable(cause: unknown): Refusal {
  return Object.assign(
    new Refusal('unavailable', 'The service is unavailable; try again shortly'),
    { cause },
  );
}

/** One client of the database. It tells an outage from a statement that was refused. */
export class Connection {
  broken = false;

  /** @param patience Without it, an answer may take any time. */
  constructor(
    private readonly client: pg.Client,
    private readonly patience?: number,
  ) {}

  async query(statement: pg.QueryConfig | string, values?: unknown[]): Promise<pg.QueryResult> {
    // pg's own time-out keeps the socket, and the rollback would then wait all over again.
    const timer = this.patience && setTimeout(() => this.cut(), this.patience);
    try {
      return await this.client.query(statement, values);
    } catch (error) {
      if (error instanceof pg.DatabaseError && !outageCodes.test(error.code ?? '')) throw error;
      this.broken = true;
      throw unavailable(error);
    } finally {
      clearTimeout(timer);
    }
  }

  cut(): void {
    this.client.connection.stream.destroy(new Error('The database did not answer in time'));
  }
}
