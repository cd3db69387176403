import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// The packed command is built to the same depth as this file, so these hold there too.
export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
export const webBuildFolder = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

export function inOurNpmScript(variables: NodeJS.ProcessEnv = process.env): boolean {
  return variables.npm_package_name?.includes('yuzhny-stol') ?? false;
}

/** npm runs our scripts in their package's folder, but a typed path starts where it was typed. */
export function typedPath(path: string, variables: NodeJS.ProcessEnv = process.env): string {
  return resolve((inOurNpmScript(variables) && variables.INIT_CWD) || '', path);
}
