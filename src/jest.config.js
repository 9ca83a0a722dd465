const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/__tests__/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/device.js'],
  transform: {
    // The app's own code goes through React Compiler, as in the builds.
    '^(?!.*(node_modules|__tests__)).*[/\\\\](components|forms|hooks|navigation|screens)[/\\\\]': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
    '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|pretendard|@shopify|@sentry))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
