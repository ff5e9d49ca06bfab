import {
  EXCEPTION_FLAG,
  ILLEGAL_DATA_ADDRESS,
  ILLEGAL_DATA_VALUE,
  ILLEGAL_FUNCTION,
} from '../../src/modbus/pdu/exceptions';
import { MAX_READ_BIT_COUNT } from '../../src/modbus/pdu/limits';
import { packBits, packWords, unpackBits, unpackWords } from '../../src/modbus/pdu/packing';
import { COIL_OFF, COIL_ON, DEVICE_ID_MEI_TYPE } from '../../src/modbus/pdu/request';
import type { DataTable } from './DataTable';
import type { SimulatedSlave } from './SimulatedSlave';

const BASIC_OBJECT_COUNT = 3;
/** Small enough that even the basic objects need a continuation request. */
const OBJECTS_PER_RESPONSE = 2;
/** Regular identification, with stream and individual access. */
const CONFORMITY_LEVEL = 0x82;

/** The response's bytes after the function code, or an exception code. */
type Outcome = number[] | number;

/** Executes a request PDU and returns the response PDU, or null if the slave does not answer. */
export function executeRequest(
  slave: SimulatedSlave,
  pdu: Uint8Array,
  timeMs: number,
): number[] | null {
  const fc = pdu[0];
  const outcome = executeFunction(slave, fc, pdu.subarray(1), timeMs);
  if (
    (outcome === ILLEGAL_DATA_ADDRESS && slave.options.ignoresUnmappedAddresses) ||
    (outcome === ILLEGAL_FUNCTION && slave.options.ignoresUnknownFunctions)
  ) {
    return null;
  }
  return typeof outcome === 'number' ? [fc | EXCEPTION_FLAG, outcome] : [fc, ...outcome];
}

function executeFunction(
  slave: SimulatedSlave,
  fc: number,
  data: Uint8Array,
  timeMs: number,
): Outcome {
  switch (fc) {
    case 1:
    case 2:
      return readBits(slave.getTable(fc), data, timeMs);
    case 3:
    case 4:
      return readRegisters(slave, fc, data, timeMs);
    case 5:
      return writeCoil(slave, data);
    case 6:
      return data.length === 4
        ? writeValues(slave.holdingRegisters, data, unpackWords(data, 2, 1))
        : ILLEGAL_DATA_VALUE;
    case 15:
      return writeCoils(slave, data);
    case 16:
      return writeRegisters(slave, data);
    case 17:
      return slave.options.serverId.length > 0
        ? prependByteCount(slave.options.serverId)
        : ILLEGAL_FUNCTION;
    case 23: {
      const writeOutcome = writeRegisters(slave, data.subarray(4));
      return typeof writeOutcome === 'number'
        ? writeOutcome
        : readRegisters(slave, 3, data.subarray(0, 4), timeMs);
    }
    case 43:
      return readIdentification(slave.options.identification, data);
    default:
      return ILLEGAL_FUNCTION;
  }
}

function readBits(table: DataTable, data: Uint8Array, timeMs: number): Outcome {
  const [address, count] = unpackWords(data, 0, 2);
  if (data.length !== 4 || count < 1 || count > MAX_READ_BIT_COUNT) {
    return ILLEGAL_DATA_VALUE;
  }
  const bits = table.getValues(address, count, timeMs);
  return bits ? prependByteCount(packBits(bits)) : ILLEGAL_DATA_ADDRESS;
}

function readRegisters(
  slave: SimulatedSlave,
  fc: 3 | 4,
  data: Uint8Array,
  timeMs: number,
): Outcome {
  const { maxReadCount, requiresEvenAddressAndCount, singleRegisterValue } = slave.options;
  const [address, count] = unpackWords(data, 0, 2);
  if (data.length !== 4 || count < 1 || count > maxReadCount) {
    return ILLEGAL_DATA_VALUE;
  }
  if (count === 1 && singleRegisterValue !== null) {
    return prependByteCount(packWords([singleRegisterValue]));
  }
  if (requiresEvenAddressAndCount && (address % 2 !== 0 || count % 2 !== 0)) {
    return ILLEGAL_DATA_ADDRESS;
  }
  const words = slave.getTable(fc).getValues(address, count, timeMs);
  return words ? prependByteCount(packWords(words)) : ILLEGAL_DATA_ADDRESS;
}

function writeCoil(slave: SimulatedSlave, data: Uint8Array): Outcome {
  const [value] = unpackWords(data, 2, 1);
  return data.length === 4 && (value === COIL_ON || value === COIL_OFF)
    ? writeValues(slave.coils, data, [Number(value === COIL_ON)])
    : ILLEGAL_DATA_VALUE;
}

function writeCoils(slave: SimulatedSlave, data: Uint8Array): Outcome {
  const [count] = unpackWords(data, 2, 1);
  return hasValueBytes(data, Math.ceil(count / 8))
    ? writeValues(slave.coils, data, unpackBits(data, 5, count))
    : ILLEGAL_DATA_VALUE;
}

function writeRegisters(slave: SimulatedSlave, data: Uint8Array): Outcome {
  const [count] = unpackWords(data, 2, 1);
  return hasValueBytes(data, count * 2)
    ? writeValues(slave.holdingRegisters, data, unpackWords(data, 5, count))
    : ILLEGAL_DATA_VALUE;
}

/** data is an address, a quantity, a byte count and the value bytes. */
function hasValueBytes(data: Uint8Array, byteCount: number): boolean {
  return byteCount > 0 && data[4] === byteCount && data.length === 5 + byteCount;
}

/** Every write starts with its address, and its response repeats its first four bytes. */
function writeValues(table: DataTable, data: Uint8Array, values: number[]): Outcome {
  const [address] = unpackWords(data, 0, 1);
  return table.writeValues(address, values) ? [...data.subarray(0, 4)] : ILLEGAL_DATA_ADDRESS;
}

function readIdentification(objects: string[], data: Uint8Array): Outcome {
  const [meiType, readCode, requestedId] = data;
  if (objects.length === 0 || meiType !== DEVICE_ID_MEI_TYPE) {
    return ILLEGAL_FUNCTION;
  }
  if (data.length !== 3 || readCode < 1 || readCode > 4) {
    return ILLEGAL_DATA_VALUE;
  }
  const isIndividual = readCode === 4;
  const category = readCode === 1 ? objects.slice(0, BASIC_OBJECT_COUNT) : objects;
  if (isIndividual && requestedId >= category.length) {
    return ILLEGAL_DATA_ADDRESS;
  }
  // Section 6.21: a stream restarts at object 0 if the requested object is unknown.
  const firstId = requestedId < category.length ? requestedId : 0;
  const nextId = firstId + (isIndividual ? 1 : OBJECTS_PER_RESPONSE);
  const continuation = !isIndividual && nextId < category.length ? [0xff, nextId] : [0, 0];
  const texts = category.slice(firstId, nextId);
  const objectBytes = texts.flatMap((text, index) => [
    firstId + index,
    ...prependByteCount([...new TextEncoder().encode(text)]),
  ]);
  return [meiType, readCode, CONFORMITY_LEVEL, ...continuation, texts.length, ...objectBytes];
}

function prependByteCount(bytes: number[]): number[] {
  return [bytes.length, ...bytes];
}
