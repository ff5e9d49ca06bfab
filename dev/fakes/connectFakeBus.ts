import { getDefaultControlLines } from '../../src/models/connection/usbDevice';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { createBusServices, type BusServices } from '../../src/services/BusServices';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from './createFakePlatform';

interface Options extends FakePlatformOptions {
  baudRate?: number;
  /** usb connects to the CH340 and ble to the HM-10; both are on platform.bus. */
  transport?: 'usb' | 'ble';
}

/** Returns the app's Connection and RequestQueue, connected to the simulated bus on fake time. */
export async function connectFakeBus({
  baudRate = 9600,
  transport = 'usb',
  ...options
}: Options = {}): Promise<BusServices & { platform: FakePlatform }> {
  const platform = createFakePlatform(options);
  const services = createBusServices(platform);
  const [device] = await platform.serialPort.listDevices();
  await platform.fakeClock.runUntilSettled(
    transport === 'usb'
      ? services.connection.connectUsb(
          device,
          { ...DEFAULT_SERIAL_CONFIG, baudRate },
          getDefaultControlLines(device),
        )
      : services.connection.connectBle(platform.simulator.bleModules.hm10),
  );
  return { ...services, platform };
}
