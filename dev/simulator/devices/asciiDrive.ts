import { SimulatedSlave } from '../SimulatedSlave';
import { computeWave } from './signals';

const ADDRESS = { command: 0x2000, status: 0x2100 };
/** The two low bits of the command register. */
const COMMAND = { mask: 0x0003, run: 0x0002 };
const RUN_STATE = { stopped: 0, running: 3 };

/** Returns a drive with the register map of a Delta VFD-E. It speaks only Modbus ASCII. */
export function createAsciiDrive(id: number): SimulatedSlave {
  const drive = new SimulatedSlave(id, { framing: 'ascii', maxReadCount: 20 });
  const registers = drive.holdingRegisters;
  registers.addWritable(ADDRESS.command, [COMMAND.run, 5000]);
  registers.addReadOnly(ADDRESS.status, (timeMs) => {
    const [command, setpoint] = registers.getValues(ADDRESS.command, 2) ?? [];
    const isRunning = (command & COMMAND.mask) === COMMAND.run;
    const runState = isRunning ? RUN_STATE.running : RUN_STATE.stopped;
    const frequency = isRunning ? setpoint : 0;
    const current = isRunning ? computeWave(timeMs, 32, 2, 20_000) : 0;
    const busVoltage = computeWave(timeMs, 3240, 15, 30_000);
    const outputVoltage = Math.round(frequency * 0.44);
    const temperature = 41;
    return [
      0,
      runState,
      setpoint,
      frequency,
      current,
      0,
      0,
      0,
      busVoltage,
      outputVoltage,
      temperature,
    ];
  });
  return drive;
}
