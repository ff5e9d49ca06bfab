import type { Framing } from '../../src/modbus/framing/framing';
import { getDefaultControlLines } from '../../src/models/connection/usbDevice';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { systemClock } from '../../src/platform/systemClock';
import { createBusServices, type BusServices } from '../../src/services/BusServices';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBleSerial } from '../fakes/FakeBleSerial';
import { NodeSerialPort } from './NodeSerialPort';

/** Connects the app's services to portPath at baudRate 8N1. End with connection.disconnect(). */
export async function openBus(
  portPath: string,
  baudRate: number,
  framing?: Framing,
): Promise<BusServices> {
  const platform = {
    clock: systemClock,
    lifecycle: new FakeAppLifecycle(),
    serialPort: new NodeSerialPort(portPath),
    bleSerial: new FakeBleSerial(systemClock, []),
  };
  const services = createBusServices(platform);
  const { otherMasterGuard } = services.requestQueue;
  otherMasterGuard.subscribe(() => {
    // A command has no consent prompt, so another master always stops it.
    if (otherMasterGuard.getState() !== null) {
      otherMasterGuard.stopSenders();
    }
  });
  const [device] = await platform.serialPort.listDevices();
  const config = { ...DEFAULT_SERIAL_CONFIG, baudRate };
  if (
    !(await services.connection.connectUsb(device, config, getDefaultControlLines(device), framing))
  ) {
    throw new Error(
      `cannot open port ${portPath} at ${baudRate} baud; check that it exists, is writable and is not in use`,
    );
  }
  return services;
}
