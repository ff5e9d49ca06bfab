import type { UsbDevice } from '../../../src/models/connection/usbDevice';
import type { ControlLines } from '../../../src/models/schema/serialConfig';
import type { PortOptions } from '../Receiver';
import type { SimulatedBus } from '../SimulatedBus';

export const ADAPTER_NAMES = ['ch340', 'cp2102', 'ftdi'] as const;
export type AdapterName = (typeof ADAPTER_NAMES)[number];

export type AdapterOptions = Pick<
  UsbDevice,
  'vendorId' | 'productId' | 'driverName' | 'productName'
> &
  Pick<PortOptions, 'latencyTimerMs' | 'packetSize'>;

export interface UsbAdapter extends AdapterOptions {
  /** Identifies the adapter across replugs. */
  name: string;
  bus: SimulatedBus;
  onControlLines?(lines: ControlLines): void;
}

const ADAPTER_OPTIONS: Record<AdapterName, AdapterOptions> = {
  ch340: {
    vendorId: 0x1a86,
    productId: 0x7523,
    driverName: 'Ch34xSerialDriver',
    productName: 'USB Serial',
    latencyTimerMs: 2,
    packetSize: 32,
  },
  cp2102: {
    vendorId: 0x10c4,
    productId: 0xea60,
    driverName: 'Cp21xxSerialDriver',
    productName: 'CP2102 USB to UART Bridge Controller',
    latencyTimerMs: 2,
    packetSize: 64,
  },
  ftdi: {
    vendorId: 0x0403,
    productId: 0x6001,
    driverName: 'FtdiSerialDriver',
    productName: 'FT232R USB UART',
    latencyTimerMs: 16,
    packetSize: 62,
  },
};

export function createUsbAdapter(
  name: AdapterName,
  bus: SimulatedBus,
  overrides: Partial<UsbAdapter> = {},
): UsbAdapter {
  return { name, bus, ...ADAPTER_OPTIONS[name], ...overrides };
}
