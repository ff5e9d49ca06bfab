import { overlapsRange, sliceWords, type SlaveRange } from '../../modbus/pdu/addressRange';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { unpackWords } from '../../modbus/pdu/packing';
import {
  isReadOnlyRequest,
  MASK_WRITE_FUNCTION_CODE,
  type ModbusRequest,
} from '../../modbus/pdu/request';
import { getRegisterRange, type RegisterDef } from '../schema/register';
import { getTableFunctionCode } from '../text/address';
import { createSample, type RegisterSample } from './registerSample';

/** Consecutive registers or bits of a slave, as it returned them or a master wrote them. */
export interface ValueBlock extends Omit<SlaveRange, 'quantity'> {
  values: number[];
}

export function getBlockRange({ slaveId, fc, address, values }: ValueBlock): SlaveRange {
  return { slaveId, fc, address, quantity: values.length };
}

/** Returns null for a request that writes nothing, or whose effect is unknown. */
export function getWrittenBlock(request: ModbusRequest): ValueBlock | null {
  if (isReadOnlyRequest(request) || request.fc === 'custom') {
    return null;
  }
  const { slaveId, fc, values } = request;
  const address = request.fc === 23 ? request.writeAddress : request.address;
  return { slaveId, fc: getTableFunctionCode(fc), address, values };
}

/** Like getWrittenBlock, but also for a mask write, whose address is known although its value is not. */
export function getWrittenRange(request: ModbusRequest): SlaveRange | null {
  if (request.fc === 'custom' && request.functionCode === MASK_WRITE_FUNCTION_CODE) {
    const [address] = unpackWords(Uint8Array.from(request.data), 0, 1);
    return { slaveId: request.slaveId, fc: 3, address, quantity: 1 };
  }
  const block = getWrittenBlock(request);
  return block && getBlockRange(block);
}

/** True if the blocks have different values for an address of one slave. A broadcast is for every slave. */
export function hasConflictingValue(first: ValueBlock, second: ValueBlock): boolean {
  const slaveIds = [first.slaveId, second.slaveId];
  return (
    first.fc === second.fc &&
    (first.slaveId === second.slaveId || slaveIds.includes(BROADCAST_SLAVE_ID)) &&
    overlapsRange(getBlockRange(first), getBlockRange(second)) &&
    first.values.some(
      (value, index) => value !== (second.values[first.address + index - second.address] ?? value),
    )
  );
}

export function sliceBlock(block: ValueBlock, start: number, end?: number): ValueBlock {
  return { ...block, address: block.address + start, values: block.values.slice(start, end) };
}

/** The block must contain the value of register and its exponent. */
export function extractSample(
  { address, values }: Pick<ValueBlock, 'address' | 'values'>,
  register: RegisterDef,
): RegisterSample {
  const { scaleFactorAddress } = register;
  return createSample(
    sliceWords(values, address, getRegisterRange(register)),
    scaleFactorAddress === null ? null : values[scaleFactorAddress - address],
  );
}
