import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      '.dev-data/',
      'app/{android,ios}/',
      '**/*.generated.*',
    ],
  },
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    // One program per workspace would load the shared packages many times and exhaust the heap.
    languageOptions: { parserOptions: { project: '.eslint/tsconfig.node.json' } },
    rules: {
      eqeqeq: 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='zod'] > ImportSpecifier[imported.name='z']",
          message: "Use `import * as z from 'zod'`, so that the bundler can drop what is unused.",
        },
      ],
      // Ports are asynchronous, and some of their implementations have nothing to await.
      '@typescript-eslint/require-await': 'off',
      // Services are closures without `this`, so their methods can be passed around.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,browser,dev/app,test/app,test/phone}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: '.eslint/tsconfig.expo.json' } },
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['**/*.config.ts'], extends: [typescript.configs.disableTypeChecked] },
);
