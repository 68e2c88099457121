const { readdirSync } = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const { EXTENSION_NAME, FONT_PATHS, getExtensionBundleIdentifier } = require('./settings');

const SOURCE_DIRECTORY = 'targets/audio-unit';
const SETTINGS_COPIED_FROM_APP = ['IPHONEOS_DEPLOYMENT_TARGET', 'SWIFT_VERSION', 'SWIFT_OPTIMIZATION_LEVEL'];

/** Returns the build settings of `target` by configuration name. */
function getBuildSettings(project, target) {
  const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  );
  return Object.fromEntries(configurations.map(([, { name, buildSettings }]) => [name, buildSettings]));
}

function setBuildSettings(project, target, config) {
  const appSettings = getBuildSettings(project, project.getFirstTarget().firstTarget);
  for (const [configurationName, settings] of Object.entries(getBuildSettings(project, target))) {
    for (const key of SETTINGS_COPIED_FROM_APP) {
      if (key in appSettings[configurationName]) settings[key] = appSettings[configurationName][key];
    }
    Object.assign(settings, {
      APPLICATION_EXTENSION_API_ONLY: 'YES',
      CODE_SIGN_ENTITLEMENTS: `${EXTENSION_NAME}/${EXTENSION_NAME}.entitlements`,
      // The bundle phase reads the whole project.
      ENABLE_USER_SCRIPT_SANDBOXING: 'NO',
      INFOPLIST_FILE: `${EXTENSION_NAME}/Info.plist`,
      OTHER_LDFLAGS: ['"$(inherited)"', '"-ObjC"', '"-lc++"'],
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
    if (config.ios.appleTeamId) settings.DEVELOPMENT_TEAM = config.ios.appleTeamId;
  }
}

/** Adds a build phase with its own build files, which Xcode does not allow two targets to share. */
function addFilePhase(project, targetUuid, phaseType, phaseName, filePaths) {
  const { buildPhase } = project.addBuildPhase([], phaseType, phaseName, targetUuid);
  const groupName = `${EXTENSION_NAME}${phaseName}`;
  const { uuid: groupUuid } = project.addPbxGroup([], groupName, '..');
  project.addToPbxGroup(groupUuid, project.getFirstProject().firstProject.mainGroup);

  for (const filePath of filePaths) {
    const file = project.addFile(filePath, groupUuid);
    // The library would write the word "undefined" as the file's type.
    delete project.pbxFileReferenceSection()[file.fileRef].explicitFileType;
    Object.assign(file, { uuid: project.generateUuid(), group: phaseName });
    project.addToPbxBuildFileSection(file);
    buildPhase.files.push({ value: file.uuid, comment: `${file.basename} in ${phaseName}` });
  }
}

function addBuildPhases(project, targetUuid, projectRoot) {
  const sourcePaths = readdirSync(path.join(projectRoot, SOURCE_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => `${SOURCE_DIRECTORY}/${fileName}`);

  addFilePhase(project, targetUuid, 'PBXSourcesBuildPhase', 'Sources', sourcePaths);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', targetUuid);
  addFilePhase(project, targetUuid, 'PBXResourcesBuildPhase', 'Resources', FONT_PATHS);
  project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Bundle the plug-in view', targetUuid, {
    shellPath: '/bin/sh',
    shellScript: `bash "$PROJECT_DIR/../${SOURCE_DIRECTORY}/bundle.sh"`,
    alwaysOutOfDate: true,
  });
}

/** Xcode reports a dependency cycle if the extension is embedded after a script that reads the app bundle. */
function embedBeforeScripts(project) {
  const { buildPhases } = project.getFirstTarget().firstTarget;
  const embedPhase = buildPhases.pop();
  buildPhases.splice(buildPhases.findIndex(({ comment }) => comment === 'Resources') + 1, 0, embedPhase);
}

/** Adds the AUv3 extension to the Xcode project and embeds it in the app. Its sources stay in targets/. */
module.exports = function withAudioUnitTarget(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targets = IOSConfig.Target.getNativeTargets(project);
    if (targets.some(([, { name }]) => IOSConfig.XcodeUtils.unquote(name) === EXTENSION_NAME))
      return modConfig;

    // addTarget silently omits the app's dependency on the extension unless these sections exist.
    project.hash.project.objects.PBXTargetDependency ??= {};
    project.hash.project.objects.PBXContainerItemProxy ??= {};

    const bundleIdentifier = getExtensionBundleIdentifier(modConfig);
    const { uuid, pbxNativeTarget } = project.addTarget(
      EXTENSION_NAME,
      'app_extension',
      EXTENSION_NAME,
      bundleIdentifier,
    );
    embedBeforeScripts(project);
    setBuildSettings(project, pbxNativeTarget, modConfig);
    addBuildPhases(project, uuid, modConfig.modRequest.projectRoot);
    return modConfig;
  });
};
