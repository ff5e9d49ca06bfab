import type { BleProfile } from '../../models/connection/bleDevice';
import type { UsbDevice } from '../../models/connection/usbDevice';
import {
  DEFAULT_SERIAL_CONFIG,
  type ControlLines,
  type SerialConfig,
} from '../../models/schema/serialConfig';
import type { TransportErrorCode } from '../../platform/TransportError';

/** After a disconnection the fields still describe the last device, for Reconnect. */
export interface ConnectionState {
  state: 'disconnected' | 'connecting' | 'connected' | 'error';
  /** null until the first connection attempt. */
  transport: 'usb' | 'ble' | null;
  deviceId: string;
  name: string;
  /** config, controlLines and usbDevice apply to USB only. */
  config: SerialConfig;
  controlLines: ControlLines;
  usbDevice: UsbDevice | null;
  bleProfile: BleProfile | null;
  lastError: TransportErrorCode | null;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  state: 'disconnected',
  transport: null,
  deviceId: '',
  name: '',
  config: DEFAULT_SERIAL_CONFIG,
  controlLines: { dtr: false, rts: false },
  usbDevice: null,
  bleProfile: null,
  lastError: null,
};
