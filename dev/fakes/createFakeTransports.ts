import type { Clock } from '../../src/platform/Clock';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import { createEsp32Board, ESP32_BOARD_NAME } from '../simulator/devices/esp32Board';
import {
  ADAPTER_NAMES,
  createUsbAdapter,
  type AdapterOptions,
} from '../simulator/devices/usbAdapters';
import type { SimulatedSlave } from '../simulator/SimulatedSlave';
import { FakeBleSerial } from './FakeBleSerial';
import { FakeSerialPort } from './FakeSerialPort';

export interface FakeTransportOptions {
  /** Replaces the slaves on the CH340's bus. */
  slaves?: SimulatedSlave[];
  /** Overrides properties of the CH340, such as latencyTimerMs. */
  adapter?: Partial<AdapterOptions>;
  /** Default: true. With false, memory stays flat because no write or transmission is kept. */
  recordsTraffic?: boolean;
}

export interface FakeTransports {
  simulator: Simulator;
  serialPort: FakeSerialPort;
  bleSerial: FakeBleSerial;
}

/** Returns the simulated devices behind a USB and a BLE transport. Runs on any JavaScript engine. */
export function createFakeTransports(
  clock: Clock,
  { slaves, adapter, recordsTraffic = true }: FakeTransportOptions,
): FakeTransports {
  const simulator = createSimulator(clock);
  const { buses, bleModules } = simulator;
  buses.ch340.slaves = slaves ?? buses.ch340.slaves;
  const serialPort = new FakeSerialPort(
    clock,
    ADAPTER_NAMES.map((name) =>
      createUsbAdapter(name, buses[name], name === 'ch340' ? adapter : {}),
    ),
  );
  // The board starts unplugged.
  serialPort.addAdapter(createEsp32Board(clock));
  serialPort.unplugAdapter(ESP32_BOARD_NAME);
  const bleSerial = new FakeBleSerial(clock, Object.values(bleModules));
  for (const recorder of [...Object.values(buses), serialPort.writes, bleSerial.writes]) {
    recorder.recordsTraffic = recordsTraffic;
  }
  return { simulator, serialPort, bleSerial };
}
