import type { Endpoint } from './endpoint';

export const userEndpoints = {} as const satisfies Record<string, Endpoint>;
