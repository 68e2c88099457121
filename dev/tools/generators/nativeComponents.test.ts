import { readdirSync } from 'node:fs';

import { NATIVE_COMPONENTS } from './nativeComponents';

test('the native components include every C++ library that React Native builds', () => {
  const libraryNames = readdirSync('node_modules/react-native/ReactAndroid/src/main/jni/third-party');
  expect(NATIVE_COMPONENTS.map(({ name }) => name.toLowerCase())).toEqual(
    expect.arrayContaining(libraryNames),
  );
});
