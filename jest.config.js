const LOGIC_DIRECTORIES = 'api|entities|locales|services|storage|stores|sync|templates|utils';

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: [`<rootDir>/src/@(${LOGIC_DIRECTORIES})/**/*.test.js`],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.js'],
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: [`<rootDir>/src/(${LOGIC_DIRECTORIES})/`],
    },
    {
      displayName: 'sync',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['<rootDir>/test/sync/**/*.test.js'],
      globalSetup: '<rootDir>/test/support/startSharedBackend.js',
      globalTeardown: '<rootDir>/test/support/stopSharedBackend.js',
    },
  ],
};
