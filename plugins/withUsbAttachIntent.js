const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const ATTACH_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

/** The bridge chips that usb-serial-for-android 3.10.0 selects by vendor and product ID. */
const BRIDGE_CHIPS = [
  { vendorId: 0x0403, productIds: [0x6001, 0x6010, 0x6011, 0x6014, 0x6015] }, // FTDI
  { vendorId: 0x10c4, productIds: [0xea60, 0xea70, 0xea71] }, // CP210x
  { vendorId: 0x067b, productIds: [0x2303, 0x23a3, 0x23b3, 0x23c3, 0x23d3, 0x23e3, 0x23f3] }, // PL2303
  { vendorId: 0x1a86, productIds: [0x5523, 0x7523] }, // CH34x
];

/** Android compares a class filter with the device and with each of its interfaces. */
const CDC_ACM_FILTER = { class: 2, subclass: 2 };

/** Makes Android offer to open the app when a serial adapter is plugged in. */
module.exports = function withUsbAttachIntent(config) {
  const bridgeFilters = BRIDGE_CHIPS.flatMap(({ vendorId, productIds }) =>
    productIds.map((productId) => ({ 'vendor-id': vendorId, 'product-id': productId })),
  );
  const usbDevices = [...bridgeFilters, CDC_ACM_FILTER].map((attributes) => ({ $: attributes }));
  const configWithFilter = withAndroidXmlFile(config, {
    filePath: 'main/res/xml/device_filter.xml',
    xml: { resources: { 'usb-device': usbDevices } },
  });
  return withAndroidManifest(configWithFilter, (modConfig) => {
    addAttachIntent(AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults));
    return modConfig;
  });
};

function addAttachIntent(activity) {
  activity['meta-data'] ??= [];
  // A prebuild can run on a manifest that it has already changed.
  if (activity['meta-data'].some(({ $ }) => $['android:name'] === ATTACH_ACTION)) return;
  activity['intent-filter'].push({ action: [{ $: { 'android:name': ATTACH_ACTION } }] });
  activity['meta-data'].push({
    $: { 'android:name': ATTACH_ACTION, 'android:resource': '@xml/device_filter' },
  });
}
