import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { readStatement } from './read-statement';
import { toStatementFile } from './statement-file';

export function statementRoutes(serve: Serve, { db }: Context): void {
  serve(endpoints.statement, ({ caller, params, query }) =>
    readStatement(db, caller, params.id, query),
  );
  serve(endpoints.statementFile, async ({ caller, params, query }) =>
    toStatementFile(await readStatement(db, caller, params.id, query)),
  );
}
