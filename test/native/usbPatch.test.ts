import { readFileSync } from 'node:fs';

import { ERROR_CODE_BY_NATIVE_CODE } from '../../src/platform/native/usbErrors';

const JAVA_DIRECTORY =
  'react-native-usb-serialport-for-android/android/src/main/java/com/bastengao/usbserialport';

const javaSource =
  readSource(`${JAVA_DIRECTORY}/UsbSerialportForAndroidModule.java`) +
  readSource(`${JAVA_DIRECTORY}/UsbSerialPortWrapper.java`);
const typeSource = readSource('../../src/platform/native/usbSerialModule.ts');
const doubleSource = readSource('./UsbSerialModuleDouble.ts');

function readSource(modulePath) {
  return readFileSync(require.resolve(modulePath), 'utf8');
}

/** Returns the distinct texts of the pattern's first group, sorted. */
function findMatches(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** Returns signatures such as "close(deviceId)". methodPattern captures the name and parameters. */
function findSignatures(source, methodPattern, parameterPattern) {
  return [...source.matchAll(methodPattern)]
    .map(([, name, parameters]) => `${name}(${parameters.match(parameterPattern) ?? ''})`)
    .sort();
}

describe('the patched Java of the USB library', () => {
  const javaSignatures = findSignatures(
    javaSource,
    /@ReactMethod\s+public void (\w+)\(([^)]*)Promise promise\)/g,
    /\w+(?=,)/g,
  );
  // The adapter detects a denial in open, so it has no use for hasPermission.
  const usedSignatures = javaSignatures.filter(
    (signature) => signature !== 'hasPermission(deviceId)',
  );

  it('has the module name that the app looks up', () => {
    const platformSource = readSource('../../src/platform/native/createNativePlatform.ts');
    expect(findMatches(javaSource, / NAME = "(\w+)"/g)).toEqual(['UsbSerialportForAndroid']);
    expect(findMatches(platformSource, /NativeModules\.(\w+)/g)).toEqual([
      'UsbSerialportForAndroid',
    ]);
  });

  it('exports each method under one name, as the TurboModule interop layer requires', () => {
    const names = [...javaSource.matchAll(/@ReactMethod\s+public void (\w+)/g)].map(
      ([, name]) => name,
    );
    expect(names.sort()).toEqual([
      'addListener',
      'close',
      'hasPermission',
      'list',
      'open',
      'removeListeners',
      'send',
      'setDtr',
      'setParameters',
      'setRts',
      'tryRequestPermission',
    ]);
  });

  it('has the methods and parameter order of the adapter', () => {
    const [, tupleElements] = /type NativeParameters = \[([^\]]+)\]/.exec(typeSource);
    const expandedSource = typeSource.replaceAll('...parameters: NativeParameters', tupleElements);
    expect(findSignatures(expandedSource, /(\w+)\(([^()]*)\): Promise/g, /\w+(?=:)/g)).toEqual(
      usedSignatures,
    );
  });

  it('has the methods and parameter order of the double', () => {
    expect(findSignatures(doubleSource, /(\w+): async \(([^)]*)\)/g, /\w+/g)).toEqual(
      usedSignatures,
    );
  });

  it.each([
    ['Java', javaSource],
    ['adapter', typeSource],
    ['double', doubleSource],
  ])('has the four event names in the %s', (_name, source) => {
    expect(findMatches(source, /(usbSerialPort[A-Z]\w+)/g)).toEqual([
      'usbSerialPortDataReceived',
      'usbSerialPortDevicesChanged',
      'usbSerialPortPermissionAnswered',
      'usbSerialPortReadFailed',
    ]);
  });

  it('lists devices with the fields that the adapter declares', () => {
    const [, fields] = /interface NativeUsbDevice \{([^}]+)\}/.exec(typeSource);
    expect(findMatches(javaSource, /\bd\.put\w+\("(\w+)"/g)).toEqual(
      findMatches(fields, /(\w+):/g),
    );
  });

  it('has the error codes that the adapter converts', () => {
    expect(findMatches(javaSource, /CODE_\w+ = "(\w+)"/g)).toEqual(
      Object.keys(ERROR_CODE_BY_NATIVE_CODE).sort(),
    );
  });

  it.each(findMatches(doubleSource, /createNativeError\('(\w+)'\)/g))(
    'has the error code %s of the double',
    (code) => {
      expect(javaSource).toContain(`= "${code}";`);
    },
  );
});
