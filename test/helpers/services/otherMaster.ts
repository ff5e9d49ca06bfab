import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { SecondMaster } from '../../../dev/simulator/SecondMaster';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startInterval } from '../../../dev/simulator/startInterval';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';

export const REGISTER_READ = { slaveId: 1, fc: 3, address: 0, quantity: 4, values: null } as const;

export const REGISTER_WRITE = {
  slaveId: 1,
  fc: 6,
  address: 9,
  quantity: null,
  values: [7],
} as const;

/** Connects to a bus on which a test can start the app's requests, another master or noise. */
export async function connectSharedBus(slaves = [createSimpleSlave(1)]) {
  const services = await connectFakeBus({ slaves });
  const { requestQueue, platform } = services;
  const { fakeClock, bus, serialPort } = platform;
  return {
    ...platform,
    services,
    requestQueue,
    guard: requestQueue.otherMasterGuard,
    getWriteCount: () => serialPort.writes.entries.length,
    startMaster(
      config = DEFAULT_SERIAL_CONFIG,
      framing = 'rtu',
      requests = [REGISTER_READ, REGISTER_WRITE],
    ) {
      const master = new SecondMaster(fakeClock, bus, config, requests, framing);
      master.startPolling();
      return master;
    },
    startPolling(request = REGISTER_READ, beforeSend = () => {}) {
      startInterval(fakeClock, 330, () => {
        beforeSend();
        void requestQueue.send({ ...request }, { timeoutMs: 100 });
      });
    },
    startNoise(createBytes) {
      startInterval(fakeClock, 170, (index) => serialPort.receiveBytes(createBytes(index)));
    },
  };
}
