// Release builds embed their bundle, so the tests need no development server.
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' }, jest: { setupTimeout: 180000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../../ios/build/Build/Products/Release-iphonesimulator/Microtonal.app',
      build:
        'cd ../.. && npx expo prebuild --platform ios && xcodebuild -workspace ios/Microtonal.xcworkspace -scheme Microtonal -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
    },
  },
  devices: { simulator: { type: 'ios.simulator', device: { type: 'iPhone 16' } } },
  configurations: { ios: { device: 'simulator', app: 'ios' } },
};
