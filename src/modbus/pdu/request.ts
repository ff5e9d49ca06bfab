/** Coils, discrete inputs, holding registers and input registers. */
export const READ_FUNCTION_CODES = [1, 2, 3, 4] as const;
export type ReadFunctionCode = (typeof READ_FUNCTION_CODES)[number];

export const WRITE_FUNCTION_CODES = [5, 6, 15, 16] as const;
export type WriteFunctionCode = (typeof WRITE_FUNCTION_CODES)[number];

export interface ReadRequest {
  slaveId: number;
  fc: ReadFunctionCode;
  /** The zero-based address on the wire, not a Modicon reference such as 40001. */
  address: number;
  quantity: number;
  values: null;
}

export interface WriteRequest {
  slaveId: number;
  fc: WriteFunctionCode;
  address: number;
  /** Informative only: the quantity on the wire is values.length. */
  quantity: number | null;
  /** 0 or 1 per coil, or one unsigned 16-bit word per register. */
  values: number[];
}

/** address and quantity describe the read; writeAddress and values describe the write. */
export interface ReadWriteRequest {
  slaveId: number;
  fc: 23;
  address: number;
  quantity: number;
  writeAddress: number;
  values: number[];
}

/** FC43 with MEI type 14. */
export interface DeviceIdRequest {
  slaveId: number;
  fc: 43;
  /** 1 basic, 2 regular, 3 extended, 4 one object. */
  readDeviceIdCode: number;
  objectId: number;
}

/** Any function code and data bytes. Its effect is unknown, so it is treated as a write. */
export interface CustomRequest {
  slaveId: number;
  fc: 'custom';
  functionCode: number;
  data: number[];
}

/** FC17, Report Server ID: the one custom request that is known to change nothing. */
export interface ServerIdRequest extends CustomRequest {
  functionCode: typeof SERVER_ID_FUNCTION_CODE;
}

export type ReadOnlyRequest = ReadRequest | DeviceIdRequest;

export type ModbusRequest =
  ReadRequest | WriteRequest | ReadWriteRequest | DeviceIdRequest | CustomRequest;

export type ModifyingRequest = WriteRequest | ReadWriteRequest | CustomRequest;

/** The public function codes that only read (Modbus Application Protocol V1.1b3, section 5.1). */
const READ_ONLY_FUNCTION_CODES = [1, 2, 3, 4, 7, 11, 12, 17, 20, 24, 43];

export const SERVER_ID_FUNCTION_CODE = 17;
export const MASK_WRITE_FUNCTION_CODE = 22;
export const DEVICE_ID_MEI_TYPE = 0x0e;

/** The value field of FC05. */
export const COIL_ON = 0xff00;
export const COIL_OFF = 0x0000;

/** Returns the function code that the request has on the wire. */
export function getFunctionCode(request: ModbusRequest): number {
  return request.fc === 'custom' ? request.functionCode : request.fc;
}

/** True if the request cannot change the slave, so that it is safe to repeat. */
export function isReadOnlyRequest(request: ModbusRequest): request is ReadOnlyRequest {
  return request.fc !== 'custom' && (request.fc <= 4 || request.fc === 43);
}

/**
 * True if the app reports request as a write. That includes a vendor's function code, whose effect is
 * unknown, and excludes a custom request whose function code the standard defines as a read.
 */
export function mayChangeSlave(request: ModbusRequest): request is ModifyingRequest {
  return !READ_ONLY_FUNCTION_CODES.includes(getFunctionCode(request));
}

/** True if the response carries read data, so that the request cannot be broadcast. */
export function returnsValues(request: ModbusRequest): boolean {
  return isReadOnlyRequest(request) || request.fc === 23;
}

/** True if fc addresses coils or discrete inputs. */
export function isBitFunctionCode(fc: number): boolean {
  return fc === 1 || fc === 2 || fc === 5 || fc === 15;
}
