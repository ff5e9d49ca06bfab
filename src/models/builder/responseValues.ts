import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount, isIntegerType, type DataType } from '../../modbus/values/dataTypes';
import { splitIntoChunks } from '../lists/itemLists';
import { getTableFunctionCode } from '../text/address';
import { formatRegisterValue, getRawValue } from '../values/registerValue';
import type { ValueBlock } from '../values/valueBlock';
import type { DisplayFormat } from './displayFormat';
import type { RequestOutcome } from './requestOutcome';

export const BIT_FORMAT: DisplayFormat = { dataType: 'bool', wordOrder: 'AB_CD' };

/** Returns null unless the outcome is a successful read of registers or bits. */
export function getValueBlock({
  request,
  result,
}: Pick<RequestOutcome, 'request' | 'result'>): ValueBlock | null {
  return result.status === 'ok' && 'address' in request && result.data.length > 0
    ? {
        // A slave without an address can answer a reserved ID from ID 0, at which it cannot be read.
        slaveId: result.slaveId === BROADCAST_SLAVE_ID ? request.slaveId : result.slaveId,
        fc: getTableFunctionCode(request.fc),
        address: request.address,
        values: result.data,
      }
    : null;
}

/** Returns how many of the block's addresses one value occupies. Text takes them all. */
export function getValueLength({ fc, values }: ValueBlock, dataType: DataType): number {
  return isBitFunctionCode(fc) ? 1 : getRegisterCount({ dataType, registerCount: values.length });
}

/** True if the block starts with words that no value of an integer type has, such as a BCD digit above 9. */
export function hasInvalidPattern({ values }: ValueBlock, format: DisplayFormat): boolean {
  return (
    isIntegerType(format.dataType) &&
    Number.isNaN(getRawValue(format, values.slice(0, getRegisterCount(format))))
  );
}

/** Returns the block's first value, or null if the block is too short for the type. Bits ignore format. */
export function formatFirstValue(block: ValueBlock, format: DisplayFormat): string | null {
  const length = getValueLength(block, format.dataType);
  if (length > block.values.length) {
    return null;
  }
  if (hasInvalidPattern(block, format)) {
    return 'invalid';
  }
  const valueFormat = isBitFunctionCode(block.fc) ? BIT_FORMAT : format;
  return formatRegisterValue(valueFormat, block.values.slice(0, length)).replace(/\p{Cc}/gu, '·');
}

/** Returns each whole value of the block. */
export function formatAllValues(block: ValueBlock, format: DisplayFormat): string[] {
  return splitIntoChunks(block.values, getValueLength(block, format.dataType)).flatMap(
    (values) => formatFirstValue({ ...block, values }, format) ?? [],
  );
}
