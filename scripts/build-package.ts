// Builds what the package carries, which is one server bundle and the web app.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import './build-web';
import { root } from './project';

// The root's dependencies are those that cannot be bundled: native code, WebAssembly and data.
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
rmSync(join(root, 'server/dist'), { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'server/dist/cli/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
});
