import {
  ADDRESS_COUNT,
  BROADCAST_SLAVE_ID,
  MAX_ADDRESS,
  MAX_CUSTOM_DATA_LENGTH,
  MAX_READ_BIT_COUNT,
  MAX_READ_REGISTER_COUNT,
  MAX_READ_WRITE_REGISTER_COUNT,
  MAX_REGISTER_VALUE,
  MAX_RESERVED_SLAVE_ID,
  MAX_WRITE_BIT_COUNT,
  MAX_WRITE_REGISTER_COUNT,
  MIN_SLAVE_ID,
} from './limits';
import { isBitFunctionCode, returnsValues, type ModbusRequest } from './request';

const MAX_BYTE = 0xff;
const MAX_FUNCTION_CODE = 0x7f;

/** The largest values.length of each function code that writes. */
export const MAX_VALUE_COUNT_BY_FC = {
  5: 1,
  6: 1,
  15: MAX_WRITE_BIT_COUNT,
  16: MAX_WRITE_REGISTER_COUNT,
  23: MAX_READ_WRITE_REGISTER_COUNT,
} as const;

export function getMaxReadQuantity(fc: number): number {
  return isBitFunctionCode(fc) ? MAX_READ_BIT_COUNT : MAX_READ_REGISTER_COUNT;
}

function findIntegerError(name: string, value: number, min: number, max: number): string | null {
  return Number.isInteger(value) && value >= min && value <= max
    ? null
    : `${name} must be in ${min}..${max}, received ${value}`;
}

function findElementError(name: string, values: number[], max: number): string | null {
  const errors = values.map((value, index) => findIntegerError(`${name}[${index}]`, value, 0, max));
  return errors.find((error) => error !== null) ?? null;
}

function findAddressRangeError(
  address: number,
  quantity: number,
  maxQuantity: number,
): string | null {
  return (
    findIntegerError('address', address, 0, MAX_ADDRESS) ??
    findIntegerError('quantity', quantity, 1, maxQuantity) ??
    findIntegerError('address + quantity', address + quantity, 1, ADDRESS_COUNT)
  );
}

function findWriteError(
  fc: keyof typeof MAX_VALUE_COUNT_BY_FC,
  address: number,
  values: number[],
): string | null {
  return (
    findAddressRangeError(address, values.length, MAX_VALUE_COUNT_BY_FC[fc]) ??
    findElementError('values', values, isBitFunctionCode(fc) ? 1 : MAX_REGISTER_VALUE)
  );
}

function findDataError(request: ModbusRequest): string | null {
  switch (request.fc) {
    case 1:
    case 2:
    case 3:
    case 4:
      return findAddressRangeError(
        request.address,
        request.quantity,
        getMaxReadQuantity(request.fc),
      );
    case 5:
    case 6:
    case 15:
    case 16:
      return findWriteError(request.fc, request.address, request.values);
    case 23:
      return (
        findAddressRangeError(request.address, request.quantity, MAX_READ_REGISTER_COUNT) ??
        findWriteError(request.fc, request.writeAddress, request.values)
      );
    case 43:
      return (
        findIntegerError('readDeviceIdCode', request.readDeviceIdCode, 1, 4) ??
        findIntegerError('objectId', request.objectId, 0, MAX_BYTE)
      );
    case 'custom':
      return (
        findIntegerError('functionCode', request.functionCode, 1, MAX_FUNCTION_CODE) ??
        findIntegerError('data.length', request.data.length, 0, MAX_CUSTOM_DATA_LENGTH) ??
        findElementError('data', request.data, MAX_BYTE)
      );
  }
}

/** Returns a description of the first protocol limit that the request exceeds, or null. */
export function findRequestError(request: ModbusRequest): string | null {
  const minSlaveId = returnsValues(request) ? MIN_SLAVE_ID : BROADCAST_SLAVE_ID;
  return (
    findIntegerError('slaveId', request.slaveId, minSlaveId, MAX_RESERVED_SLAVE_ID) ??
    findDataError(request)
  );
}
