const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes xml, an xml2js object, to filePath under android/app/src. */
module.exports = function withAndroidXmlFile(config, { filePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({ path: path.join(sourceDirectory, filePath), xml });
      return modConfig;
    },
  ]);
};
