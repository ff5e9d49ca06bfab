import { createProfile, type Profile } from '../../src/models/schema/profile';
import { createRegister, type RegisterDef } from '../../src/models/schema/register';
import { DRIVE_ADDRESS } from '../simulator/devices/drive';
import { DRIVE_PARAMETERS } from '../simulator/devices/driveParameters';

const OPERATION_REGISTERS: (Partial<RegisterDef> & { id: keyof typeof DRIVE_ADDRESS })[] = [
  {
    id: 'setpoint',
    label: 'Frequency setpoint',
    dataType: 'float32',
    unit: 'Hz',
    isWritable: true,
  },
  {
    id: 'statusWord',
    label: 'Status word',
    displayFormat: 'bits',
    bitLabels: { 0: 'Ready', 1: 'Running', 5: 'Remote' },
  },
  { id: 'state', label: 'State', valueLabels: { 0: 'Stopped', 1: 'Running' } },
  { id: 'motorCurrent', label: 'Motor current', scale: 0.01, unit: 'A' },
  { id: 'outputFrequency', label: 'Output frequency', dataType: 'float32', unit: 'Hz' },
  {
    id: 'serialNumber',
    label: 'Serial number',
    dataType: 'string',
    registerCount: 6,
    readMode: 'once',
    role: 'serialNumber',
  },
];

/** Returns the whole map of the simulated drive. A parameter's ID is "p" and its address. */
export function createDriveProfile(): Profile {
  const parameters = DRIVE_PARAMETERS.map(
    ({ address, groupNumber, groupName, name, unit, scale, maxWord }) =>
      createRegister({
        id: `p${address}`,
        label: name,
        group: `${groupNumber} ${groupName}`,
        description: `Parameter ${(address / 100).toFixed(2)}`,
        address,
        unit,
        scale,
        isWritable: true,
        minValue: 0,
        maxValue: Math.round(maxWord * scale),
      }),
  );
  const operation = OPERATION_REGISTERS.map((fields) =>
    createRegister({ ...fields, address: DRIVE_ADDRESS[fields.id], group: 'Operation' }),
  );
  return createProfile({
    id: 'sample-drive',
    name: 'Simulated drive',
    createdAt: 0,
    slaveId: 3,
    registers: [...operation, ...parameters],
  });
}
