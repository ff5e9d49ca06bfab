import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { findVersionError, FORMAT_VERSION } from './formatVersion';
import { parseJsonObject } from './json';
import { omitDefaults } from './omitDefaults';
import { parseHandEditedFields } from './parseFields';
import { MAX_PROFILE_REGISTER_COUNT } from './profile';
import { registerSchema, storedSlaveIdSchema } from './register';

/** A snapshot of 2,000 registers takes about 0.4 MB. */
export const MAX_SNAPSHOT_SIZE_MB = 5;

/** The latest time that a Date can hold. */
const MAX_EPOCH_MS = 8.64e15;

export const savedRegisterSchema = z
  .object(registerSchema.shape)
  .pick({
    label: true,
    fc: true,
    address: true,
    bitOffset: true,
    bitCount: true,
    dataType: true,
    wordOrder: true,
    scale: true,
    offset: true,
    scaleFactorAddress: true,
    unit: true,
  })
  .extend({
    /** It is in the register's unit and has every digit, so it is valid for any exponent. It is null if the read failed. */
    value: z
      .string()
      .refine((text) => normalizeNumberText(text).error === undefined, {
        error: ({ input }) => normalizeNumberText(String(input)).error,
      })
      .nullable()
      .default(null),
    /** Why value is null, in the user's words. */
    note: z.string().default(''),
  });
export type SavedRegister = z.infer<typeof savedRegisterSchema>;

/** Identifies a register within a slave. Register IDs cannot, as each import of a map has its own. */
export function getLocationKey({
  fc,
  address,
  bitOffset,
  bitCount,
}: Pick<SavedRegister, 'fc' | 'address' | 'bitOffset' | 'bitCount'>): string {
  return [fc, address, bitOffset, bitCount].join(':');
}

/** The values of one slave's writable registers. It refers to no profile, so it works on any phone. */
export const snapshotSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** Epoch time, in ms. */
  savedAt: z.number().min(0).max(MAX_EPOCH_MS),
  profileName: z.string().default(''),
  slaveId: storedSlaveIdSchema,
  serialNumber: z.string().nullable().default(null),
  values: z.array(savedRegisterSchema).min(1).max(MAX_PROFILE_REGISTER_COUNT),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function formatSnapshotFile(snapshot: Snapshot): string {
  const [fields] = omitDefaults(snapshotSchema, [snapshot]);
  return `${JSON.stringify({ version: FORMAT_VERSION, ...fields }, null, 2)}\n`;
}

export function parseSnapshotFile(bytes: Uint8Array): ParseResult<Snapshot> {
  const { value: file, error } = parseJsonObject(legacyHookDecode(bytes, 'utf-8'));
  if (file === undefined) {
    return { error };
  }
  if (!('values' in file)) {
    return {
      error:
        'This file is not a snapshot. Add a profile on the Profiles tab, and restore a backup in Settings.',
    };
  }
  const versionError = findVersionError(file);
  return versionError
    ? { error: versionError }
    : parseHandEditedFields(snapshotSchema, { id: 'import', ...file });
}
