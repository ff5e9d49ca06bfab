import { getDefaultControlLines } from '../../src/models/connection/usbDevice';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { createBusServices, type BusServices } from '../../src/services/BusServices';
import type { Connection } from '../../src/services/connection/Connection';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from './createFakePlatform';

interface LinkOptions {
  baudRate?: number;
  /** usb connects to the CH340 and ble to the HM-10; both are on platform.bus. */
  transport?: 'usb' | 'ble';
}

export async function openFakeLink(
  platform: FakePlatform,
  connection: Connection,
  { baudRate = 9600, transport = 'usb' }: LinkOptions = {},
): Promise<void> {
  const [device] = await platform.serialPort.listDevices();
  await platform.fakeClock.runUntilSettled(
    transport === 'usb'
      ? connection.connectUsb(
          device,
          { ...DEFAULT_SERIAL_CONFIG, baudRate },
          getDefaultControlLines(device),
        )
      : connection.connectBle(platform.simulator.bleModules.hm10),
  );
}

/** Returns the app's Connection and RequestQueue, connected to the simulated bus on fake time. */
export async function connectFakeBus(
  options: FakePlatformOptions & LinkOptions = {},
): Promise<BusServices & { platform: FakePlatform }> {
  const platform = createFakePlatform(options);
  const services = createBusServices(platform);
  await openFakeLink(platform, services.connection, options);
  return { ...services, platform };
}
