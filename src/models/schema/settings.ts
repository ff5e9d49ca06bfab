import { z } from 'zod';

import { FRAMINGS } from '../../modbus/framing/framing';
import { lineEndingSchema } from './lineEnding';
import { RESPONSE_TIMEOUT_RANGE_MS } from './profile';
import { createIntegerSchema, type Range } from './range';
import { controlLinesSchema, DEFAULT_SERIAL_CONFIG, serialConfigSchema } from './serialConfig';

export const LOG_LIMIT_RANGE: Range = { min: 100, max: 50000 };
export const INTER_FRAME_RANGE_MS: Range = { min: 0, max: 1000 };
export const ADDRESS_NOTATIONS = ['zeroBased', 'hex', 'modicon'] as const;

const characteristicIdSchema = z.object({ serviceUUID: z.string(), uuid: z.string() });
export type CharacteristicId = z.infer<typeof characteristicIdSchema>;

const characteristicChoiceSchema = z.object({
  write: characteristicIdSchema,
  notify: characteristicIdSchema,
});
export type CharacteristicChoice = z.infer<typeof characteristicChoiceSchema>;

export const settingsSchema = z.object({
  defaultConfig: serialConfigSchema.default(DEFAULT_SERIAL_CONFIG),
  /** Keyed by usb:VID:PID:portIndex, because Android's device ID changes on replug. */
  lastConfigByDevice: z.record(z.string(), serialConfigSchema).default({}),
  controlLinesByDevice: z.record(z.string(), controlLinesSchema).default({}),
  /** A BLE module is keyed by its address. A device without an entry uses RTU. */
  framingByDevice: z.record(z.string(), z.enum(FRAMINGS)).default({}),
  /** It holds the user's choice for each BLE module that has no known serial service. */
  characteristicsByDevice: z.record(z.string(), characteristicChoiceSchema).default({}),
  logLimit: createIntegerSchema(LOG_LIMIT_RANGE).default(5000),
  interFrameMs: createIntegerSchema(INTER_FRAME_RANGE_MS).default(5),
  keepAwake: z.boolean().default(false),
  /** It applies to the Builder and quick messages. A profile has its own timeoutMs. */
  responseTimeoutMs: createIntegerSchema(RESPONSE_TIMEOUT_RANGE_MS).default(1000),
  addressNotation: z.enum(ADDRESS_NOTATIONS).default('zeroBased'),
  /** Allows slave ID 0 (broadcast) and 248..255 in forms. */
  allowReservedSlaveIds: z.boolean().default(false),
  displayMode: z.enum(['hex', 'ascii', 'both']).default('both'),
  showsTimestamps: z.boolean().default(true),
  showsLineEndings: z.boolean().default(true),
  inputMode: z.enum(['hex', 'text']).default('text'),
  lineEnding: lineEndingSchema.default('crlf'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
