import { mayChangeSlave, type ModbusRequest } from '../../modbus/pdu/request';
import type { RequestQueue } from './RequestQueue';

/**
 * Returns a getter of the epoch time at which requestQueue last transmitted a write. The result can
 * follow hours later, because timers stop in the background. Any other request gets the present time.
 */
export function trackWriteTimes(
  requestQueue: Pick<RequestQueue, 'on'>,
  readEpochMs: () => number,
): (request: ModbusRequest) => number {
  const timesMs = new WeakMap<ModbusRequest, number>();
  requestQueue.on('transmit', (_bytes, request) => {
    if (request !== null && mayChangeSlave(request)) {
      timesMs.set(request, readEpochMs());
    }
  });
  return (request) => timesMs.get(request) ?? readEpochMs();
}
