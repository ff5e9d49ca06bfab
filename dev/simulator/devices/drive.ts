import { unpackWords } from '../../../src/modbus/pdu/packing';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';
import { DRIVE_PARAMETERS } from './driveParameters';
import { computeWave, decodeFloat32, encodeFloat32 } from './signals';

const RUN_COIL = 0;
export const DRIVE_ADDRESS = {
  setpoint: 0,
  rampTime: 2,
  statusWord: 3,
  state: 4,
  motorCurrent: 5,
  outputFrequency: 6,
  pulseCount: 8,
  serialNumber: 12,
};
const STATUS = { ready: 0x0001, running: 0x0002, remoteControl: 2 << 4 };
const STATE = { stopped: 0, running: 1 };
/** Above 2^53, so that decoding it through a double changes its last digits. */
const INITIAL_PULSE_COUNT = 9_007_199_254_740_993n;

const FIRST_SERIAL_NUMBER = 204817;
/** On the installed drive, every fifth parameter of these groups is not at its factory value. */
const COMMISSIONED_GROUP_NAMES = ['Ramps', 'Limits', 'Motor data'];

const IDENTIFICATION = [
  'Twinlead',
  'SIM-VFD-750',
  'V2.14',
  'https://example.com',
  'Simulated drive',
  'VFD 0.75 kW',
];

/** Returns a motor drive whose status follows its run coil and whose output follows its setpoint. */
export function createDrive(id: number): SimulatedSlave {
  const drive = new SimulatedSlave(id, {
    serialConfig: DEFAULT_SERIAL_CONFIG,
    turnaroundMs: 20,
    identification: IDENTIFICATION,
  });
  const registers = drive.holdingRegisters;
  const isRunning = (): boolean => drive.coils.getValue(RUN_COIL) === 1;
  const getSetpoint = (): number =>
    decodeFloat32(registers.getValues(DRIVE_ADDRESS.setpoint, 2) ?? []);

  DRIVE_PARAMETERS.forEach(({ address, initialWord }) =>
    registers.addWritable(address, [initialWord]),
  );
  drive.coils.addWritable(RUN_COIL, [1]);
  registers.addWritable(DRIVE_ADDRESS.setpoint, encodeFloat32(42.5));
  registers.addWritable(DRIVE_ADDRESS.rampTime, [50]);
  registers.addReadOnly(DRIVE_ADDRESS.statusWord, () => [
    STATUS.ready | STATUS.remoteControl | (isRunning() ? STATUS.running : 0),
  ]);
  registers.addReadOnly(DRIVE_ADDRESS.state, () => [isRunning() ? STATE.running : STATE.stopped]);
  registers.addReadOnly(DRIVE_ADDRESS.motorCurrent, (timeMs) => [
    isRunning() ? computeWave(timeMs, 184, 12, 20_000) : 0,
  ]);
  registers.addReadOnly(DRIVE_ADDRESS.outputFrequency, (timeMs) =>
    encodeFloat32(isRunning() ? getSetpoint() * computeWave(timeMs, 1, 0.002, 8000) : 0),
  );
  registers.addReadOnly(DRIVE_ADDRESS.pulseCount, (timeMs) =>
    encodeUint64(INITIAL_PULSE_COUNT + BigInt(Math.floor(timeMs / 100))),
  );
  registers.addReadOnly(DRIVE_ADDRESS.serialNumber, () => encodeSerialNumber(0));
  return drive;
}

/** Returns a stopped drive with its factory settings. Each unitIndex has its own serial number. */
export function createFactoryDrive(id: number, unitIndex: number): SimulatedSlave {
  const drive = createDrive(id);
  const registers = drive.holdingRegisters;
  drive.coils.setValues(RUN_COIL, [0]);
  registers.setValues(DRIVE_ADDRESS.setpoint, encodeFloat32(0));
  registers.setValues(DRIVE_ADDRESS.rampTime, [100]);
  registers.setValues(DRIVE_ADDRESS.serialNumber, encodeSerialNumber(unitIndex));
  DRIVE_PARAMETERS.filter(
    ({ groupName }, index) => COMMISSIONED_GROUP_NAMES.includes(groupName) && index % 5 === 0,
  ).forEach(({ address, initialWord }) =>
    registers.setValues(address, [Math.floor(initialWord / 2)]),
  );
  return drive;
}

function encodeSerialNumber(unitIndex: number): number[] {
  return unpackWords(new TextEncoder().encode(`VFD-${FIRST_SERIAL_NUMBER + unitIndex}\0\0`), 0, 6);
}

function encodeUint64(value: bigint): number[] {
  return [48n, 32n, 16n, 0n].map((shift) => Number((value >> shift) & 0xffffn));
}
