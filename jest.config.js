// The tests' dates are those of a pupil in Poland, on any machine.
process.env.TZ = 'Europe/Warsaw';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: '<rootDir>/test-support/zone-environment.js',
      testMatch: ['<rootDir>/{domain,scripts,plugins,services/storage}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      setupFiles: ['<rootDir>/test-support/seed.ts'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/{components,constants,content,hooks,lib,screens,services,store,widget}/**/*.test.{ts,tsx}',
      ],
      testPathIgnorePatterns: ['<rootDir>/services/storage/'],
      globalSetup: '<rootDir>/scripts/compile-content.js',
      setupFiles: ['<rootDir>/test-support/seed.ts', '<rootDir>/test-support/native-mocks.ts'],
    },
  ],
};
