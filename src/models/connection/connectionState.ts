import type { Framing } from '../../modbus/framing/framing';
import type { BusLocation } from '../profiles/busLocation';
import type { Profile } from '../schema/profile';
import {
  DEFAULT_SERIAL_CONFIG,
  formatBusConfig,
  isSameBusConfig,
  type BusConfig,
  type ControlLines,
  type SerialConfig,
} from '../schema/serialConfig';
import type { CharacteristicChoice } from '../schema/settings';
import type { BleProfile } from './bleDevice';
import type { ConnectionErrorCode } from './connectionError';
import type { GattCharacteristic } from './gattCharacteristic';
import { getUsbDeviceKey, type UsbDevice } from './usbDevice';

/** After a disconnection the fields still describe the last device, for Reconnect. */
export interface ConnectionState {
  state: 'disconnected' | 'connecting' | 'connected' | 'error';
  /** null until the first connection attempt. */
  transport: 'usb' | 'ble' | null;
  deviceId: string;
  name: string;
  framing: Framing;
  /** config, controlLines and usbDevice apply to USB only. */
  config: SerialConfig;
  controlLines: ControlLines;
  usbDevice: UsbDevice | null;
  bleProfile: BleProfile | null;
  characteristicChoice?: CharacteristicChoice;
  /** What the user can choose from after the error noSerialService; otherwise empty. */
  characteristics: GattCharacteristic[];
  /** It returns to null once its cause is resolved. */
  lastError: ConnectionErrorCode | null;
}

/**
 * cancelled: the user ended an attempt before it connected. causeUpdated: the connection had already
 * closed, and lastError now has a more specific cause.
 */
export type ConnectionTransition =
  'connected' | 'disconnected' | 'cancelled' | 'failed' | 'causeUpdated';

export interface ConnectionEvents {
  data(bytes: Uint8Array): void;
  /** The state is no longer connected, for any reason. */
  closed(): void;
  /** Another adapter or module than the last one has connected, so earlier results are of another bus. */
  deviceChange(): void;
  /** The adapter is about to get other serial settings. It uses them before it confirms them. */
  configChangeStart(): void;
  /** The serial settings or the framing differ from before. */
  configChange(): void;
  /** A connection has opened or closed, or an attempt has ended. state is the one after transition. */
  transition(transition: ConnectionTransition, state: ConnectionState): void;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  state: 'disconnected',
  transport: null,
  deviceId: '',
  name: '',
  framing: 'rtu',
  config: DEFAULT_SERIAL_CONFIG,
  controlLines: { dtr: false, rts: false },
  usbDevice: null,
  bleProfile: null,
  characteristics: [],
  lastError: null,
};

export function isConnectionActive({ state }: ConnectionState): boolean {
  return state === 'connected' || state === 'connecting';
}

/** Returns the key of the device's saved settings. Adapters of one model share it. */
export function getDeviceKey({ usbDevice, deviceId }: ConnectionState): string {
  return usbDevice === null ? deviceId : getUsbDeviceKey(usbDevice);
}

export function getBusConfig({ config, framing }: ConnectionState): BusConfig {
  return { ...config, framing };
}

export function hasBusConfig(state: ConnectionState, config: BusConfig): boolean {
  return isSameBusConfig(getBusConfig(state), config);
}

export function getSlaveLocation(state: ConnectionState, slaveId: number): BusLocation {
  return { slaveIds: [slaveId], config: state.transport === 'usb' ? getBusConfig(state) : null };
}

/** Returns the settings for the profile of a device that answers on this connection. */
export function getProfileSettings({
  transport,
  config,
  framing,
}: ConnectionState): Pick<Profile, 'serialConfig' | 'framing'> {
  return { serialConfig: transport === 'usb' ? config : null, framing };
}

/** Returns text such as "CH340 at 9600 8N1" or "HMSoft over BLE". */
export function describeLink(state: ConnectionState): string {
  return state.transport === 'usb'
    ? `${state.name} at ${formatBusConfig(getBusConfig(state))}`
    : `${state.name} over BLE`;
}
