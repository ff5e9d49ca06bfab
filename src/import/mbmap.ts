import { MIN_SLAVE_ID } from '../modbus/pdu/limits';
import { isBitFunctionCode } from '../modbus/pdu/request';
import { describeSchemaError, type JsonObject } from '../models/schema/json';
import { createProfile } from '../models/schema/profile';
import { supportsWriting } from '../models/schema/register';
import { serialConfigSchema, type SerialConfig } from '../models/schema/serialConfig';
import type { ParseResult } from '../models/text/parseResult';
import { getWordOrder } from './cells/wordOrderCell';
import { getRowId, validateRegister, type ImportSource, type RowResult } from './importSource';
import { createJsonSource } from './jsonSource';
import {
  MBMAP_VERSION,
  mbmapRegisterSchema,
  mbmapSchema,
  type Mbmap,
  type MbmapRegister,
} from './mbmapSchema';

const FUNCTION_CODES = { coil: 1, discrete: 2, holding: 3, input: 4 } as const;
const PARITIES = { N: 'none', E: 'even', O: 'odd' } as const;

/** Returns null if the map states neither baudrate nor parity, or a baudrate that the app lacks. */
function getSerialConfig({ baudrate, parity, databits, stopbits }: Mbmap): SerialConfig | null {
  if (baudrate === undefined && parity === undefined) {
    return null;
  }
  const { data } = serialConfigSchema.safeParse({
    baudRate: baudrate ?? 9600,
    dataBits: databits,
    parity: PARITIES[parity ?? 'E'],
    stopBits: stopbits,
  });
  return data ?? null;
}

function formatLabel({ name, firmware_min: min, firmware_max: max }: MbmapRegister): string {
  const range = [min && `from ${min}`, max && `up to ${max}`].filter(Boolean).join(' ');
  return range ? `${name} (firmware ${range})` : name;
}

function isRegisterBit({ type, area }: MbmapRegister): boolean {
  return type === 'bool' && !isBitFunctionCode(FUNCTION_CODES[area]);
}

function findSkipReason(map: Mbmap, item: MbmapRegister): string | null {
  if (item.access === 'W') {
    return 'It can only be written, not read';
  }
  if (item.scale_factor !== undefined) {
    return `Its scale comes from another register, ${item.scale_factor}`;
  }
  if (item.read_alone || item.read_group !== undefined) {
    return 'It must be read in a request of its own';
  }
  if (isRegisterBit(item) && item.bit === undefined) {
    return 'A bool in a register needs "bit"';
  }
  if (item.bits !== undefined && (item.type !== 'uint16' || item.bit === undefined)) {
    return '"bits" needs the type uint16 and "bit"';
  }
  return typeof item.enum === 'string' && !Object.hasOwn(map.enums, item.enum)
    ? `The file has no enum named ${item.enum}`
    : null;
}

function convertRegister(map: Mbmap, json: JsonObject, line: number): RowResult {
  const { data: item, error } = mbmapRegisterSchema.safeParse(json);
  if (error) {
    return { reason: describeSchemaError(error) };
  }
  const reason = findSkipReason(map, item);
  if (reason) {
    return { reason };
  }
  const fc = FUNCTION_CODES[item.area];
  const dataType = isRegisterBit(item) ? 'uint16' : item.type;
  const bitCount = isRegisterBit(item) ? 1 : item.bits;
  const bitOffset = bitCount === undefined ? null : (item.bit ?? null);
  const isWritable = item.access === 'RW' && supportsWriting({ fc, dataType, bitOffset });
  const hasWriteLimits = isWritable && dataType !== 'bool';
  return validateRegister({
    id: getRowId(line),
    label: formatLabel(item),
    fc,
    address: item.address - map.address_base,
    dataType,
    // Section 6: a bool uses neither order.
    wordOrder:
      item.type === 'bool'
        ? 'AB_CD'
        : getWordOrder({
            isLowWordFirst: (item.word_order ?? map.word_order) === 'little',
            isLowByteFirst: (item.byte_order ?? map.byte_order) === 'little',
          }),
    scale: item.scale,
    offset: item.offset,
    unit: item.unit,
    registerCount: dataType === 'string' ? item.length : null,
    bitOffset,
    bitCount,
    valueLabels: {
      ...map.sentinels[item.type],
      ...(typeof item.enum === 'string' ? map.enums[item.enum] : item.enum),
    },
    isWritable,
    // Section 4.10: a word with parts is written with FC16.
    writeFc: isWritable && item.parts ? 16 : null,
    minValue: hasWriteLimits ? item.write_min : null,
    maxValue: hasWriteLimits ? item.write_max : null,
  });
}

export function parseMbmap(file: JsonObject): ParseResult<ImportSource> {
  if (file.mbmap !== MBMAP_VERSION) {
    return {
      error: `This map has mbmap version ${JSON.stringify(file.mbmap)}, and this app reads version ${MBMAP_VERSION}.`,
    };
  }
  const { data: map, error } = mbmapSchema.safeParse(file);
  if (error) {
    return { error: `This map is not valid. ${describeSchemaError(error)}` };
  }
  const protocolNote = map.protocol === 'tcp' ? 'This map is for Modbus TCP, not RTU.' : '';
  const profile = createProfile({
    id: 'import',
    createdAt: 0,
    name: `${map.vendor} ${map.model}`,
    // Unit 0 addresses the server itself on TCP, but is the broadcast ID on a serial line.
    slaveId: Math.max(map.unit_id, MIN_SLAVE_ID),
    maxReadCount: map.max_read_registers,
    serialConfig: getSerialConfig(map),
    note: `${protocolNote} ${map.description}`.trim(),
  });
  return createJsonSource(profile, file.registers, (item, line) =>
    convertRegister(map, item, line),
  );
}
