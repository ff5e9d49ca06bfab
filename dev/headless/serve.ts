import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { RegisterDef } from '../../src/models/schema/register';
import { SlaveMemory } from '../../src/models/slave/SlaveMemory';
import { setValueTexts } from '../../src/models/slave/valueChange';
import { SlaveServer } from '../../src/services/slave/SlaveServer';
import { Store, waitForState } from '../../src/services/Store';
import {
  describeInputError,
  parsePortOptions,
  PORT_OPTIONS,
  printJsonLine,
  readProfile,
} from './commandLine';
import { openBus } from './openBus';

const JSON_STRING_OR_NUMBER_PATTERN = /"(?:[^"\\]|\\.)*"|-?\d[\d.eE+-]*/g;

const valuesSchema = z.record(z.string(), z.union([z.string(), z.boolean().transform(Number)]));

/** Acts as the slaves of the profile in a JSON file and prints each request, until SIGTERM or SIGINT. */
export async function runServeCommand(args: string[]): Promise<void> {
  const { values: options } = parseArgs({
    args,
    options: { ...PORT_OPTIONS, profile: { type: 'string' }, values: { type: 'string' } },
  });
  const { portPath, baudRate, framing } = parsePortOptions(options);
  const profile = await readProfile(options.profile);
  const memory = new SlaveMemory(profile);
  if (options.values !== undefined) {
    await loadValues(memory, options.values).catch((error: unknown) => {
      throw new Error(`${options.values} holds no valid values: ${describeInputError(error)}`);
    });
  }
  const bus = await openBus(portPath, baudRate, framing ?? profile.framing);
  const server = new SlaveServer(bus, new Store([profile]), () => memory);
  server.on('request', (request, outcome) => printJsonLine({ ...outcome, ...request }));
  process.once('SIGTERM', () => server.stop()).once('SIGINT', () => server.stop());

  await server.start(profile.id);
  if (server.getState().status === 'serving') {
    printJsonLine({ status: 'ready' });
  }
  await waitForState(server, ({ status }) => status === 'stopped');
  const { stopCause } = server.getState();
  if (stopCause !== null) {
    const { cause, ...details } = stopCause;
    printJsonLine({ status: cause, ...details });
  }
  await bus.connection.disconnect();
}

/** Turns each number into a string, because JSON.parse would round a 64-bit integer. */
function quoteNumbers(jsonText: string): string {
  return jsonText.replace(JSON_STRING_OR_NUMBER_PATTERN, (token) =>
    token.startsWith('"') ? token : `"${token}"`,
  );
}

async function loadValues(memory: SlaveMemory, path: string): Promise<void> {
  const json: unknown = JSON.parse(quoteNumbers(new TextDecoder().decode(await readFile(path))));
  const registersById = new Map(
    memory.profile.registers.map((register) => [register.id, register]),
  );
  const texts = new Map<RegisterDef, string>();
  for (const [id, value] of Object.entries(valuesSchema.parse(json))) {
    const register = registersById.get(id);
    if (register === undefined) {
      throw new Error(`the profile has no register with id ${id}`);
    }
    texts.set(register, String(value));
  }
  const messages = [...setValueTexts(memory, texts)].map(
    ([register, error]) => `register ${register.id} cannot hold ${texts.get(register)}. ${error}`,
  );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
