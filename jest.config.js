const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'i18n-js',
  'make-plural',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev'],
    // Tests without a view do not depend on the platform, so they run under one preset only.
    testMatch: [platform === 'ios' ? '**/*.test.{ts,tsx}' : '**/*.test.tsx', '**/adapters/**/*.test.ts'],
    setupFiles: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/mobile/testing/emptyStylesheet.js' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first screen test of a worker compiles the whole app.
  testTimeout: 300_000,
  // Each screen test file loads the whole app, so a long-lived worker grows.
  workerIdleMemoryLimit: '1500MB',
};
