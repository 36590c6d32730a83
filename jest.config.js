const { expo } = require('./app.json');

const SOURCE_FILES = '\\.[jt]sx?$';

const project = (platform) => {
  const {
    transformIgnorePatterns: [packages, ...rest],
    transform,
    setupFiles,
  } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = transform[SOURCE_FILES];
  // Metro passes this flag to Babel. Without it the tests would run code that no phone runs.
  const supportsReactCompiler = expo.experiments.reactCompiler;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.tsx'],
    moduleNameMapper: {
      '^#/(.*)$': '<rootDir>/src/$1',
    },
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transform: { [SOURCE_FILES]: ['babel-jest', { caller: { ...caller, supportsReactCompiler } }] },
    setupFiles: [
      ...setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/native/setup.js',
    ],
    transformIgnorePatterns: [packages.replace('(?!(', '(?!(unicode-segmenter|'), ...rest],
  };
};

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000 };
