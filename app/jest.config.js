/** Published as ES modules or with Flow types. */
const UNTRANSPILED = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@mhpdev',
  '@sayem314',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'd3-array',
  'internmap',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transform: {
    '\\.svg$': '<rootDir>/__tests__/support/svgTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  maxWorkers: 2,
  // The first test of a file waits for Babel, which is slow on a cold cache.
  testTimeout: 120_000,
};
