import type { Endpoint } from './endpoint';

export const menuImportEndpoints = {} as const satisfies Record<string, Endpoint>;
