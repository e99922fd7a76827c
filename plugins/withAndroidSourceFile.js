const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes `content` to `relativePath` under android/app/src, replacing any previous version.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ relativePath: string, content: string }>}
 */
module.exports = function withAndroidSourceFile(config, { relativePath, content }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return modConfig;
    },
  ]);
};
