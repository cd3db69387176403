import { endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';

export function healthRoutes(serve: Serve, context: Context): void {
  serve(endpoints.health, async () => {
    await context.db.execute(sql`select`);
    return { demo: context.settings.demo };
  });
}
