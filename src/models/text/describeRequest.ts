import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { isBitFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResponse } from '../../modbus/pdu/result';
import { getFormatSuffix } from '../builder/displayFormat';
import { formatWriteValues, type WriteFormat } from '../builder/writeValues';
import { describeAddressRange, type AddressNotation } from './address';
import { formatCount, formatList } from './countText';
import { describeException } from './describeResult';
import { formatHexNumber } from './hex';

export function formatValues(fc: number, values: number[], writeFormat?: WriteFormat): string {
  if (isBitFunctionCode(fc)) {
    return formatList(values.map((value) => ['OFF', 'ON'][value]));
  }
  if (writeFormat === undefined) {
    return formatList(values);
  }
  const writeValues = formatWriteValues(values, writeFormat);
  return formatList(writeValues.valueTexts) + getFormatSuffix(writeValues.writeFormat);
}

function describeWriteOperation(
  start: { fc: number; address: number },
  values: number[],
  notation: AddressNotation,
  writeFormat?: WriteFormat,
): string {
  return `write ${describeAddressRange(start, values.length, notation)}: ${formatValues(start.fc, values, writeFormat)}`;
}

function describeOperation(
  request: ModbusRequest,
  notation: AddressNotation,
  writeFormat?: WriteFormat,
): string {
  switch (request.fc) {
    case 1:
    case 2:
    case 3:
    case 4:
      return `read ${describeAddressRange(request, request.quantity, notation)}`;
    case 23: {
      const writeStart = { fc: request.fc, address: request.writeAddress };
      const readText = describeAddressRange(request, request.quantity, notation);
      return `${describeWriteOperation(writeStart, request.values, notation, writeFormat)}, then read ${readText}`;
    }
    case 43:
      return 'read device identification';
    case 'custom':
      return `function 0x${formatHexNumber(request.functionCode, 2)} with ${formatCount(request.data.length, 'data byte')}`;
    default:
      return describeWriteOperation(request, request.values, notation, writeFormat);
  }
}

/**
 * Returns text such as "Slave 1, read 2 holding registers at 100". Written registers are listed in
 * writeFormat, or as unsigned words without it.
 */
export function describeRequest(
  request: ModbusRequest,
  notation: AddressNotation,
  writeFormat?: WriteFormat,
): string {
  const target = request.slaveId === BROADCAST_SLAVE_ID ? 'Broadcast' : `Slave ${request.slaveId}`;
  return `${target}, ${describeOperation(request, notation, writeFormat)}`;
}

function describeData(request: ModbusRequest, data: number[]): string {
  switch (request.fc) {
    case 5:
    case 6:
    case 15:
    case 16:
      return 'write confirmed';
    case 43:
      return 'device identification';
    case 'custom':
      return formatCount(data.length, 'data byte');
    default:
      return `${data.length === 1 ? 'value' : 'values'} ${formatValues(request.fc, data)}`;
  }
}

/** Returns text such as "Slave 1, values 253, 601". Register values are unsigned words. */
export function describeResponse(request: ModbusRequest, response: ModbusResponse): string {
  const content =
    response.status === 'ok'
      ? describeData(request, response.data)
      : describeException(response.exceptionCode);
  const ambiguitySuffix =
    response.status === 'ok' && response.isLengthAmbiguous
      ? ', or more if the following 00 is part of the frame'
      : '';
  return `Slave ${response.slaveId}, ${content}${ambiguitySuffix}`;
}
