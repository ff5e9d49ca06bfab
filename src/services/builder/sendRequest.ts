import type { ModbusRequest } from '../../modbus/pdu/request';
import type { RequestOutcome } from '../../models/builder/requestOutcome';
import { readDeviceIdentification } from '../bus/readDeviceIdentification';
import type { RequestQueue } from '../bus/RequestQueue';

/** Sends a request that the user built. A device identification is followed through its continuation. */
export async function sendRequest(
  queue: RequestQueue,
  request: ModbusRequest,
  signal?: AbortSignal,
): Promise<RequestOutcome> {
  return request.fc === 43
    ? readDeviceIdentification((nextRequest) => queue.send(nextRequest, { signal }), request)
    : { request, result: await queue.send(request, { signal }), objects: [] };
}
