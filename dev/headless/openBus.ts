import { DEFAULT_SERIAL_CONFIG } from '../../src/models/serialConfig';
import { getDefaultControlLines } from '../../src/models/usbDevice';
import type { Platform } from '../../src/platform/Platform';
import { systemClock } from '../../src/platform/systemClock';
import { RequestQueue } from '../../src/services/bus/RequestQueue';
import { Connection } from '../../src/services/connection/Connection';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBleSerial } from '../fakes/FakeBleSerial';
import { NodeSerialPort } from './NodeSerialPort';

interface HeadlessBus {
  platform: Pick<Platform, 'clock' | 'lifecycle' | 'serialPort' | 'bleSerial'>;
  connection: Connection;
  queue: RequestQueue;
}

/** Connects the app's services to portPath at baudRate 8N1. End with connection.disconnect(). */
export async function openBus(portPath: string, baudRate: number): Promise<HeadlessBus> {
  const platform = {
    clock: systemClock,
    lifecycle: new FakeAppLifecycle(),
    serialPort: new NodeSerialPort(portPath),
    bleSerial: new FakeBleSerial(systemClock, []),
  };
  const connection = new Connection(platform);
  const queue = new RequestQueue(connection, platform);
  const [device] = await platform.serialPort.listDevices();
  const config = { ...DEFAULT_SERIAL_CONFIG, baudRate };
  if (!(await connection.connectUsb(device, config, getDefaultControlLines(device)))) {
    throw new Error(
      `cannot open port ${portPath} at ${baudRate} baud; check that it exists, is writable and is not in use`,
    );
  }
  return { platform, connection, queue };
}
