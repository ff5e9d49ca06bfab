/**
 * The native module of react-native-usb-serialport-for-android as patches/ changes it.
 * The package's own JavaScript API matches the unpatched module and must not be imported.
 */
export interface UsbSerialModule {
  list(): Promise<NativeUsbDevice[]>;
  /** Resolves at once: to 1 if permission is already granted, or to 0 after requesting the dialog. */
  tryRequestPermission(deviceId: number): Promise<0 | 1>;
  /** Never prompts. Closes any open port of the device first. */
  open(deviceId: number, portIndex: number, ...parameters: NativeParameters): Promise<unknown>;
  setParameters(deviceId: number, ...parameters: NativeParameters): Promise<void>;
  setDtr(deviceId: number, isAsserted: boolean): Promise<void>;
  setRts(deviceId: number, isAsserted: boolean): Promise<void>;
  send(deviceId: number, hex: string, timeoutMs: number): Promise<void>;
  /** Rejects if the device has no open port. */
  close(deviceId: number): Promise<void>;
}

export type NativeParameters = [
  baudRate: number,
  dataBits: number,
  stopBits: number,
  parity: number,
];

export interface NativeUsbDevice {
  /** Android assigns a new ID at each attach. */
  deviceId: number;
  vendorId: number;
  productId: number;
  productName: string | null;
  driverName: string | null;
  /** 0 if driverName is null. */
  portCount: number;
}

interface UsbSerialModuleEvents {
  usbSerialPortDataReceived(event: { deviceId: number; data: string }): void;
  /** The module has closed the port. */
  usbSerialPortReadFailed(event: { deviceId: number; message: string }): void;
  usbSerialPortDevicesChanged(): void;
  /** Does not carry the answer, because an immutable PendingIntent has no result extras. */
  usbSerialPortPermissionAnswered(): void;
}

/** The part of NativeEventEmitter that the adapter uses. */
export interface UsbSerialEventSource {
  addListener<Name extends keyof UsbSerialModuleEvents>(
    name: Name,
    listener: UsbSerialModuleEvents[Name],
  ): { remove(): void };
}
