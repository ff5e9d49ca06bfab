import { MAX_ADDRESS } from '../../src/modbus/pdu/limits';
import { unpackWords } from '../../src/modbus/pdu/packing';
import { READ_FUNCTION_CODES, isBitFunctionCode } from '../../src/modbus/pdu/request';
import { getRegisterCount, type RegisterValue } from '../../src/modbus/values/dataTypes';
import { encodeValue, reorderWords } from '../../src/modbus/values/values';
import type { RegisterDef } from '../../src/models/schema/register';
import { SimulatedSlave, type SlaveOptions } from './SimulatedSlave';

/** Stores rawValue, which is unscaled, in the format of register. A bit field clears the other bits. */
export function setRawValue(
  slave: SimulatedSlave,
  register: RegisterDef,
  rawValue: RegisterValue,
): void {
  const { fc, address, dataType, wordOrder, bitOffset } = register;
  const registerCount = getRegisterCount(register);
  const textBytes = new TextEncoder().encode(String(rawValue).padEnd(2 * registerCount, '\0'));
  const words =
    dataType === 'string'
      ? unpackWords(textBytes, 0, registerCount).flatMap((word) => reorderWords([word], wordOrder))
      : encodeValue(Number(rawValue) * 2 ** (bitOffset ?? 0), dataType, wordOrder);
  slave.getTable(fc).setValues(address, words);
}

/** Returns a slave that has exactly the given registers, all 0. */
export function createProfileSlave(
  id: number,
  registers: RegisterDef[],
  options?: Partial<SlaveOptions>,
): SimulatedSlave {
  const slave = new SimulatedSlave(id, options);
  for (const register of registers) {
    const words = new Array<number>(getRegisterCount(register)).fill(0);
    slave.getTable(register.fc).setValues(register.address, words);
  }
  return slave;
}

/** Makes slave answer every address that has no stored value with getWord. */
export function fillUnmappedAddresses(
  slave: SimulatedSlave,
  getWord: (address: number) => number,
): SimulatedSlave {
  for (const fc of READ_FUNCTION_CODES) {
    slave.getTable(fc).addRange({
      firstAddress: 0,
      lastAddress: MAX_ADDRESS,
      isWritable: false,
      getValue: (address) => getWord(address) & (isBitFunctionCode(fc) ? 1 : 0xffff),
    });
  }
  return slave;
}
