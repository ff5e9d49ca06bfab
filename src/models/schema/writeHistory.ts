import { z } from 'zod';

import { READ_FUNCTION_CODES } from '../../modbus/pdu/request';

/** A transmitted write. It stores texts, so that no later edit of the profile changes its meaning. */
const writeRecordSchema = z.object({
  /** The epoch times, in ms, of the first and the last of count identical writes. */
  ts: z.number(),
  lastTs: z.number(),
  count: z.number().int().positive().default(1),
  /** The ID in the request; 0 is a broadcast. */
  slaveId: z.number(),
  /** null for a custom function code. */
  target: z.object({ fc: z.literal(READ_FUNCTION_CODES), address: z.number() }).nullable(),
  /** The words or bits that start at target. */
  values: z.array(z.number()).default([]),
  /** Empty if the profile has no labelled register at target. */
  label: z.string().default(''),
  oldText: z.string().nullable().default(null),
  newText: z.string(),
  readBackText: z.string().nullable().default(null),
  /** A SentWriteOutcome, or broadcast, which has no response. */
  outcome: z.enum([
    'written',
    'accepted',
    'differs',
    'notReadBack',
    'rejected',
    'unconfirmed',
    'broadcast',
  ]),
  /** Why the request was not acknowledged, in the user's words; null if it was, or is a broadcast. */
  errorText: z.string().nullable().default(null),
  /** For an unassigned write, the profiles that the user has said it does not belong to. */
  excludedProfileIds: z.array(z.string()).default([]),
});
export type WriteRecord = z.infer<typeof writeRecordSchema>;

/** The ID of the history whose writes are not known to belong to any profile. */
export const UNASSIGNED_HISTORY_ID = 'unassigned';

/** The writes to the slaves of one profile. id is that of the profile. */
export const writeHistorySchema = z.object({
  id: z.string().min(1),
  /** Oldest first. */
  records: z.array(writeRecordSchema),
  /** The number of writes whose records were removed to keep within MAX_WRITE_RECORD_COUNT. */
  droppedCount: z.number().int().default(0),
});
export type WriteHistory = z.infer<typeof writeHistorySchema>;

/** Enough to write every register of the largest profile twice. */
export const MAX_WRITE_RECORD_COUNT = 4000;
