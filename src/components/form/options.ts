import type { ReadFunctionCode } from '../../modbus/pdu/request';
import {
  DATA_TYPES,
  WORD_ORDERS,
  type DataType,
  type WordOrder,
} from '../../modbus/values/dataTypes';
import type { LineEnding } from '../../models/schema/lineEnding';
import { formatDataType, formatWordOrder } from '../../models/text/dataTypeText';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  /** null if nothing is chosen yet. */
  value: NoInfer<Value> | null;
  options: readonly Option<Value>[];
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

export const TABLE_OPTIONS: Option<ReadFunctionCode>[] = [
  { value: 1, label: '01 Coils' },
  { value: 2, label: '02 Discrete inputs' },
  { value: 3, label: '03 Holding registers' },
  { value: 4, label: '04 Input registers' },
];

export const DATA_TYPE_OPTIONS: Option<DataType>[] = DATA_TYPES.map((value) => ({
  value,
  label: formatDataType(value),
}));

export const WORD_ORDER_OPTIONS: Option<WordOrder>[] = WORD_ORDERS.map((value) => ({
  value,
  label: formatWordOrder(value),
}));

export const LINE_ENDING_OPTIONS: Option<LineEnding>[] = [
  { value: 'none', label: 'None' },
  { value: 'cr', label: 'CR' },
  { value: 'lf', label: 'LF' },
  { value: 'crlf', label: 'CRLF' },
];

export function createSlaveOptions(slaveIds: number[]): Option<number>[] {
  return slaveIds.map((value) => ({ value, label: `Slave ${value}` }));
}
