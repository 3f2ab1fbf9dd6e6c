const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Packages that only apps/mobile/adapters may import. */
const NATIVE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  'expo-background-task',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-maps',
];

const DEV_IMPORTS = { group: ['**/dev/**', '@arrivo/dev-*'], message: 'Product code must not import dev tooling.' };
const NATIVE_IMPORTS = { group: NATIVE_PACKAGES, message: 'Use the adapter from useAdapters() or the platform.' };
const PAPER_IMPORTS = { group: ['react-native-paper'], message: 'Use the wrapper in components/ui.' };
const UNTHEMED_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'Alert', 'ActivityIndicator'],
  message: 'Use Text, confirmAction or Spinner from components/ui.',
};

const WEB_BRANCH = { selector: "Literal[value='web']", message: 'Product code has no web branch.' };
const COLOR_LITERAL = {
  selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(/]',
  message: 'Define colors in lib/theme/tokens.ts.',
};

function restrictLayer(target, ...layers) {
  return { target: `apps/mobile/${target}`, from: layers.map((layer) => `apps/mobile/${layer}`) };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'playwright-report', 'packages/api-client/src/schema.ts'] },
  expoConfig,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and the rules would parse every imported package again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // A Playwright fixture's `use` callback is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Product code has no dev mode.' }],
      'no-restricted-imports': [
        'error',
        { paths: [UNTHEMED_IMPORTS], patterns: [DEV_IMPORTS, NATIVE_IMPORTS, PAPER_IMPORTS] },
      ],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer('lib', 'components', 'features', 'app', 'adapters', 'bootstrap'),
            restrictLayer('components', 'features', 'app', 'adapters', 'bootstrap'),
            restrictLayer('features', 'app', 'adapters', 'bootstrap'),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/adapters/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PAPER_IMPORTS] }] },
  },
  {
    files: ['apps/mobile/components/ui/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NATIVE_IMPORTS] }] },
  },
  { files: ['apps/mobile/lib/theme/tokens.ts'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
]);
