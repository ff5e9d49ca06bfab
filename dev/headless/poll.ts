import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { RegisterReading } from '../../src/models/monitor/reading';
import { profileSchema, type Profile } from '../../src/models/profile';
import { Poller } from '../../src/services/monitor/Poller';
import { parseIntegerOption, parsePortOptions, PORT_OPTIONS, printJsonLine } from './commandLine';
import { openBus } from './openBus';

const CYCLE_COUNT_RANGE = { min: 1, max: 1e9 };

/** Polls the profile in a JSON file and prints the readings of each cycle. */
export async function runPollCommand(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: { ...PORT_OPTIONS, profile: { type: 'string' }, cycles: { type: 'string' } },
  });
  const { portPath, baudRate } = parsePortOptions(values);
  const cycleCount = parseIntegerOption('cycles', values.cycles, CYCLE_COUNT_RANGE);
  const profile = await readProfile(values.profile);
  const bus = await openBus(portPath, baudRate);
  try {
    const poller = new Poller(bus);
    poller.on('cycle', (readings) => printJsonLine({ readings }));
    await pollCycles(poller, profile, cycleCount);
  } finally {
    await bus.connection.disconnect();
  }
}

/** Resolves to the readings of the last cycle. Rejects if polling stops before it. */
export function pollCycles(
  poller: Poller,
  profile: Profile,
  cycleCount: number,
): Promise<RegisterReading[]> {
  return new Promise((resolve, reject) => {
    let finishedCount = 0;
    poller.on('cycle', (readings) => {
      if (++finishedCount === cycleCount) {
        resolve(readings);
        poller.stop();
      }
    });
    poller.on('stop', (reason) =>
      reject(
        new Error(`polling stopped after ${finishedCount} of ${cycleCount} cycles: ${reason}`),
      ),
    );
    poller.start(profile);
  });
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
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${path} is not a valid Profile: ${reason}`);
  }
}
