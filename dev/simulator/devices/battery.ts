import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';
import { computeWave } from './signals';

export const BATTERY_SLAVE_ID = 20;
/** Holding registers with the voltage of each cell, in mV. */
export const CELL_ADDRESSES = Array.from({ length: 16 }, (_, index) => 0x2000 + 2 * index);

/** Returns a BMS that counts addresses in bytes, as a JK BMS does: 3 registers from 0x2000 are cells 1 to 3. */
export function createBattery(): SimulatedSlave {
  const battery = new SimulatedSlave(BATTERY_SLAVE_ID, { serialConfig: DEFAULT_SERIAL_CONFIG });
  battery.holdingRegisters.addressStep = 2;
  CELL_ADDRESSES.forEach((address, index) =>
    battery.holdingRegisters.addReadOnly(address, (timeMs) => [
      computeWave(timeMs, 3210 + 10 * index, 2, 5000),
    ]),
  );
  return battery;
}
