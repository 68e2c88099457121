/* global beforeAll, describe, expect, test */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const { runAutolinking, runCommand } = require('./expoCli');
const { generateNativeProject } = require('./prebuild');
const { bundleIdentifier } = require('../../app.json').expo.ios;

const APP = 'Microtonal';
const EXTENSION = 'MicrotonalAudioUnit';
const FONT_FILE_NAMES = ['Inter-Regular.ttf', 'Inter-Medium.ttf', 'Inter-SemiBold.ttf', 'Inter-Bold.ttf'];

const { unquote } = IOSConfig.XcodeUtils;

let directory;
let project;

beforeAll(() => {
  directory = generateNativeProject('ios');
  project = IOSConfig.XcodeUtils.getPbxproj(path.dirname(directory));
});

const getObject = (type, uuid) => project.hash.project.objects[type]?.[uuid];
const findTarget = (name) => IOSConfig.Target.findNativeTargetByName(project, name)[1];

function getBuildSetting(targetName, key, buildConfiguration = 'Release') {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration,
  });
  return unquote(String(buildSettings[key]));
}

/** Reads the property list that a build setting of the target names. */
function readPlist(targetName, settingKey) {
  return plist.parse(readFileSync(path.join(directory, getBuildSetting(targetName, settingKey)), 'utf8'));
}

function listPhases(targetName, type) {
  return findTarget(targetName).buildPhases.flatMap(({ value }) => getObject(type, value) ?? []);
}

/** Returns the path of each file in the target's phase, resolved as Xcode does through the file's group. */
function listPhaseFiles(targetName, type) {
  const groups = Object.values(project.hash.project.objects.PBXGroup);
  return listPhases(targetName, type)
    .flatMap(({ files }) => files.map(({ value }) => getObject('PBXBuildFile', value).fileRef))
    .map((fileRef) => {
      const group = groups.find(({ children }) => children?.some(({ value }) => value === fileRef));
      return path.join(
        directory,
        unquote(group.path ?? ''),
        unquote(getObject('PBXFileReference', fileRef).path),
      );
    });
}

