// Bundles each of the server's programs into one file. Run from source, the TypeScript loader alone would hold 90 MB.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { root } from './project';

// The root's dependencies are those that cannot be bundled: native code, WebAssembly and data.
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

/** The command, and the reader of menu files that it starts. Each keeps its path under `dist`. */
const programs = ['cli/main', 'menu-import/reader-main'];

const { outputFiles } = await build({
  absWorkingDir: root,
  entryPoints: programs.map((program) => `server/src/${program}.ts`),
  outdir: 'server/dist',
  write: false,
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

for (const { path, contents } of outputFiles) {
  // Several processes may start from one checkout at once, and none may read half a file.
  const draft = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(draft, contents, { mode: 0o755 });
  renameSync(draft, path);
}
