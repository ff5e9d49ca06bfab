import { parseDeviceIdData, type DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import type { DeviceIdRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';

interface DeviceIdentification {
  /** The last request that was sent. */
  request: DeviceIdRequest;
  /** The result of request; wasTransmitted also counts the earlier ones. Unless it is ok, objects is incomplete. */
  result: ModbusResult;
  objects: DeviceIdObject[];
}

/** Sends firstRequest, and then one more request for as long as the response sets More Follows. */
export async function readDeviceIdentification(
  send: (request: DeviceIdRequest) => Promise<ModbusResult>,
  firstRequest: DeviceIdRequest,
): Promise<DeviceIdentification> {
  const objectsById = new Map<number, DeviceIdObject>();
  let request = firstRequest;
  while (true) {
    let result = await send(request);
    if (result.status === 'cancelled' && request !== firstRequest) {
      result = { ...result, wasTransmitted: true };
    }
    const response = result.status === 'ok' ? parseDeviceIdData(result.data) : null;
    response?.objects.forEach((object) => objectsById.set(object.id, object));
    const objectId = response?.nextObjectId ?? null;
    // Requiring an ascending ID ends the loop with a slave that always sets More Follows.
    if (objectId === null || objectId <= request.objectId) {
      return { request, result, objects: [...objectsById.values()] };
    }
    request = { ...request, objectId };
  }
}
