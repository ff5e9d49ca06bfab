import { DEFAULT_SERIAL_CONFIG, type SerialConfig } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';
import { computeWave, decodeFloat32, encodeFloat32 } from './signals';

const PHASE_INDICES = [0, 1, 2];
const MEAN_CURRENTS_A = [12.4, 9.8, 14.1];
const MEAN_POWER_KW = 7.9;
const EXPORTED_ENERGY_KWH = 312.4;
const MS_PER_HOUR = 3_600_000;
const FIRST_SERIAL_NUMBER = 21_034_567;
const SETTING_ADDRESS = { parity: 18, slaveId: 20, baudRate: 28 };
const BAUD_RATES_BY_CODE = [2400, 4800, 9600, 19200, 38400];
const PARITIES_BY_CODE: Partial<SerialConfig>[] = [
  {},
  { parity: 'even' },
  { parity: 'odd' },
  { stopBits: 2 },
];

function getVoltage(timeMs: number, phaseIndex: number): number {
  return computeWave(timeMs, 230.2 + 0.6 * phaseIndex, 1.8, 47_000 + 6000 * phaseIndex);
}

function getCurrent(timeMs: number, phaseIndex: number): number {
  return computeWave(timeMs, MEAN_CURRENTS_A[phaseIndex], 2.5, 61_000 + 14_000 * phaseIndex);
}

function getPowerFactor(timeMs: number): number {
  return computeWave(timeMs, 0.95, 0.02, 83_000);
}

function getPower(timeMs: number, phaseIndex: number): number {
  return getVoltage(timeMs, phaseIndex) * getCurrent(timeMs, phaseIndex) * getPowerFactor(timeMs);
}

function getTotalPower(timeMs: number): number {
  return PHASE_INDICES.reduce((sum, phaseIndex) => sum + getPower(timeMs, phaseIndex), 0);
}

function getReactivePower(timeMs: number): number {
  return getTotalPower(timeMs) * Math.tan(Math.acos(getPowerFactor(timeMs)));
}

function getFrequency(timeMs: number): number {
  return computeWave(timeMs, 50, 0.04, 31_000);
}

function getImportedEnergy(timeMs: number): number {
  return 4821.6 + (MEAN_POWER_KW * timeMs) / MS_PER_HOUR;
}

/** Returns an Eastron SDM630 with its factory settings. Each unitIndex has its own serial number. */
export function createEnergyMeter(id: number, unitIndex = 0): SimulatedSlave {
  const meter = new SimulatedSlave(id, {
    serialConfig: DEFAULT_SERIAL_CONFIG,
    turnaroundMs: 25,
    maxReadCount: 80,
    requiresEvenAddressAndCount: true,
    singleRegisterValue: 0x0070,
    linkChangeTime: 'afterResponse',
  });
  const addMeasurement = (address: number, getValue: (timeMs: number) => number): void =>
    meter.inputRegisters.addReadOnly(address, (timeMs) => encodeFloat32(getValue(timeMs)));

  // Unassigned input registers below 80 read as zero.
  meter.inputRegisters.addReadOnly(0, () => new Array<number>(80).fill(0));
  for (const phaseIndex of PHASE_INDICES) {
    addMeasurement(2 * phaseIndex, (timeMs) => getVoltage(timeMs, phaseIndex));
    addMeasurement(6 + 2 * phaseIndex, (timeMs) => getCurrent(timeMs, phaseIndex));
    addMeasurement(12 + 2 * phaseIndex, (timeMs) => getPower(timeMs, phaseIndex));
  }
  addMeasurement(52, getTotalPower);
  addMeasurement(60, getReactivePower);
  addMeasurement(62, getPowerFactor);
  addMeasurement(70, getFrequency);
  addMeasurement(72, getImportedEnergy);
  addMeasurement(74, () => EXPORTED_ENERGY_KWH);
  addMeasurement(342, (timeMs) => getImportedEnergy(timeMs) + EXPORTED_ENERGY_KWH);

  const settings = meter.holdingRegisters;
  const getSetting = (address: number): number =>
    decodeFloat32(settings.getValues(address, 2) ?? []);
  const serialNumber = FIRST_SERIAL_NUMBER + unitIndex;
  settings.addWritable(SETTING_ADDRESS.parity, encodeFloat32(0));
  settings.addWritable(SETTING_ADDRESS.slaveId, encodeFloat32(id));
  settings.addWritable(SETTING_ADDRESS.baudRate, encodeFloat32(2));
  settings.addReadOnly(0xfc00, () => [serialNumber >>> 16, serialNumber & 0xffff]);
  meter.getStoredLink = () => ({
    id: getSetting(SETTING_ADDRESS.slaveId),
    serialConfig: {
      ...DEFAULT_SERIAL_CONFIG,
      ...PARITIES_BY_CODE[getSetting(SETTING_ADDRESS.parity)],
      baudRate: BAUD_RATES_BY_CODE[getSetting(SETTING_ADDRESS.baudRate)] ?? 9600,
    },
  });
  return meter;
}
