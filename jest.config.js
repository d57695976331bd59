function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testPathIgnorePatterns: ['/test/simulation/'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@gorhom|@react-native|@react-navigation|@shopify|nativewind|p-limit|react-native|standard-navigation|uuid|yocto-queue))',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      testMatch: ['**/navigation/screens.test.tsx'],
    },
  ],
  testTimeout: 60_000,
};
