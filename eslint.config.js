import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Rows of folders, top first. A folder imports only from the rows below its own. */
const serverLayers = [
  ['cli'],
  ['demo'],
  ['app.ts', 'jobs'],
  ['account', 'reviews'],
  ['orders', 'catalogue', 'compare', 'statements'],
  ['dish-search', 'menu-import'],
  ['quotes'],
  ['venues', 'menus', 'promotions'],
  ['cities', 'images', 'notifications', 'legal', 'health'],
  ['auth'],
  ['points', 'pricing'],
  ['database'],
  ['platform'],
];
const mobileLayers = [['app'], ['presentation'], ['core'], ['helpers'], ['constants']];
const presentationLayers = [
  ['navigation'],
  ['work'],
  ['account', 'admin', 'venue', 'catalogue'],
  ['dish-search', 'incoming', 'push', 'statements', 'users', 'menu-import'],
  ['checkout', 'compare', 'orders', 'points', 'menu-editor', 'promotion-editor', 'venue-hours'],
  ['cart'],
  ['promotions'],
  ['venue-facts', 'receipt', 'reviews', 'staff'],
  ['cities', 'passkeys'],
  ['auth'],
  ['legal'],
  ['shared'],
  ['theme'],
  ['clock', 'connection'],
];

function layerZones(root, layers) {
  return layers.flatMap((row, depth) =>
    row.flatMap((folder) =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
          message: 'Imports only go down the layers.',
        })),
    ),
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    'mobile/{ios,android}/',
    '**/expo-env.d.ts',
  ]),
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  { ignores: ['mobile/**'], plugins: { import: importPlugin } },
  {
    files: ['**/*.{js,mjs}'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile` } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // The rule's own graph pass is redone for each file, and would take four fifths of the run.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones('server/src', serverLayers),
            ...layerZones('mobile', mobileLayers),
            ...layerZones('mobile/presentation', presentationLayers),
            { target: 'contract', from: ['server', 'mobile'] },
            { target: 'server', from: 'mobile' },
            { target: 'mobile', from: 'server' },
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    // A query that nobody awaits never runs.
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          checkThenables: true,
          allowForKnownSafeCalls: [],
          allowForKnownSafePromises: [
            { from: 'package', package: 'fastify', name: ['FastifyInstance', 'FastifyReply'] },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { name: 'react', message: 'core/ holds no React.' }],
    },
  },
  {
    files: ['mobile/{app,presentation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(startTransition|useTransition|useDeferredValue)$/]',
          message: 'FlashList throws after an interrupted render. Use afterPaint or useTrailing.',
        },
      ],
    },
  },
  {
    // One import from elsewhere would bring these into the web's first download.
    files: ['mobile/{app,presentation}/**'],
    ignores: [...tests, '**/theme/motion/**', '**/theme/**/{app-frame,bare-input}.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react-native-(reanimated|gesture-handler)|sonner-native|@gorhom/bottom-sheet)',
              message: 'Use it in theme/motion/, through useChunk(motion).',
            },
          ],
        },
      ],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
