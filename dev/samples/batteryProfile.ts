import { createProfile, type Profile } from '../../src/models/schema/profile';
import { createRegister } from '../../src/models/schema/register';
import { BATTERY_SLAVE_ID, CELL_ADDRESSES } from '../simulator/devices/battery';

/** Returns the first four cells of the simulated BMS, with readAcrossGaps on although the BMS misreads it. */
export function createBatteryProfile(): Profile {
  return createProfile({
    id: 'sample-battery',
    name: 'Battery cells',
    createdAt: 0,
    slaveId: BATTERY_SLAVE_ID,
    readAcrossGaps: true,
    registers: CELL_ADDRESSES.slice(0, 4).map((address, index) =>
      createRegister({ id: `cell${index + 1}`, label: `Cell ${index + 1}`, address, unit: 'mV' }),
    ),
  });
}
