import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { checkDatabase } from './check-database';

export function healthRoutes(serve: Serve, context: Context): void {
  serve(endpoints.health, async () => {
    await checkDatabase(context);
    return { demo: context.settings.demo };
  });
}
