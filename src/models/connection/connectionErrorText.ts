import type { ConnectionErrorCode } from './connectionError';
import { describeLink, type ConnectionState, type ConnectionTransition } from './connectionState';

/** The cause and the next step that the user reads for each error code. */
export const CONNECTION_ERROR_TEXT: Record<ConnectionErrorCode, { title: string; advice: string }> =
  {
    unplugged: { title: 'Adapter unplugged', advice: 'Plug it in again, then reconnect.' },
    linkLost: {
      title: 'Bluetooth link lost',
      advice: 'Check that the module is powered and in range, then reconnect.',
    },
    usbPermissionDenied: {
      title: 'USB access denied',
      advice: 'Twinlead needs your permission to use the adapter. Retry, then choose OK.',
    },
    deviceNotFound: { title: 'Adapter not found', advice: 'Plug the adapter in and try again.' },
    severalDevices: {
      title: 'Cannot tell the adapters apart',
      advice: 'Tap the one that you want on the Connect tab.',
    },
    unsupportedDevice: {
      title: 'Not a serial adapter',
      advice: 'Use an adapter with a CH340, CP210x, FTDI or PL2303 chip, or a USB CDC board.',
    },
    unsupportedConfig: {
      title: 'Settings not supported',
      advice: 'The adapter refused these serial settings. Choose others.',
    },
    openFailed: {
      title: 'Could not open the adapter',
      advice: 'Close other apps that use it, or unplug it and plug it in again.',
    },
    notOpen: { title: 'Connection closed', advice: 'Connect again.' },
    writeFailed: { title: 'Sending failed', advice: 'Check the device, then connect again.' },
    readFailed: { title: 'Receiving failed', advice: 'Check the cable, then connect again.' },
    bluetoothUnsupported: {
      title: 'No Bluetooth LE',
      advice: 'This phone has no Bluetooth LE. Use a USB adapter.',
    },
    bluetoothPermissionDenied: {
      title: 'Bluetooth permission needed',
      advice:
        'Twinlead needs the Nearby devices permission (Location before Android 12) to find and connect to modules. It never reads your location.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      advice: 'Turn it on to find and connect to modules.',
    },
    locationOff: {
      title: 'Location is off',
      advice: 'Before Android 12, scanning for Bluetooth devices needs Location to be on.',
    },
    scanFailed: {
      title: 'Scan failed',
      advice: 'Android limits how often apps scan. Wait 30 seconds and scan again.',
    },
    connectFailed: {
      title: 'Could not connect',
      advice: 'Check that the module is powered, in range and not connected to another phone.',
    },
    noSerialService: {
      title: 'No serial service',
      advice:
        'This device has no serial service that Twinlead knows. Nothing is sent until you choose its characteristics.',
    },
  };

const DISCONNECTION_PHRASES: Partial<Record<ConnectionErrorCode, string>> = {
  unplugged: 'was unplugged',
  linkLost: 'lost its link',
  bluetoothOff: 'lost its link, because Bluetooth is off',
};

/** Returns a line for the log, such as "Disconnected: CH340 was unplugged". */
export function describeTransition(
  transition: ConnectionTransition,
  state: ConnectionState,
): string {
  const { name, lastError } = state;
  const errorTitle = lastError === null ? '' : CONNECTION_ERROR_TEXT[lastError].title;
  switch (transition) {
    case 'connected':
      return `Connected to ${describeLink(state)}`;
    case 'disconnected':
      return `Disconnected: ${name} ${(lastError && DISCONNECTION_PHRASES[lastError]) ?? 'was closed'}`;
    case 'cancelled':
      return `Cancelled connecting to ${name}`;
    case 'failed':
      return `${name}: ${errorTitle}`;
    case 'causeUpdated':
      return errorTitle;
  }
}
