import { createDeviceIdRequest } from '../../../modbus/pdu/checkRequests';
import {
  readDeviceIdentification,
  type DeviceIdentification,
} from '../../bus/readDeviceIdentification';
import type { BusServices } from '../../BusServices';
import { ScanRunner } from '../ScanRunner';
import type { SlaveLocation } from './deviceScanState';

/** Reads FC43 at the slave's serial settings, then restores the port. Resolves to null if the bus is unavailable. */
export async function identifyDevice(
  services: BusServices,
  { slaveId, config }: SlaveLocation,
): Promise<DeviceIdentification | null> {
  let identification: DeviceIdentification | null = null;
  await new ScanRunner(services).run(async ({ connection, lock, signal }) => {
    if (config === null || (await connection.setConfig(config))) {
      identification = await readDeviceIdentification(
        (request) => lock.send(request, { signal }),
        createDeviceIdRequest(slaveId),
      );
    }
  });
  return identification;
}
