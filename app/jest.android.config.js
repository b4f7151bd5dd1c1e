// React Native's preset resolves iOS files, so the entry point boots once more with Android's.
module.exports = {
  ...require('./jest.config'),
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/__tests__/native/boot.test.tsx'],
};
