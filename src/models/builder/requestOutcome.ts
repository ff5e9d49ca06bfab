import type { DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';

/** A result with the request that produced it. */
export interface RequestOutcome {
  /** For a device identification, the last request of its continuation. */
  request: ModbusRequest;
  result: ModbusResult;
  /** The objects of a device identification, incomplete unless result is ok. Empty for other requests. */
  objects: DeviceIdObject[];
}
