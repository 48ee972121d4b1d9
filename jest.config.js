const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/frontend', '<rootDir>/dev', '<rootDir>/tests'],
  testMatch,
  testEnvironment: '<rootDir>/tests/support/phone/environment.js',
  setupFiles: ['<rootDir>/tests/support/phone/setup.js'],
  transform: { '\\.mjs$': 'babel-jest', '\\.pdf$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@rnmapbox|@?firebase|p-map|p-timeout|d3-array|internmap))',
    '/plugin/',
    '/babel-preset/',
  ],
});

// The phone's code. Only the device adapters differ by platform, so only their tests run twice.
module.exports = {
  testTimeout: 120000,
  projects: [
    project('ios', ['**/*.test.js?(x)']),
    project('android', ['**/services/device/**/*.test.js?(x)']),
  ],
};
