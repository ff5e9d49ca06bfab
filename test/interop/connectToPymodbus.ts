import { openBus } from '../../dev/headless/openBus';
import { addCleanupStep } from './cleanup';
import { startPymodbusSlave, startSocatPair } from './processes';

/** Returns the app's connection and queue on a new pymodbus slave. runCleanupSteps ends both. */
export async function connectToPymodbus(framing = 'rtu') {
  const { masterPath, slavePath, stopPair } = await startSocatPair();
  addCleanupStep(stopPair);
  addCleanupStep(await startPymodbusSlave(slavePath, framing));
  const bus = await openBus(masterPath, 9600, framing);
  addCleanupStep(() => bus.connection.disconnect());
  return bus;
}
