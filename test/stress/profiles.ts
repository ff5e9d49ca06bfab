import { buildProfile } from '../helpers/data/profiles';

export const ABSENT_SLAVE_ID = 9;

/** Each operation writes to holding registers of its own, so a write on the wire identifies its sender. */
export const WRITE_ADDRESSES = {
  setpoint: 0,
  bitField: 1,
  firstParameter: 2,
  secondParameter: 3,
  builder: 4,
  repeat: 5,
  quickMessage: 6,
  slaveId: 0x0101,
  baudRate: 0x0102,
};

/** The controller is on both buses, and has other values on each. */
export const CONTROLLER_PROFILE = buildProfile(
  [
    { id: 'measurement', address: 100, alarmHigh: 0 },
    { id: 'setpoint', address: WRITE_ADDRESSES.setpoint, isWritable: true },
    {
      id: 'bitField',
      address: WRITE_ADDRESSES.bitField,
      bitOffset: 0,
      bitCount: 8,
      isWritable: true,
    },
    { id: 'firstParameter', address: WRITE_ADDRESSES.firstParameter, isWritable: true },
    { id: 'secondParameter', address: WRITE_ADDRESSES.secondParameter, isWritable: true },
    WRITE_ADDRESSES.builder,
    WRITE_ADDRESSES.repeat,
    WRITE_ADDRESSES.quickMessage,
    // Its read has the length of the measurement's, so a late response to one matches the other.
    200,
    { slaveId: ABSENT_SLAVE_ID },
  ],
  { id: 'controller', slaveId: 5, pollMs: 200, timeoutMs: 100 },
);

/** The simulated sensor with its factory settings. */
export const NEW_SENSOR_PROFILE = buildProfile(
  [
    { address: WRITE_ADDRESSES.slaveId, role: 'slaveId', isWritable: true },
    { address: WRITE_ADDRESSES.baudRate, role: 'baudRate', isWritable: true },
  ],
  { id: 'newSensor', slaveId: 6, timeoutMs: 100 },
);

export const SERVED_PROFILE = buildProfile([0], { id: 'served', slaveId: ABSENT_SLAVE_ID });

export const OPERATION_PROFILES = [CONTROLLER_PROFILE, NEW_SENSOR_PROFILE, SERVED_PROFILE];
