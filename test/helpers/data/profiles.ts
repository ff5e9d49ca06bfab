import { loadTemplates } from '../../../src/devices/templates';
import { createProfile, type Profile } from '../../../src/models/schema/profile';
import { createRegister, type RegisterDef } from '../../../src/models/schema/register';

/** A number stands for a uint16 holding register at that address. */
export type RegisterFields = number | Partial<RegisterDef>;

/** Returns the profile "Boiler", whose registers have the IDs r0, r1 and so on. */
export function buildProfile(registers: RegisterFields[], fields: Partial<Profile> = {}) {
  return createProfile({
    id: 'boiler',
    name: 'Boiler',
    createdAt: 0,
    registers: registers.map((register, index) =>
      createRegister({
        id: `r${index}`,
        ...(typeof register === 'number' ? { address: register } : register),
      }),
    ),
    ...fields,
  });
}

/** The temperature and humidity of the simulated sensor. */
export const SENSOR_REGISTERS: RegisterFields[] = [
  { label: 'Temperature', dataType: 'int16', scale: 0.1, unit: '°C' },
  { label: 'Humidity', address: 1, scale: 0.1, unit: '%' },
];

/** Temperature and Return have the same unit, and Humidity has another. */
export const TWO_TEMPERATURE_PROFILE = buildProfile([
  ...SENSOR_REGISTERS,
  { label: 'Return', address: 1, scale: 0.1, unit: '°C' },
]);

/** Has two groups. The simulated sensor has no register at the address of Missing. */
export const PLANT_PROFILE = buildProfile([
  { label: 'Temperature', group: 'Room', alarmHigh: 100 },
  { label: 'Missing', group: 'Plant', address: 50 },
  { label: 'Humidity', group: 'Room', address: 1, isStarred: true },
]);

export function getTemplateProfile(id: string) {
  return loadTemplates().find(({ profile }) => profile.id === id).profile;
}
