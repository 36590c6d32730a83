const project = (platform) => {
  const {
    transformIgnorePatterns: [packages, ...rest],
    setupFiles,
  } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.tsx'],
    setupFiles: [
      ...setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/native/setup.js',
    ],
    transformIgnorePatterns: [packages.replace('(?!(', '(?!(unicode-segmenter|'), ...rest],
  };
};

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000 };
