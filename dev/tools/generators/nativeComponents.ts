// Libraries that npm does not list: Gradle and CocoaPods fetch them, or a package contains their source.
// The list follows the Gradle files and podspecs of the shipped packages, not their transitive dependencies.

export interface Component {
  name: string;
  /** The SPDX identifier, where there is one. */
  license: string;
  copyright: string;
  /** Absent if the component has no license file here; the common text of its license stands in. */
  terms?: string;
}

const ANDROID_PROJECT = 'Copyright The Android Open Source Project';
const APACHE_FOUNDATION = 'Copyright The Apache Software Foundation';
const GOOGLE = 'Copyright Google Inc.';
const JETBRAINS = 'Copyright JetBrains s.r.o. and contributors';
const META = 'Copyright Meta Platforms, Inc. and affiliates';
const SQUARE = 'Copyright Square, Inc.';

export const NATIVE_COMPONENTS: Component[] = [
  // modules/synth
  { name: 'Oboe', license: 'Apache-2.0', copyright: ANDROID_PROJECT },

  // React Native
  { name: 'Boost', license: 'BSL-1.0', copyright: 'Copyright Boost project contributors' },
  { name: 'double-conversion', license: 'BSD-3-Clause', copyright: 'Copyright the V8 project authors' },
  { name: 'fast_float', license: 'MIT', copyright: 'Copyright The fast_float authors' },
  { name: 'fmt', license: 'MIT', copyright: 'Copyright Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', license: 'Apache-2.0', copyright: META },
  { name: 'glog', license: 'BSD-3-Clause', copyright: GOOGLE },
  { name: 'Hermes', license: 'MIT', copyright: META },
  { name: 'Yoga', license: 'MIT', copyright: META },

  // React Native on iOS
  { name: 'SocketRocket', license: 'BSD-3-Clause', copyright: 'Copyright Facebook, Inc.' },

  // React Native on Android
  { name: 'AndroidX', license: 'Apache-2.0', copyright: ANDROID_PROJECT },
  { name: 'fbjni', license: 'Apache-2.0', copyright: META },
  { name: 'Fresco', license: 'MIT', copyright: META },
  { name: 'Infer annotations', license: 'MIT', copyright: META },
  { name: 'javax.inject', license: 'Apache-2.0', copyright: 'Copyright The JSR-330 Expert Group' },
  { name: 'JSR 305 annotations', license: 'BSD-3-Clause', copyright: 'Copyright JSR305 expert group' },
  { name: 'OkHttp', license: 'Apache-2.0', copyright: SQUARE },
  { name: 'Okio', license: 'Apache-2.0', copyright: SQUARE },
  { name: 'SoLoader', license: 'Apache-2.0', copyright: META },

  // Expo and react-native-screens on Android
  { name: 'Apache Commons Codec', license: 'Apache-2.0', copyright: APACHE_FOUNDATION },
  { name: 'Apache Commons IO', license: 'Apache-2.0', copyright: APACHE_FOUNDATION },
  { name: 'Brotli', license: 'MIT', copyright: 'Copyright the Brotli Authors' },
  { name: 'Gson', license: 'Apache-2.0', copyright: GOOGLE },
  { name: 'Kotlin', license: 'Apache-2.0', copyright: JETBRAINS },
  { name: 'kotlinx.coroutines', license: 'Apache-2.0', copyright: JETBRAINS },
  { name: 'Material Components for Android', license: 'Apache-2.0', copyright: ANDROID_PROJECT },
  { name: 'Pika', license: 'MIT', copyright: 'Copyright Łukasz Kosmaty' },
  { name: 'Zstandard', license: 'BSD-3-Clause', copyright: META },
  { name: 'zstd-kmp', license: 'Apache-2.0', copyright: SQUARE },

  // Source in expo-sqlite and react-native-svg
  {
    name: 'SQLite',
    license: 'Public domain',
    copyright: '',
    terms: 'The author disclaims copyright to this source code.',
  },
  {
    name: 'PerformanceBezier',
    license: 'CC-BY-3.0-US',
    copyright: 'Adam Wulf for Loose Leaf app',
    terms: [
      'This work is licensed under a Creative Commons Attribution 3.0 United States License.',
      'https://creativecommons.org/licenses/by/3.0/us/',
      'https://getlooseleaf.com/opensource/',
      'https://github.com/adamwulf/PerformanceBezier',
    ].join('\n\n'),
  },
  { name: 'Bézier subdivision', license: 'BSD-3-Clause', copyright: 'Copyright 2004 Alastair J. Houghton' },
];
