const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'msw',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|testing)/(.*)$': '<rootDir>/$1/$2',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/nativeModuleMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/lifecycle.ts'],
  };
}

// The phone is far from the company's time zone, so that a use of local time fails a test.
process.env.TZ = 'America/Toronto';

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
