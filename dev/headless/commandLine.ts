import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { FRAMINGS, type Framing } from '../../src/modbus/framing/framing';
import { profileSchema, type Profile } from '../../src/models/schema/profile';
import type { Range } from '../../src/models/schema/range';
import { BAUD_RATE_RANGE } from '../../src/models/schema/serialConfig';

/** The parseArgs options of every command that opens a port. */
export const PORT_OPTIONS = {
  port: { type: 'string' },
  baud: { type: 'string' },
  framing: { type: 'string' },
} as const;

export function parsePortOptions(values: { port?: string; baud?: string; framing?: string }): {
  portPath: string;
  baudRate: number;
  framing: Framing | undefined;
} {
  if (!values.port) {
    throw new Error('--port is required');
  }
  const framing = FRAMINGS.find((name) => name === values.framing);
  if (framing !== values.framing) {
    throw new Error(`--framing must be ${FRAMINGS.join(' or ')}, received ${values.framing}`);
  }
  const baudRate = parseIntegerOption('baud', values.baud, BAUD_RATE_RANGE);
  return { portPath: values.port, baudRate, framing };
}

export function parseIntegerOption(
  name: string,
  text: string | undefined,
  { min, max }: Range,
): number {
  if (text === undefined) {
    throw new Error(`--${name} is required`);
  }
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`--${name} must be an integer in ${min}..${max}, received ${text}`);
  }
  return value;
}

/** Prints value as one line of JSON. A bigint becomes a string, so that no digit is lost. */
export function printJsonLine(value: object): void {
  console.log(
    JSON.stringify(value, (_, item: unknown) => (typeof item === 'bigint' ? String(item) : item)),
  );
}

/** Returns the reason that JSON input could not be read, parsed or validated. */
export function describeInputError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}

export async function readProfile(path: string | undefined): Promise<Profile> {
  if (path === undefined) {
    throw new Error('--profile is required');
  }
  try {
    return profileSchema
      .refine(({ registers }) => registers.length > 0, 'registers must not be empty')
      .parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (error) {
    throw new Error(`${path} is not a valid Profile: ${describeInputError(error)}`);
  }
}
