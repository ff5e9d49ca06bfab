import { z } from 'zod';

import { FRAMINGS } from '../../modbus/framing/framing';
import { storedSlaveIdSchema, type RegisterRole } from './register';
import { serialConfigSchema } from './serialConfig';

/**
 * In the order of writing. The ID comes first, because the old ID is often taken at the new baud
 * rate, by the first device of a series.
 */
export const LINK_ROLES = ['slaveId', 'baudRate', 'parity'] as const satisfies RegisterRole[];
export type LinkRole = (typeof LINK_ROLES)[number];

const WRITE_STATUSES = ['written', 'unconfirmed', 'notWritten'] as const;
export type WriteStatus = (typeof WRITE_STATUSES)[number];

/** Everything that a request must have to reach one device. */
const deviceLinkSchema = serialConfigSchema.extend({
  slaveId: storedSlaveIdSchema,
  framing: z.enum(FRAMINGS),
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

/** The record of an attempt to give one device another ID or other serial settings. */
export const linkChangeSchema = z.object({
  id: z.string().min(1),
  /** Epoch time, in ms. */
  ts: z.number(),
  profileId: z.string(),
  profileName: z.string(),
  /** The slave of the profile whose registers describe the device. */
  profileSlaveId: storedSlaveIdSchema,
  serialNumber: z.string().nullable(),
  /** Over BLE the serial settings are unknown, so only the slave ID of a link has a meaning. */
  isOverBle: z.boolean(),
  oldLink: deviceLinkSchema,
  newLink: deviceLinkSchema,
  /** Where the device answered at the last check; null if it did not. */
  foundLink: deviceLinkSchema.nullable(),
  writes: z.array(z.object({ role: z.enum(LINK_ROLES), status: z.enum(WRITE_STATUSES) })),
  /** incomplete: the device was found, and does not hold every new value. */
  result: z.enum(['changed', 'needsRestart', 'incomplete', 'notFound', 'interrupted']),
});
export type LinkChange = z.infer<typeof linkChangeSchema>;
