import { fileURLToPath } from 'node:url';

export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
export const webBuildFolder = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
