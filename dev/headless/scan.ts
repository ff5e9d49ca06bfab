import { parseArgs } from 'node:util';

import { DeviceScanner } from '../../src/services/discovery/deviceScan/DeviceScanner';
import { parsePortOptions, PORT_OPTIONS, printJsonLine } from './commandLine';
import { openBus } from './openBus';

/** Sweeps the slave IDs and prints each slave when it is found. An early end goes to standard error. */
export async function runScanCommand(args: string[]): Promise<void> {
  const { portPath, baudRate, framing } = parsePortOptions(
    parseArgs({ args, options: PORT_OPTIONS }).values,
  );
  const bus = await openBus(portPath, baudRate, framing);
  const scanner = new DeviceScanner(bus);
  let printedCount = 0;
  scanner.subscribe(() => {
    const { devices } = scanner.getState();
    devices.slice(printedCount).forEach(({ slaveId }) => printJsonLine({ slaveId }));
    printedCount = devices.length;
  });
  try {
    await scanner.start();
  } finally {
    await bus.connection.disconnect();
  }
  const { status, sharedIds } = scanner.getState();
  sharedIds.forEach(({ slaveId }) => console.error(`two devices may share slaveId ${slaveId}`));
  if (status !== 'finished') {
    console.error(`the scan ended early with status ${status}`);
  }
}
