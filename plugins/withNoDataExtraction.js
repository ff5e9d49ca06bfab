const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/**
 * Excludes all app data from cloud backup and device-to-device transfer. On Android 12 and later,
 * android.allowBackup does not control the transfer.
 */
module.exports = function withNoDataExtraction(config) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAndroidXmlFile(config, {
    filePath: 'main/res/xml/data_extraction_rules.xml',
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
