import type { ControlLines } from '../schema/serialConfig';
import { formatHexNumber } from '../text/hex';

/** One serial port of an attached USB device. */
export interface UsbDevice {
  /** Identifies the port until it is unplugged. */
  deviceId: string;
  vendorId: number;
  productId: number;
  portIndex: number;
  portCount: number;
  /** The driver's class name, such as Ch34xSerialDriver; null if the device is not supported. */
  driverName: string | null;
  productName: string | null;
}

/** Opening a CDC board at this rate can start its bootloader. */
export const BOOTLOADER_BAUD_RATE = 1200;

const WCH_VENDOR_ID = 0x1a86;
const CDC_DRIVER_NAME = 'CdcAcmSerialDriver';

const CHIP_NAME_BY_USB_ID: Record<string, string | undefined> = {
  '0403:6001': 'FTDI FT232R',
  '0403:6010': 'FTDI FT2232',
  '0403:6011': 'FTDI FT4232H',
  '0403:6014': 'FTDI FT232H',
  '0403:6015': 'FTDI FT-X',
  '10C4:EA60': 'CP210x',
  '10C4:EA70': 'CP2105',
  '10C4:EA71': 'CP2108',
  '1A86:7523': 'CH340',
  '1A86:5523': 'CH341A',
  '1A86:55D3': 'CH343',
  '1A86:55D4': 'CH9102',
  '16C0:0483': 'Teensy',
  '0D28:0204': 'DAPLink',
  '2E8A:0005': 'Raspberry Pi Pico',
  '2E8A:000A': 'Raspberry Pi Pico',
  '303A:1001': 'ESP32',
  '0483:5740': 'STM32',
  '04D8:00DD': 'MCP2221',
};

const CHIP_FAMILY_BY_DRIVER: Record<string, string | undefined> = {
  [CDC_DRIVER_NAME]: 'USB CDC',
  Ch34xSerialDriver: 'CH34x',
  Cp21xxSerialDriver: 'CP210x',
  FtdiSerialDriver: 'FTDI',
  ProlificSerialDriver: 'PL2303',
};

/** Returns text such as "1A86:7523". */
export function formatUsbId({ vendorId, productId }: UsbDevice): string {
  return `${formatHexNumber(vendorId, 4)}:${formatHexNumber(productId, 4)}`;
}

/** Returns the key of the device's saved settings, which is the same after a replug. */
export function getUsbDeviceKey(device: UsbDevice): string {
  return `usb:${formatUsbId(device)}:${device.portIndex}`;
}

/** Returns the chip's name, with the port number if the chip has several ports. */
export function getUsbDeviceName(device: UsbDevice): string {
  const chipName =
    CHIP_NAME_BY_USB_ID[formatUsbId(device)] ??
    CHIP_FAMILY_BY_DRIVER[device.driverName ?? ''] ??
    'USB device';
  return device.portCount > 1 ? `${chipName} port ${device.portIndex + 1}` : chipName;
}

/** True for a microcontroller with native USB; false for a UART bridge chip. */
export function isCdcBoard(device: UsbDevice): boolean {
  return device.driverName === CDC_DRIVER_NAME && device.vendorId !== WCH_VENDOR_ID;
}

export function startsBootloader(device: UsbDevice, baudRate: number): boolean {
  return baudRate === BOOTLOADER_BAUD_RATE && isCdcBoard(device);
}

/** A CDC board sends nothing without DTR; behind a bridge chip, an asserted line can hold a board in reset. */
export function getDefaultControlLines(device: UsbDevice): ControlLines {
  const isAsserted = isCdcBoard(device);
  return { dtr: isAsserted, rts: isAsserted };
}
