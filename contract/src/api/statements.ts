import type { Endpoint } from './endpoint';

export const statementEndpoints = {} as const satisfies Record<string, Endpoint>;
