const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.WAKE_LOCK',
  // From Android 14, a connectedDevice service crashes the app unless it holds one of several
  // permissions. USB access ends with an unplug; this one lasts, and gives no network access.
  'android.permission.CHANGE_NETWORK_STATE',
];

/** The twisted pair of the app icon. The status bar draws only an icon's alpha channel. */
const NOTIFICATION_ICON = {
  vector: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'android:width': '24dp',
      'android:height': '24dp',
      'android:viewportWidth': '24',
      'android:viewportHeight': '24',
    },
    group: {
      $: { 'android:pivotX': '12', 'android:pivotY': '12', 'android:rotation': '-45' },
      path: {
        $: {
          'android:pathData':
            'M1,8H3C7,8 8,16 12,16S17,8 21,8H23M1,16H3C7,16 8,8 12,8S17,16 21,16H23',
          'android:strokeColor': '#FFFFFFFF',
          'android:strokeWidth': '2.4',
          'android:strokeLineCap': 'round',
        },
      },
    },
  },
};

/** Declares the service of react-native-background-actions, which has no config plugin. */
module.exports = function withForegroundService(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  const configWithIcon = withAndroidXmlFile(configWithPermissions, {
    filePath: 'main/res/drawable/notification_icon.xml',
    xml: NOTIFICATION_ICON,
  });
  return withAndroidManifest(configWithIcon, (modConfig) => {
    declareService(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults));
    return modConfig;
  });
};

function declareService(application) {
  // A prebuild can run on a manifest that it has already changed.
  const otherServices = (application.service ?? []).filter(
    ({ $ }) => $['android:name'] !== SERVICE_NAME,
  );
  const attributes = {
    'android:name': SERVICE_NAME,
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice',
    // The library finds the icon by name, so resource shrinking would remove it without this reference.
    'android:icon': '@drawable/notification_icon',
  };
  application.service = [...otherServices, { $: attributes }];
}
