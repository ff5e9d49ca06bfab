const withAndroidXmlFile = require('./withAndroidXmlFile');

/**
 * Removes the INTERNET permission from release builds, whichever library requests it.
 * android.blockedPermissions would also cut debug builds off from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidXmlFile(config, {
    filePath: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': [
          { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
        ],
      },
    },
  });
};
