import { builtinModules } from 'node:module'
import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']

const restrictImports = (message, group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] })

/** The reading order of `packages/tuning/src`. A folder imports only from those before it. */
const TUNING_ORDER = [
  'text', 'model', 'styles', 'simulator', 'input', 'parts', 'ranges', 'targets', 'formulas', 'gearing', 'tune', 'setup',
  'plan', 'sheet', 'shots', 'sweep',
]

// The plugin's copy of the rule, since a second setting of the plain one would replace that for all packages.
const tuningFolder = (folder, earlier) => ({
  files: [`packages/tuning/src/${folder}/*.ts`],
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', {
      patterns: [{
        regex: `^[.][.](?!/(${earlier.join('|')})(/|$))`,
        message: 'Import only from an earlier folder of TUNING_ORDER, in eslint.config.mjs.',
      }],
    }],
  },
})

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
  tuningFolder('*', []),
  TUNING_ORDER.map((folder, place) => tuningFolder(folder, TUNING_ORDER.slice(0, place))),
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
