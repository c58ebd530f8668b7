const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Keeps Node's fetch; otherwise Expo replaces it with expo/fetch, whose native module is a stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  // A test that loads React Native with a cold transform cache takes minutes.
  testTimeout: 300000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver',
    // The platform presets omit the Babel preset when the project has no babel.config.js.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    setupFiles: ['<rootDir>/tests/setup.js'],
    testPathIgnorePatterns: ['/benchmark/', '/e2e/'],
    // @gorhom needs the worklets Babel plugin.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
  })),
};
