const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withGeneratedFile = require('./withGeneratedFile');

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

const RULES = `<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` in app.json no longer prevents device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  config = withGeneratedFile(config, 'android', `app/src/main/res/xml/${RULES_NAME}.xml`, RULES);
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
