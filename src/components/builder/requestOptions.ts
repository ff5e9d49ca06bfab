import type { ModbusRequest } from '../../modbus/pdu/request';
import { CODECS } from '../../modbus/values/codecs';
import type { DisplayFormat } from '../../models/builder/displayFormat';
import type { Option } from '../form/options';

export const FUNCTION_OPTIONS: Option<ModbusRequest['fc']>[] = [
  { value: 1, label: '01 Read coils' },
  { value: 2, label: '02 Read discrete inputs' },
  { value: 3, label: '03 Read holding registers' },
  { value: 4, label: '04 Read input registers' },
  { value: 5, label: '05 Write one coil' },
  { value: 6, label: '06 Write one register' },
  { value: 16, label: '16 Write registers' },
  { value: 15, label: '15 Write coils' },
  { value: 23, label: '23 Write, then read' },
  { value: 43, label: '43 Identify device' },
  { value: 'custom', label: 'Custom request' },
];

/** A 16-bit type rarely needs an order, but one that is not the default is never hidden. */
export function isWordOrderShown({ dataType, wordOrder }: DisplayFormat): boolean {
  return CODECS[dataType].registerCount !== 1 || wordOrder !== 'AB_CD';
}
