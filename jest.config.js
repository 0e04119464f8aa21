const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@scure',
  'pako',
  'three',
  'standard-navigation',
];

const sharedConfig = {
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.[cm]?[jt]sx?$': 'babel-jest' },
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.module.js' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setUpNode.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeConfig, displayName: 'e2e', testMatch: ['<rootDir>/e2e/**/*.e2e.ts'] },
  ],
};
