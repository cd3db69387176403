import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { exportMenu } from './export-menu';
import { importMenu } from './import-menu';

export function menuImportRoutes(serve: Serve, { db }: Context): void {
  serve(endpoints.importMenu, ({ caller, params, body, query }) =>
    importMenu(db, caller, params.id, body, query),
  );
  serve(endpoints.exportMenu, ({ caller, params }) => exportMenu(db, caller, params.id));
}
