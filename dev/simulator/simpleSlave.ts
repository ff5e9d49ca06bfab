import { MAX_ADDRESS } from '../../src/modbus/pdu/limits';
import { isBitFunctionCode } from '../../src/modbus/pdu/request';
import { SimulatedSlave, type SlaveOptions } from './SimulatedSlave';

interface SimpleSlaveOptions extends Partial<SlaveOptions> {
  /** Inclusive [first, last] addresses that are mapped in all four tables. Default: every address. */
  ranges?: [number, number][];
}

/** Returns a simple slave's initial value. No two registers of one table have the same value. */
export function getInitialValue(slaveId: number, fc: number, address: number): number {
  // An odd multiplier makes the mapping from address to word one-to-one.
  const word = (address * 25173 + slaveId * 1009 + fc * 13849) & 0xffff;
  return isBitFunctionCode(fc) ? word >>> 15 : word;
}

/** Returns a slave for tests and benchmarks, with constant values and writable coils and holding registers. */
export function createSimpleSlave(
  id: number,
  { ranges = [[0, MAX_ADDRESS]], ...options }: SimpleSlaveOptions = {},
): SimulatedSlave {
  const slave = new SimulatedSlave(id, options);
  for (const fc of [1, 2, 3, 4] as const) {
    for (const [firstAddress, lastAddress] of ranges) {
      slave.getTable(fc).addRange({
        firstAddress,
        lastAddress,
        isWritable: true,
        getValue: (address) => getInitialValue(id, fc, address),
      });
    }
  }
  return slave;
}
