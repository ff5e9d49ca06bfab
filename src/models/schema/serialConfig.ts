import { z } from 'zod';

import type { Framing } from '../../modbus/framing/framing';
import { createIntegerSchema, type Range } from './range';

export const BAUD_RATE_RANGE: Range = { min: 1200, max: 921600 };

export const STANDARD_BAUD_RATES = [
  1200, 2400, 4800, 9600, 14400, 19200, 38400, 57600, 115200, 230400, 460800, 921600,
];

export const serialConfigSchema = z.object({
  baudRate: createIntegerSchema(BAUD_RATE_RANGE),
  dataBits: z.literal([7, 8]),
  parity: z.enum(['none', 'even', 'odd']),
  stopBits: z.literal([1, 2]),
});
export type SerialConfig = z.infer<typeof serialConfigSchema>;

/** Everything that must match for a slave to understand a request. */
export interface BusConfig extends SerialConfig {
  framing: Framing;
}

export const DEFAULT_SERIAL_CONFIG: SerialConfig = {
  baudRate: 9600,
  dataBits: 8,
  parity: 'none',
  stopBits: 1,
};

export const controlLinesSchema = z.object({ dtr: z.boolean(), rts: z.boolean() });
export type ControlLines = z.infer<typeof controlLinesSchema>;

/** Returns the wire time of one character: start bit, data bits, parity bit and stop bits. */
export function getCharacterTimeMs({ baudRate, dataBits, parity, stopBits }: SerialConfig): number {
  const bitCount = 1 + dataBits + (parity === 'none' ? 0 : 1) + stopBits;
  return (bitCount * 1000) / baudRate;
}

/** Returns text such as "9600 8N1". */
export function formatSerialConfig({ baudRate, dataBits, parity, stopBits }: SerialConfig): string {
  return `${baudRate} ${dataBits}${parity[0].toUpperCase()}${stopBits}`;
}

export function isSameSerialConfig(first: SerialConfig, second: SerialConfig): boolean {
  return (
    first.baudRate === second.baudRate &&
    first.dataBits === second.dataBits &&
    first.parity === second.parity &&
    first.stopBits === second.stopBits
  );
}

/** Returns text such as "9600 8N1" or "9600 7E1 ASCII". RTU is the default, and is not named. */
export function formatBusConfig(config: BusConfig): string {
  return formatSerialConfig(config) + (config.framing === 'ascii' ? ' ASCII' : '');
}

export function isSameBusConfig(first: BusConfig, second: BusConfig): boolean {
  return isSameSerialConfig(first, second) && first.framing === second.framing;
}
