import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { profileSchema, type Profile } from '../../src/models/schema/profile';
import {
  describeInputError,
  parseIntegerOption,
  parsePortOptions,
  PORT_OPTIONS,
  printJsonLine,
} from './commandLine';
import { openBus } from './openBus';
import { pollCycles } from './pollCycles';

const CYCLE_COUNT_RANGE = { min: 1, max: 1e9 };

/** Polls the profile in a JSON file and prints the readings of each cycle. */
export async function runPollCommand(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { ...PORT_OPTIONS, profile: { type: 'string' }, cycles: { type: 'string' } },
  });
  const { portPath, baudRate, framing } = parsePortOptions(values);
  const cycleCount = parseIntegerOption('cycles', values.cycles, CYCLE_COUNT_RANGE);
  const profile = await readProfile(values.profile);
  const bus = await openBus(portPath, baudRate, framing ?? profile.framing);
  try {
    await pollCycles(bus, profile, cycleCount, (readings) => printJsonLine({ readings }));
  } finally {
    await bus.connection.disconnect();
  }
}

async function readProfile(path: string | undefined): Promise<Profile> {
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
