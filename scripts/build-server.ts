// Bundles the server into one file. Run from source, the TypeScript loader alone would hold 90 MB.
import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root, serverBundle } from './project';

// The root's dependencies are those that cannot be bundled: native code, WebAssembly and data.
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
// Several processes may start from one checkout at once, and none may read half a file.
const draft = `${serverBundle}.${process.pid}`;

await build({
  absWorkingDir: root,
  entryPoints: ['server/src/cli/main.ts'],
  outfile: draft,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'error',
  // V8 keeps the source in memory. Names stay, for stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
});
renameSync(draft, serverBundle);
