import { parseArgs } from 'node:util';

import {
  parseIntegerOption,
  parsePortOptions,
  PORT_OPTIONS,
  printJsonLine,
  readProfile,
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
