const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/frontend', '<rootDir>/dev', '<rootDir>/tests'],
  testMatch: ['**/*.test.js?(x)'],
  // The queues know no platform, so their long property test runs once.
  testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? [] : ['nothingLost'])],
  testEnvironment: '<rootDir>/tests/support/phone/environment.js',
  setupFiles: ['<rootDir>/tests/support/phone/setup.js'],
  transform: { '\\.mjs$': 'babel-jest', '\\.pdf$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@rnmapbox|@?firebase))',
    '/plugin/',
    '/babel-preset/',
  ],
});

// The phone's code, under both presets. Server code runs in Vitest.
module.exports = { testTimeout: 120000, projects: [project('ios'), project('android')] };
