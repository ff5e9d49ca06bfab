import { createProfile, profileSchema } from '../schema/profile';
import { createRegister } from '../schema/register';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { applyLocation, extractSlave, findCommonLocation } from './busLocation';

const SLOW = { ...DEFAULT_SERIAL_CONFIG, framing: 'rtu' };
const FAST = { ...SLOW, baudRate: 19200 };

it('copies a register for each slave, unless it has a slave ID of its own', () => {
  const registers = [
    createRegister({ id: 'a', label: 'Temperature' }),
    createRegister({ id: 'b', label: 'Pump', slaveId: 9 }),
  ];
  const profile = createProfile({ id: 'p', createdAt: 0, registers });

  const copy = applyLocation(profile, { slaveIds: [3, 4], config: null });

  expect(profileSchema.parse(copy).registers).toMatchObject([
    { label: 'Temperature', slaveId: 3 },
    { label: 'Temperature', slaveId: 4 },
    { label: 'Pump', slaveId: 9 },
  ]);
});

it.each([
  ['Temperature (slave 2)', 'Temperature'],
  ['Slave 2 holding register 0', 'Holding register 0'],
  ['', ''],
])('extracts a slave without its ID in the format 1 label "%s"', (label, expectedLabel) => {
  const registers = [createRegister({ id: 'a', label, slaveId: 2 })];
  const profile = createProfile({ id: 'p', createdAt: 0, registers });

  expect(extractSlave(profile, 2).registers).toMatchObject([{ label: expectedLabel }]);
});

it('finds the settings that the most slaves share', () => {
  const slaves = [
    { slaveId: 1, config: SLOW },
    { slaveId: 7, config: FAST },
    { slaveId: 2, config: { ...FAST } },
  ];

  expect(findCommonLocation(slaves)).toEqual({ slaveIds: [2, 7], config: FAST });
});
