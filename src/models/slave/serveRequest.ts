import type { SlaveRange } from '../../modbus/pdu/addressRange';
import {
  ILLEGAL_DATA_ADDRESS,
  ILLEGAL_DATA_VALUE,
  ILLEGAL_FUNCTION,
} from '../../modbus/pdu/exceptions';
import {
  getFunctionCode,
  READ_FUNCTION_CODES,
  returnsValues,
  WRITE_FUNCTION_CODES,
  type ModbusRequest,
} from '../../modbus/pdu/request';
import type { ModbusResponse } from '../../modbus/pdu/result';
import { getMaxReadQuantity, MAX_VALUE_COUNT_BY_FC } from '../../modbus/pdu/validateRequest';
import { getTableFunctionCode } from '../text/address';
import type { SlaveMemory } from './SlaveMemory';

const SUPPORTED_FUNCTION_CODES: number[] = [...READ_FUNCTION_CODES, ...WRITE_FUNCTION_CODES, 23];

/** The read or the write of one range. */
interface TableAccess extends SlaveRange {
  maxQuantity: number;
  /** null for a read. */
  values: number[] | null;
}

/**
 * Returns the accesses in the order of their execution: FC23 writes before it reads. A request that
 * is unsupported, or whose fields contradict each other, has none.
 */
export function listAccesses(request: ModbusRequest): TableAccess[] {
  if (request.fc === 'custom' || request.fc === 43) {
    return [];
  }
  const { slaveId, address } = request;
  const fc = getTableFunctionCode(request.fc);
  const accesses: TableAccess[] = [];
  if (request.values !== null) {
    accesses.push({
      slaveId,
      fc,
      address: request.fc === 23 ? request.writeAddress : address,
      quantity: request.values.length,
      maxQuantity: MAX_VALUE_COUNT_BY_FC[request.fc],
      values: request.values,
    });
  }
  if (request.values === null || request.fc === 23) {
    const { quantity } = request;
    const maxQuantity = getMaxReadQuantity(fc);
    accesses.push({ slaveId, fc, address, quantity, maxQuantity, values: null });
  }
  return accesses;
}

export function allowsAccess(memory: SlaveMemory, access: TableAccess): boolean {
  return access.values === null ? memory.isReadable(access) : memory.isWritable(access);
}

/** Checks the function code, the quantities and the addresses, in the order of the standard's section 6. */
export function findExceptionCode(memory: SlaveMemory, request: ModbusRequest): number | null {
  if (!SUPPORTED_FUNCTION_CODES.includes(getFunctionCode(request))) {
    return ILLEGAL_FUNCTION;
  }
  const accesses = listAccesses(request);
  if (
    accesses.length === 0 ||
    accesses.some(({ quantity, maxQuantity }) => quantity < 1 || quantity > maxQuantity)
  ) {
    return ILLEGAL_DATA_VALUE;
  }
  return accesses.every((access) => allowsAccess(memory, access)) ? null : ILLEGAL_DATA_ADDRESS;
}

/** Executes request on memory. A request that gets an exception changes nothing. */
export function serveRequest(memory: SlaveMemory, request: ModbusRequest): ModbusResponse {
  const { slaveId } = request;
  const exceptionCode = findExceptionCode(memory, request);
  if (exceptionCode !== null) {
    return { status: 'exception', slaveId, exceptionCode };
  }
  let data: number[] = [];
  for (const access of listAccesses(request)) {
    if (access.values === null) {
      data = memory.readWords(access);
    } else {
      memory.writeWords(access, access.values);
    }
  }
  return { status: 'ok', slaveId, data };
}

/** Executes a write on every slave that accepts it. A request that returns values is no valid broadcast. */
export function serveBroadcast(memory: SlaveMemory, request: ModbusRequest): void {
  if (!returnsValues(request)) {
    memory.slaveIds.forEach((slaveId) => serveRequest(memory, { ...request, slaveId }));
  }
}
