import type { BleDevice, BleProfile } from '../models/connection/bleDevice';
import type { CharacteristicChoice } from '../models/schema/settings';
import type { EventSource } from './EventSource';

export interface BleSerialEvents {
  /** One notification. The listener may keep the array. */
  data(bytes: Uint8Array): void;
  /** The link was lost. Never raised by disconnect() or by a failed connect(). */
  disconnected(): void;
  /** An advertisement during scan(); one device is reported many times. */
  advertisement(device: BleDevice): void;
  /** The phone's Bluetooth was turned on. */
  poweredOn(): void;
  /** The phone's Bluetooth is no longer on. It may be raised twice, and before or after disconnected. */
  poweredOff(): void;
}

/**
 * At most one link to a BLE serial module. scan() and connect() ask for the runtime permissions.
 * Every method rejects with TransportError.
 */
export interface BleSerial extends EventSource<BleSerialEvents> {
  /** Resolves after durationMs, or earlier on stopScan() or connect(). It may also end in the background. */
  scan(durationMs: number): Promise<void>;
  stopScan(): void;
  /**
   * Resolves once notifications are subscribed. If the device has neither choice nor a known layout,
   * it rejects with NoSerialServiceError, having written nothing.
   */
  connect(id: string, choice?: CharacteristicChoice): Promise<BleProfile>;
  /** Writes chunks of at most MTU - 3 bytes and resolves after the last one. Calls must not overlap. */
  write(bytes: Uint8Array): Promise<void>;
  /** Also makes a pending connect() reject. Does nothing without a link, and never rejects. */
  disconnect(): Promise<void>;
}
