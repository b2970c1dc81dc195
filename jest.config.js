const expoPreset = require('jest-expo/jest-preset');

const LOGIC_DIRECTORIES = 'api|entities|locales|services|storage|stores|sync|templates|utils';
const GESTURE_HANDLER_SOURCE = 'react-native-gesture-handler/src';

// The text decoder ships only ES modules, so it joins the packages that Babel transforms.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@exodus/bytes|'),
);

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns,
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: [`<rootDir>/src/@(${LOGIC_DIRECTORIES})/**/*.test.js`],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.js'],
      // Load gesture-handler's source, as Metro does. In its CommonJS build the worklets plugin
      // does not recognize the gesture callbacks, and every swipeable row logs an error.
      moduleNameMapper: {
        '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index`,
        '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
        '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
      },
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
