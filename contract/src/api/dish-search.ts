import type { Endpoint } from './endpoint';

export const dishSearchEndpoints = {} as const satisfies Record<string, Endpoint>;
