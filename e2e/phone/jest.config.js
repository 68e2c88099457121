// `npm run test:phone`: the phone bundles and the generated native projects. It needs no platform SDK.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/phone'],
  testMatch: ['**/*.spec.js'],
  testEnvironment: 'node',
  transform: {},
  testTimeout: 180000,
};
