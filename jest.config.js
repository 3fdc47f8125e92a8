const ESM_PACKAGES = ['@exodus/bytes', 'mediabunny'];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

const ignoreAllExcept = (packages) => [`/node_modules/(?!${packages.join('|')})`];
const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
};

const createNodeProject = (displayName, testMatch) => ({
  ...sharedOptions,
  displayName,
  testMatch,
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'module-sync'] },
  transform: {
    '\\.m?[jt]sx?$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: ignoreAllExcept(ESM_PACKAGES),
});

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  transformIgnorePatterns: ignoreAllExcept([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/test/**/*.test.ts', '!<rootDir>/test/{media,e2e}/**']),
    createNodeProject('media', ['<rootDir>/test/media/**/*.test.ts']),
    createNodeProject('e2e', ['<rootDir>/test/e2e/**/*.test.ts']),
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
