const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `text` to `relativePath` in the generated project of `platform`. */
module.exports = function withGeneratedFile(config, platform, relativePath, text) {
  return withDangerousMod(config, [
    platform,
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, text);
      return modConfig;
    },
  ]);
};