describe.each([APP, EXTENSION])('%s', (targetName) => {
  test('is entitled to the app group that its code looks up', () => {
    const groups = readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS')['com.apple.security.application-groups'];
    expect(groups).toEqual([`group.${bundleIdentifier}`]);
    expect(readPlist(targetName, 'INFOPLIST_FILE').AppGroupIdentifier).toBe(groups[0]);
  });

  test('embeds and declares the fonts', () => {
    const fontPaths = listPhaseFiles(targetName, 'PBXResourcesBuildPhase').filter((file) =>
      file.endsWith('.ttf'),
    );
    expect(fontPaths.filter(existsSync).map((file) => path.basename(file))).toEqual(FONT_FILE_NAMES);
    expect(readPlist(targetName, 'INFOPLIST_FILE').UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('runs on phones and tablets', () => {
    expect(getBuildSetting(targetName, 'TARGETED_DEVICE_FAMILY')).toBe('1,2');
  });

  test('has one Podfile target', () => {
    expect(
      readFileSync(path.join(directory, 'Podfile'), 'utf8').split(`target '${targetName}' do`),
    ).toHaveLength(2);
  });
});

describe('the app', () => {
  test('declares background audio, Bluetooth use and a dark interface', () => {
    expect(readPlist(APP, 'INFOPLIST_FILE')).toMatchObject({
      UIBackgroundModes: ['audio'],
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('MIDI'),
      UIUserInterfaceStyle: 'Dark',
    });
  });

  test('adopts the scene life cycle, without which a build with the iOS 27 SDK cannot launch', () => {
    const { UISceneConfigurations } = readPlist(APP, 'INFOPLIST_FILE').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('supports all four orientations', () => {
    expect(readPlist(APP, 'INFOPLIST_FILE').UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('opens .scl, .kbm and JSON files', () => {
    const { UTImportedTypeDeclarations: types, CFBundleDocumentTypes } = readPlist(APP, 'INFOPLIST_FILE');
    expect(types.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension'])).toEqual([
      'scl',
      'kbm',
    ]);
    expect(CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
      ...types.map((type) => type.UTTypeIdentifier),
      'public.json',
    ]);
  });

  test('depends on the extension', () => {
    const dependencies = findTarget(APP).dependencies.map(({ value }) =>
      getObject('PBXTargetDependency', value),
    );
    expect(dependencies.map(({ target }) => unquote(getObject('PBXNativeTarget', target).name))).toEqual([
      EXTENSION,
    ]);
  });

  test('embeds the extension in its PlugIns directory', () => {
    const plugInsDestination = 13;
    expect(listPhases(APP, 'PBXCopyFilesBuildPhase')).toMatchObject([
      { dstSubfolderSpec: plugInsDestination },
    ]);
    expect(listPhaseFiles(APP, 'PBXCopyFilesBuildPhase').map((file) => path.basename(file))).toEqual([
      `${EXTENSION}.appex`,
    ]);
  });
});

describe('the extension', () => {
  test('is an instrument with permanent component codes', () => {
    expect(readPlist(EXTENSION, 'INFOPLIST_FILE').NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.AudioUnit-UI',
      NSExtensionAttributes: {
        AudioComponents: [
          {
            type: 'aumu',
            subtype: 'mtsy',
            manufacturer: 'Mctn',
            name: 'Microtonal: Microtonal Synthesizer',
            sandboxSafe: true,
          },
        ],
      },
    });
  });

  test('compiles the principal class that it declares', () => {
    const { NSExtensionPrincipalClass } = readPlist(EXTENSION, 'INFOPLIST_FILE').NSExtension;
    const sources = listPhaseFiles(EXTENSION, 'PBXSourcesBuildPhase').map((file) =>
      readFileSync(file, 'utf8'),
    );
    expect(sources.join('')).toContain(`@objc(${NSExtensionPrincipalClass})`);
  });

  test('has the versions of the app', () => {
    const { CFBundleVersion, CFBundleShortVersionString } = readPlist(APP, 'INFOPLIST_FILE');
    expect(readPlist(EXTENSION, 'INFOPLIST_FILE')).toMatchObject({
      CFBundleVersion,
      CFBundleShortVersionString,
    });
  });

  test.each(['Debug', 'Release'])('has the build settings of an extension in %s', (configurationName) => {
    const getSetting = (key) => getBuildSetting(EXTENSION, key, configurationName);
    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(`${bundleIdentifier}.audio-unit`);
    expect(getSetting('PRODUCT_NAME')).toBe(EXTENSION);
    expect(getSetting('APPLICATION_EXTENSION_API_ONLY')).toBe('YES');
    expect(getSetting('LD_RUNPATH_SEARCH_PATHS')).toContain('@executable_path/../../Frameworks');
    expect(getSetting('IPHONEOS_DEPLOYMENT_TARGET')).toBe(getBuildSetting(APP, 'IPHONEOS_DEPLOYMENT_TARGET'));
  });

  test('runs its own bundle script', () => {
    expect(listPhases(EXTENSION, 'PBXShellScriptBuildPhase')).toMatchObject([
      { shellScript: expect.stringContaining('targets/audio-unit/bundle.sh') },
    ]);
  });
});

test('the Podfile is valid Ruby', () => {
  expect(() =>
    runCommand(['npx', 'tsx', 'dev/tools/check-native-syntax.ts', path.join(directory, 'Podfile')]),
  ).not.toThrow();
});

test('autolinking finds both pods of the synthesizer module', () => {
  const expoModule = runAutolinking('resolve', 'apple').modules.find(
    ({ packageName }) => packageName === 'synth',
  );
  expect(expoModule.pods).toMatchObject([{ podName: 'SynthDevice' }]);
  expect(runAutolinking('react-native-config', 'ios').dependencies.synth.platforms.ios.podspecPath).toMatch(
    /NitroSynth.podspec$/,
  );
});
