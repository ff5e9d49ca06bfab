import type { ModbusRequest } from '../../src/modbus/pdu/request';
import { DEFAULT_SERIAL_CONFIG, type SerialConfig } from '../../src/models/schema/serialConfig';
import type { Clock } from '../../src/platform/Clock';
import { createAsciiDrive } from './devices/asciiDrive';
import {
  createEsp32Module,
  createHm10Module,
  createNusModule,
  FITNESS_BAND,
  type BleModule,
  type Esp32Module,
} from './devices/bleModules';
import { createDrive } from './devices/drive';
import { createEnergyMeter } from './devices/energyMeter';
import { createInverter } from './devices/inverter';
import { createRelayBoard } from './devices/relayBoard';
import { createSensor } from './devices/sensor';
import { createUnknownBleModule } from './devices/unknownBleModule';
import type { AdapterName } from './devices/usbAdapters';
import { SecondMaster } from './SecondMaster';
import { SimulatedBus } from './SimulatedBus';
import type { SimulatedSlave } from './SimulatedSlave';

const FTDI_BUS_CONFIG: SerialConfig = { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 };

/** Two reads, a write, a read that gives exception 02 and a read of an absent slave. */
const SECOND_MASTER_REQUESTS: ModbusRequest[] = [
  { slaveId: 37, fc: 4, address: 1, quantity: 2, values: null },
  { slaveId: 37, fc: 3, address: 257, quantity: 4, values: null },
  { slaveId: 37, fc: 6, address: 259, quantity: null, values: [0] },
  { slaveId: 37, fc: 3, address: 500, quantity: 1, values: null },
  { slaveId: 38, fc: 4, address: 1, quantity: 2, values: null },
];

/** A logger that expects two SDM630 meters. Slave 3 is absent, and its last read is outside the template. */
const METER_MASTER_REQUESTS: ModbusRequest[] = [
  { slaveId: 1, fc: 4, address: 0, quantity: 18, values: null },
  { slaveId: 1, fc: 4, address: 52, quantity: 12, values: null },
  { slaveId: 1, fc: 4, address: 70, quantity: 6, values: null },
  { slaveId: 1, fc: 16, address: 18, quantity: 2, values: [0, 0] },
  { slaveId: 3, fc: 4, address: 0, quantity: 18, values: null },
  { slaveId: 3, fc: 4, address: 52, quantity: 2, values: null },
  { slaveId: 3, fc: 4, address: 346, quantity: 6, values: null },
];

/** The status block of the ASCII drive, and a write of its frequency setpoint. */
const ASCII_MASTER_REQUESTS: ModbusRequest[] = [
  { slaveId: 4, fc: 3, address: 0x2100, quantity: 11, values: null },
  { slaveId: 4, fc: 6, address: 0x2001, quantity: null, values: [4250] },
];

export interface Simulator {
  buses: Record<AdapterName, SimulatedBus>;
  slaves: Record<
    'sensor' | 'relayBoard' | 'drive' | 'asciiDrive' | 'meter' | 'inverter' | 'ftdiSensor',
    SimulatedSlave
  >;
  bleModules: {
    nus: BleModule;
    esp32: Esp32Module;
    hm10: BleModule;
    fitnessBand: BleModule;
    unknown: BleModule;
  };
  /** On the FTDI adapter's bus; initially stopped. */
  secondMaster: SecondMaster;
  /** On the CP2102 adapter's bus; initially stopped. */
  meterMaster: SecondMaster;
  /** On the CH340 adapter's bus; initially stopped. */
  asciiMaster: SecondMaster;
}

/** Returns the devices that docs/simulator.md lists. */
export function createSimulator(clock: Clock): Simulator {
  const slaves = {
    sensor: createSensor(1, null),
    relayBoard: createRelayBoard(2),
    drive: createDrive(3),
    asciiDrive: createAsciiDrive(4),
    meter: createEnergyMeter(1),
    inverter: createInverter(2, clock),
    ftdiSensor: createSensor(37, FTDI_BUS_CONFIG),
  };
  const buses = {
    ch340: new SimulatedBus(clock, [
      slaves.sensor,
      slaves.relayBoard,
      slaves.drive,
      slaves.asciiDrive,
    ]),
    cp2102: new SimulatedBus(clock, [slaves.meter, slaves.inverter]),
    ftdi: new SimulatedBus(clock, [slaves.ftdiSensor]),
  };
  return {
    buses,
    slaves,
    bleModules: {
      nus: createNusModule(clock),
      esp32: createEsp32Module(clock),
      hm10: createHm10Module(buses.ch340),
      fitnessBand: FITNESS_BAND,
      unknown: createUnknownBleModule(clock),
    },
    secondMaster: new SecondMaster(clock, buses.ftdi, FTDI_BUS_CONFIG, SECOND_MASTER_REQUESTS),
    meterMaster: new SecondMaster(
      clock,
      buses.cp2102,
      DEFAULT_SERIAL_CONFIG,
      METER_MASTER_REQUESTS,
    ),
    asciiMaster: new SecondMaster(
      clock,
      buses.ch340,
      DEFAULT_SERIAL_CONFIG,
      ASCII_MASTER_REQUESTS,
      'ascii',
    ),
  };
}
