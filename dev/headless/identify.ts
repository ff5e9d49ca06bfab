import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getSlaveIdRange } from '../../src/models/schema/slaveId';
import { systemClock } from '../../src/platform/systemClock';
import { DeviceRecognizer } from '../../src/services/discovery/recognition/DeviceRecognizer';
import { DeviceLibrary } from '../../src/services/library/DeviceLibrary';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { parseIntegerOption, parsePortOptions, PORT_OPTIONS, printJsonLine } from './commandLine';
import { openBus } from './openBus';

const OPTIONS = {
  ...PORT_OPTIONS,
  slave: { type: 'string' },
  library: { type: 'string' },
} as const;

async function openLibrary(zipPath: string | undefined): Promise<DeviceLibrary> {
  const library = new DeviceLibrary(new FakeFileStore('documents'), systemClock);
  if (zipPath !== undefined) {
    const { size } = await stat(zipPath);
    const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await readFile(zipPath));
    await library.addFile({ name: zipPath, sizeBytes: size, readBytes });
  }
  const { errorCause } = library.getState();
  if (errorCause !== null) {
    throw new Error(`cannot use --library ${zipPath}: ${errorCause}`);
  }
  return library;
}

/** Prints the candidates for one slave, best first. An early end goes to standard error. */
export async function runIdentifyCommand(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { portPath, baudRate, framing } = parsePortOptions(values);
  const slaveId = parseIntegerOption('slave', values.slave, getSlaveIdRange(true));
  const library = await openLibrary(values.library);
  const bus = await openBus(portPath, baudRate, framing);
  const recognizer = new DeviceRecognizer(bus, library);
  try {
    await recognizer.start(slaveId);
  } finally {
    await bus.connection.disconnect();
  }
  const { status, candidates, hasFailedRequest } = recognizer.getState();
  for (const { source, profile } of candidates) {
    const evidence = source === 'template' ? 'values' : 'identity';
    printJsonLine({ name: profile.name, evidence, profile });
  }
  if (status !== 'finished') {
    console.error(`recognition ended early with status ${status}`);
  } else if (hasFailedRequest) {
    console.error('a request failed on every attempt, so a candidate may be missing');
  }
}
