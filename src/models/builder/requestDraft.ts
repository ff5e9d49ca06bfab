import {
  ADDRESS_COUNT,
  BROADCAST_SLAVE_ID,
  MAX_ADDRESS,
  MAX_CUSTOM_DATA_LENGTH,
} from '../../modbus/pdu/limits';
import {
  returnsValues,
  SERVER_ID_FUNCTION_CODE,
  type ModbusRequest,
} from '../../modbus/pdu/request';
import {
  findRequestError,
  getMaxReadQuantity,
  MAX_VALUE_COUNT_BY_FC,
} from '../../modbus/pdu/validateRequest';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { findReservedIdError } from '../schema/slaveId';
import { formatDataType } from '../text/dataTypeText';
import { formatHex, parseHex } from '../text/hex';
import { parseInteger } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { parseValueInput } from '../values/valueInput';
import { DEFAULT_DISPLAY_FORMAT, type DisplayFormat } from './displayFormat';
import { parseCoilStates } from './valueList';
import { DEFAULT_WRITE_FORMAT, formatEditableValues, type WriteValues } from './writeValues';

/**
 * The fields of the request form. Each kind of value has its own field, so a change of fc neither
 * loses a value nor gives it another meaning. A number is NaN while its text is invalid.
 */
export interface RequestDraft extends WriteValues {
  slaveId: number;
  fc: ModbusRequest['fc'];
  /** For FC23, the address of the write. */
  address: number;
  /** Only FC23 uses it. */
  readAddress: number;
  /** The quantity stays text, because its limit depends on fc. */
  quantityText: string;
  isCoilOn: boolean;
  coilsText: string;
  readDeviceIdCode: number;
  objectId: number;
  functionCode: number;
  dataHex: string;
  /** How the response is shown. It has no effect on the request. */
  displayFormat: DisplayFormat;
}

/** The errors are shown to the user. A field that validates itself, such as an address or one value, has no key. */
export type DraftErrors = Partial<Record<'slaveId' | 'fc' | 'quantity' | 'values', string>>;

interface ParsedDraft {
  /** null while any field is invalid. */
  request: ModbusRequest | null;
  errors: DraftErrors;
}

export const DEFAULT_REQUEST_DRAFT: RequestDraft = {
  slaveId: 1,
  fc: 3,
  address: 0,
  readAddress: 0,
  quantityText: '1',
  writeFormat: DEFAULT_WRITE_FORMAT,
  valueTexts: ['0'],
  isCoilOn: false,
  coilsText: '0',
  readDeviceIdCode: 1,
  objectId: 0,
  // A custom request starts as Report Server ID, because that changes nothing in the slave.
  functionCode: SERVER_ID_FUNCTION_CODE,
  dataHex: '',
  displayFormat: DEFAULT_DISPLAY_FORMAT,
};

/** Returns a draft that parses to the same frame as request. */
export function createRequestDraft(
  request: ModbusRequest,
  writeFormat = DEFAULT_WRITE_FORMAT,
): RequestDraft {
  const draft = { ...DEFAULT_REQUEST_DRAFT, slaveId: request.slaveId, fc: request.fc };
  switch (request.fc) {
    case 1:
    case 2:
    case 3:
    case 4:
      return { ...draft, address: request.address, quantityText: String(request.quantity) };
    case 5:
      return { ...draft, address: request.address, isCoilOn: request.values[0] === 1 };
    case 15:
      return { ...draft, address: request.address, coilsText: request.values.join(' ') };
    case 6:
    case 16:
      return {
        ...draft,
        address: request.address,
        ...formatEditableValues(request.values, writeFormat),
      };
    case 23:
      return {
        ...draft,
        address: request.writeAddress,
        readAddress: request.address,
        quantityText: String(request.quantity),
        ...formatEditableValues(request.values, writeFormat),
      };
    case 43:
      return { ...draft, readDeviceIdCode: request.readDeviceIdCode, objectId: request.objectId };
    case 'custom':
      return {
        ...draft,
        functionCode: request.functionCode,
        dataHex: formatHex(Uint8Array.from(request.data)),
      };
  }
}

function findOverrunError(address: number, count: number): string | undefined {
  return address + count > ADDRESS_COUNT
    ? `This runs past the last address, ${MAX_ADDRESS}`
    : undefined;
}

