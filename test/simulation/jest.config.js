module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/simulation'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!(p-limit|uuid|yocto-queue))'],
  testTimeout: 120_000,
  verbose: true,
};
