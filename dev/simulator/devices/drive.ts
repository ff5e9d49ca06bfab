import { packWords, unpackWords } from '../../../src/modbus/pdu/packing';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';
import { DRIVE_PARAMETERS } from './driveParameters';
import { computeWave, encodeFloat32 } from './signals';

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
  registers.addReadOnly(DRIVE_ADDRESS.serialNumber, () =>
    unpackWords(new TextEncoder().encode('VFD-204817\0\0'), 0, 6),
  );
  return drive;
}

function decodeFloat32(words: number[]): number {
  return new DataView(Uint8Array.from(packWords(words)).buffer).getFloat32(0);
}

function encodeUint64(value: bigint): number[] {
  return [48n, 32n, 16n, 0n].map((shift) => Number((value >> shift) & 0xffffn));
}
