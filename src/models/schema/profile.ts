import { z } from 'zod';

import type { SlaveRange } from '../../modbus/pdu/addressRange';
import { createIntegerSchema, type Range } from './range';
import {
  getRegisterRange,
  REGISTER_COUNT_RANGE,
  registerSchema,
  storedSlaveIdSchema,
  type RegisterDef,
} from './register';
import { serialConfigSchema } from './serialConfig';

export const POLL_INTERVAL_RANGE_MS: Range = { min: 200, max: 60000 };
export const RESPONSE_TIMEOUT_RANGE_MS: Range = { min: 100, max: 5000 };
export const REQUEST_GAP_RANGE_MS: Range = { min: 0, max: 5000 };
export const MAX_PROFILE_REGISTER_COUNT = 2000;

export const MONITOR_LAYOUTS = ['cards', 'list', 'table'] as const;
export type MonitorLayout = (typeof MONITOR_LAYOUTS)[number];

export const profileSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  slaveId: storedSlaveIdSchema,
  pollMs: createIntegerSchema(POLL_INTERVAL_RANGE_MS),
  timeoutMs: createIntegerSchema(RESPONSE_TIMEOUT_RANGE_MS),
  registers: z
    .array(registerSchema)
    .max(MAX_PROFILE_REGISTER_COUNT)
    .refine((registers) => new Set(registers.map(({ id }) => id)).size === registers.length, {
      error: 'Two registers have the same id',
    }),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** Allows a request to include unlisted addresses. Some devices clear a register when it is read. */
  readAcrossGaps: z.boolean().default(false),
  maxReadCount: createIntegerSchema(REGISTER_COUNT_RANGE).default(REGISTER_COUNT_RANGE.max),
  /** The silence that the device needs before each request. */
  requestGapMs: createIntegerSchema(REQUEST_GAP_RANGE_MS).default(0),
  /** The device's serial settings, if known. */
  serialConfig: serialConfigSchema.nullable().default(null),
  framing: z.enum(['rtu', 'ascii']).default('rtu'),
  note: z.string().default(''),
  /** null: Monitor chooses by the number of registers. */
  monitorLayout: z.enum(MONITOR_LAYOUTS).nullable().default(null),
});
export type Profile = z.infer<typeof profileSchema>;

/** Returns a valid profile: slave 1, polled every second, with no registers, except for fields. */
export function createProfile(
  fields: Partial<Profile> & Pick<Profile, 'id' | 'createdAt'>,
): Profile {
  return profileSchema.parse({
    name: '',
    slaveId: 1,
    pollMs: 1000,
    timeoutMs: 1000,
    registers: [],
    updatedAt: fields.createdAt,
    ...fields,
  });
}

export function getSlaveId(profile: Pick<Profile, 'slaveId'>, register: RegisterDef): number {
  return register.slaveId ?? profile.slaveId;
}

export function getSlaveRange(profile: Profile, register: RegisterDef): SlaveRange {
  return { slaveId: getSlaveId(profile, register), ...getRegisterRange(register) };
}

/** Returns the distinct slave IDs that the profile's registers are read from. */
export function listSlaveIds(profile: Profile): number[] {
  return [...new Set(profile.registers.map((register) => getSlaveId(profile, register)))];
}
