import { openBus } from '../../dev/headless/openBus';
import { startPymodbusSlave, startSocatPair } from './processes';

/** Returns the app's connection and queue on a new pymodbus slave, and a function that ends both. */
export async function connectToPymodbus() {
  const cleanupSteps: (() => Promise<void>)[] = [];
  const closeAll = async () => {
    for (const runStep of cleanupSteps) {
      await runStep();
    }
  };
  try {
    const { masterPath, slavePath, stopPair } = await startSocatPair();
    cleanupSteps.unshift(stopPair);
    cleanupSteps.unshift(await startPymodbusSlave(slavePath));
    const bus = await openBus(masterPath, 9600);
    cleanupSteps.unshift(() => bus.connection.disconnect());
    return { ...bus, closeAll };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
