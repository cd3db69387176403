import type { Endpoint } from './endpoint';

export const legalEndpoints = {} as const satisfies Record<string, Endpoint>;
