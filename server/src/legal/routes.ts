import type { Context } from '../database/context';
import type { Serve } from '../platform/router';

export function legalRoutes(_serve: Serve, _context: Context): void {}
