import type { UsbDevice } from '../models/connection/usbDevice';
import type { ControlLines, SerialConfig } from '../models/schema/serialConfig';
import type { EventSource } from './EventSource';
import type { TransportError } from './TransportError';

export interface SerialPortEvents {
  /** Chunk boundaries say nothing about frame boundaries. The listener may keep the array. */
  data(bytes: Uint8Array): void;
  /** The open device was unplugged, and the port is closed. Raised once, and never by close(). */
  detached(): void;
  /** Reading failed while the device is still attached, and the port is closed. */
  error(error: TransportError): void;
  /** A USB device was attached or detached. */
  devicesChanged(): void;
}

/** At most one open USB serial port. Every method rejects with TransportError. */
export interface SerialPort extends EventSource<SerialPortEvents> {
  /** Returns one entry per port, and one with a null driverName per unsupported device. */
  listDevices(): Promise<UsbDevice[]>;
  /** Asks for USB permission if it is needed. Closes a port that is already open. */
  open(deviceId: string, config: SerialConfig): Promise<void>;
  /** Changes the settings without reopening the port or changing the control lines. */
  setConfig(config: SerialConfig): Promise<void>;
  setControlLines(lines: ControlLines): Promise<void>;
  /** Resolves when the chip has accepted the bytes, before they have left the UART. Calls must not overlap. */
  write(bytes: Uint8Array): Promise<void>;
  /** Does nothing if the port is closed, and never rejects. */
  close(): Promise<void>;
}
