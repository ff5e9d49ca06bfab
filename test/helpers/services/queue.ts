import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { READ_REQUEST } from '../data/requests';

export const ABSENT_SLAVE_READ = { ...READ_REQUEST, slaveId: 9 };

export const REGISTER_WRITE = { slaveId: 1, fc: 6, address: 1, quantity: null, values: [5] };

/** Connects a RequestQueue to slave 1, whose holding registers 0 and 1 hold 100 and 200. */
export async function connectQueue(options = {}) {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.setValues(0, [100, 200]);
  const { platform, connection, requestQueue } = await connectFakeBus({
    slaves: [slave],
    ...options,
  });
  const { fakeClock, bus, serialPort, lifecycle } = platform;
  return { platform, fakeClock, bus, serialPort, lifecycle, connection, queue: requestQueue };
}
