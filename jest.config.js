module.exports = {
  preset: '@react-native/jest-preset',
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
  testTimeout: 60_000,
};
