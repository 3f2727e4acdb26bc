import { builtinModules } from 'node:module'
import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']

const restrictImports = (message, group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] })

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  stylistic.configs.customize({
    semi: false,
    quotes: 'single',
    jsx: true,
    braceStyle: '1tbs',
    arrowParens: true,
    quoteProps: 'as-needed',
  }),
  { rules: { curly: 'error', eqeqeq: 'error', '@stylistic/max-len': ['error', { code: 120 }] } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: TESTS.map((folder) => `${folder}/*.{ts,tsx}`),
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  { files: ['mobile/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['packages/*/src/**'],
    rules: restrictImports('Packages are pure: no React, Node, I/O, app or server.', [
      'node:*',
      ...builtinModules.map((name) => `/${name}`),
      'react*',
      'expo*',
      '@ctc/mobile',
      '@ctc/backend',
      '**/mobile/**',
      '**/backend/**',
    ]),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/{services,database}/**'],
    rules: restrictImports('Go through a service.', [
      '**/database/connection',
      'axios',
      'drizzle-orm*',
      'expo-sqlite',
      'expo-file-system',
      'react-native-udp',
      '@react-native-async-storage/*',
    ]),
  },
  {
    files: ['mobile/database/format*/**'],
    rules: restrictImports('An upgrade must give the same rows in every later release, so it uses no live rule.', [
      '@ctc/*',
      '../tables/*',
      '@/*/*',
      '!@/services/PhotoFileService',
    ]),
  },
)
