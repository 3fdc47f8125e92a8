const ESM_PACKAGES = ['@exodus/bytes', 'mediabunny'];
/** Plain JavaScript with no Flow and no worklet, which SWC converts many times faster than Babel. */
const PRECOMPILED_PACKAGES = [
  ...ESM_PACKAGES,
  '@react-navigation',
  '@shopify/flash-list',
  'react-native-paper',
  'standard-navigation',
];
const REACT_NATIVE_PACKAGES = ['@expo', '@gorhom', '@react-native', 'expo', 'react-native'];
const SWC_TRANSFORM = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];

const ignoreAllExcept = (packages) => [`/node_modules/(?!${packages.join('|')})`];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.cache'];

const createNodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  moduleNameMapper,
  modulePathIgnorePatterns,
  testEnvironment: 'node',
  // A global is slow to look up in Jest's sandbox, and the audio code calls Math for every sample.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.m?[jt]sx?$': SWC_TRANSFORM },
  transformIgnorePatterns: ignoreAllExcept(ESM_PACKAGES),
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  moduleNameMapper: {
    ...moduleNameMapper,
    // Metro loads this source too. The worklets in the package's CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  transform: { [`/node_modules/(${PRECOMPILED_PACKAGES.join('|')})/.+\\.[cm]?js$`]: SWC_TRANSFORM },
  transformIgnorePatterns: ignoreAllExcept([...PRECOMPILED_PACKAGES, ...REACT_NATIVE_PACKAGES]),
});

module.exports = {
  // Jest's default leaves one core idle, which on two cores runs every file in sequence.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...createNodeProject('unit', ['<rootDir>/test/**/*.test.ts']),
      testPathIgnorePatterns: ['<rootDir>/test/(media|e2e)/'],
    },
    createNodeProject('media', ['<rootDir>/test/media/**/*.test.ts']),
    createNodeProject('e2e', ['<rootDir>/test/e2e/**/*.test.ts']),
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
