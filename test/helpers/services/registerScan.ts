import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import type { SimulatedSlave } from '../../../dev/simulator/SimulatedSlave';
import type { ReadFunctionCode } from '../../../src/modbus/pdu/request';
import { RegisterScanner } from '../../../src/services/discovery/registerScan/RegisterScanner';

export const SPARSE_RANGES: [number, number][] = [
  [0, 2],
  [5, 5],
  [9, 14],
  [29, 40],
];

/** The addresses of SPARSE_RANGES that a scan from 0 to 30 finds. */
export const SPARSE_ADDRESSES = [0, 1, 2, 5, 9, 10, 11, 12, 13, 14, 29, 30];

export async function createRegisterScanner(slave: SimulatedSlave) {
  const services = await connectFakeBus({ slaves: [slave] });
  const scanner = new RegisterScanner(services);
  const scanRange = async (firstAddress: number, lastAddress: number, fc: ReadFunctionCode = 3) => {
    await services.platform.fakeClock.runUntilSettled(
      scanner.start({ slaveId: 1, fc, firstAddress, lastAddress }),
    );
    return scanner.getState().registers.map(({ address }) => address);
  };
  /** Calls addFault once, just before the first read of address with this quantity. */
  const injectFault = (address: number, quantity: number, addFault: () => void) => {
    const unsubscribe = services.requestQueue.on('transmit', (_, request) => {
      if (request.address === address && request.quantity === quantity) {
        unsubscribe();
        addFault();
      }
    });
  };
  return { ...services.platform, connection: services.connection, scanner, scanRange, injectFault };
}