function parseQuantity(text: string, fc: number, address: number): ParseResult<number> {
  const quantity = parseInteger(text, { min: 1, max: getMaxReadQuantity(fc) });
  const error = findOverrunError(address, quantity.value ?? 0);
  return error === undefined ? quantity : { error };
}

/** The error of a list names its first invalid value. A single invalid value becomes NaN, like the text of any other number field. */
function parseRegisterValues({ fc, writeFormat, valueTexts }: RequestDraft): ParseResult<number[]> {
  if (fc === 6 && getRegisterCount(writeFormat) > 1) {
    return {
      error: `Function 06 writes one register. Use function 16 for ${formatDataType(writeFormat.dataType)}.`,
    };
  }
  const texts = fc === 6 ? valueTexts.slice(0, 1) : valueTexts;
  const wordLists = texts.map((text) => parseValueInput(text, writeFormat).value);
  return texts.length > 1 && wordLists.includes(undefined)
    ? { error: `Correct value ${wordLists.indexOf(undefined) + 1}` }
    : { value: wordLists.flatMap((words) => words ?? NaN) };
}

function parseValues(draft: RequestDraft, fc: 6 | 15 | 16 | 23): ParseResult<number[]> {
  const values = fc === 15 ? parseCoilStates(draft.coilsText) : parseRegisterValues(draft);
  const count = values.value?.length ?? 0;
  const maxCount = MAX_VALUE_COUNT_BY_FC[fc];
  const error =
    count > maxCount
      ? `The maximum is ${maxCount} ${fc === 15 ? 'coils' : 'registers'}; this list has ${count}`
      : findOverrunError(draft.address, count);
  return error === undefined ? values : { error };
}

/** The returned request is not validated. */
function assembleRequest(draft: RequestDraft): { request: ModbusRequest; errors: DraftErrors } {
  const { slaveId, fc, address, readAddress, quantityText, readDeviceIdCode, objectId } = draft;
  switch (fc) {
    case 1:
    case 2:
    case 3:
    case 4: {
      const { value: quantity = NaN, error } = parseQuantity(quantityText, fc, address);
      return {
        request: { slaveId, fc, address, quantity, values: null },
        errors: { quantity: error },
      };
    }
    case 5: {
      const values = [Number(draft.isCoilOn)];
      return { request: { slaveId, fc, address, quantity: null, values }, errors: {} };
    }
    case 6:
    case 15:
    case 16: {
      const { value: values = [], error } = parseValues(draft, fc);
      const quantity = fc === 6 ? null : values.length;
      return { request: { slaveId, fc, address, quantity, values }, errors: { values: error } };
    }
    case 23: {
      const { value: quantity = NaN, error: quantityError } = parseQuantity(
        quantityText,
        fc,
        readAddress,
      );
      const { value: values = [], error } = parseValues(draft, fc);
      return {
        request: { slaveId, fc, address: readAddress, quantity, writeAddress: address, values },
        errors: { quantity: quantityError, values: error },
      };
    }
    case 43:
      return { request: { slaveId, fc, readDeviceIdCode, objectId }, errors: {} };
    case 'custom': {
      const bytes = parseHex(draft.dataHex);
      const data = [...(bytes ?? [])];
      const lengthError =
        data.length > MAX_CUSTOM_DATA_LENGTH
          ? `The maximum is ${MAX_CUSTOM_DATA_LENGTH} bytes`
          : undefined;
      return {
        request: { slaveId, fc, functionCode: draft.functionCode, data },
        errors: { values: bytes === null ? 'Invalid hex' : lengthError },
      };
    }
  }
}

export function parseRequestDraft(draft: RequestDraft, allowsReservedIds: boolean): ParsedDraft {
  const { request, errors } = assembleRequest(draft);
  errors.slaveId = findReservedIdError(request.slaveId, allowsReservedIds);
  if (request.slaveId === BROADCAST_SLAVE_ID && returnsValues(request)) {
    errors.fc = 'Slave ID 0 is a broadcast, which can only write';
  }
  const isValid = !Object.values(errors).some(Boolean) && findRequestError(request) === null;
  return { request: isValid ? request : null, errors };
}
