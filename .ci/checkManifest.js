// Usage: node checkManifest.js SOURCE_DIRECTORY, the android/app/src of expo prebuild.
// Only Gradle can merge these manifests with those of the libraries, so that is not checked.
const assert = require('node:assert/strict');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

const USB_ATTACH_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

function readXml(filePath) {
  return XML.readXMLAsync({ path: path.join(process.argv[2], filePath) });
}

function findElement(elements, name) {
  return elements.find(({ $ }) => $['android:name'] === name);
}

function listPermissions({ manifest }, { isRemoved }) {
  return [...manifest['uses-permission'], ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

async function checkPermissions(mainManifest) {
  assert.deepEqual(listPermissions(mainManifest, { isRemoved: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CHANGE_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
  const releaseManifest = await readXml('release/AndroidManifest.xml');
  assert.deepEqual(listPermissions(releaseManifest, { isRemoved: true }), ['INTERNET']);

  const { manifest } = mainManifest;
  const scanPermission = findElement(
    manifest['uses-permission'],
    'android.permission.BLUETOOTH_SCAN',
  );
  assert.equal(scanPermission.$['android:usesPermissionFlags'], 'neverForLocation');
  const locationApiLimits = manifest['uses-permission-sdk-23'].map(
    ({ $ }) => $['android:maxSdkVersion'],
  );
  assert.deepEqual(locationApiLimits, ['30', '30']);
}

async function checkApplication(mainManifest) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  assert.equal(attributes['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = await readXml('main/res/xml/data_extraction_rules.xml');
  assert.deepEqual(Object.keys(rules['data-extraction-rules']), [
    'cloud-backup',
    'device-transfer',
  ]);
}

async function checkActivity(mainManifest) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');

  const actions = activity['intent-filter'].flatMap(({ action }) => action);
  assert.ok(findElement(actions, USB_ATTACH_ACTION), `no intent filter has ${USB_ATTACH_ACTION}`);
  const metadata = findElement(activity['meta-data'], USB_ATTACH_ACTION);
  assert.equal(metadata.$['android:resource'], '@xml/device_filter');
  const { resources } = await readXml('main/res/xml/device_filter.xml');
  assert.ok(
    resources['usb-device'].some(
      ({ $ }) => $['vendor-id'] === '6790' && $['product-id'] === '29987',
    ),
    'device_filter.xml lacks the decimal IDs of the CH340',
  );
}

async function checkForegroundService(mainManifest) {
  const { service: services } = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  assert.deepEqual(
    services.map(({ $ }) => ({ ...$ })),
    [
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice',
        'android:icon': '@drawable/notification_icon',
      },
    ],
  );
  const icon = await readXml('main/res/drawable/notification_icon.xml');
  assert.ok(icon?.vector, 'notification_icon.xml is not a vector drawable');

  // The notification's link must reach the activity that is already open.
  assert.ok(
    AndroidConfig.Scheme.hasScheme('twinlead', mainManifest),
    'no intent filter has the scheme twinlead',
  );
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);
  assert.equal(activity.$['android:launchMode'], 'singleTask');
}

readXml('main/AndroidManifest.xml').then(async (mainManifest) => {
  await checkPermissions(mainManifest);
  await checkApplication(mainManifest);
  await checkActivity(mainManifest);
  await checkForegroundService(mainManifest);
  console.log('The generated manifests are as expected.');
});
