import { MIN_SLAVE_ID } from '../../modbus/pdu/limits';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { describeSchemaError, isJsonObject, type JsonObject } from '../../models/schema/json';
import { createProfile } from '../../models/schema/profile';
import { supportsWriting, type RegisterDef } from '../../models/schema/register';
import { serialConfigSchema, type SerialConfig } from '../../models/schema/serialConfig';
import { findFileSizeError } from '../../models/text/fileSize';
import type { ParseResult } from '../../models/text/parseResult';
import { getWordOrder } from '../cells/wordOrderCell';
import {
  getRowId,
  isProblem,
  validateRegister,
  type ImportSource,
  type RowProblem,
  type RowResult,
} from '../importSource';
import { MAX_IMPORT_SIZE_MB } from '../limits';
import { createJsonSource } from './jsonSource';
import {
  MBMAP_VERSION,
  mbmapRegisterSchema,
  mbmapSchema,
  type Mbmap,
  type MbmapRegister,
} from './mbmapSchema';

interface IndexedMap extends Mbmap {
  itemsByName: Map<unknown, JsonObject>;
  /** Has "area:address" for the second word of each 32-bit register. */
  secondWordKeys: Set<string>;
}

export const MBMAP_FUNCTION_CODES = { coil: 1, discrete: 2, holding: 3, input: 4 } as const;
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
  return type === 'bool' && !isBitFunctionCode(MBMAP_FUNCTION_CODES[area]);
}

/** The model, firmware and serial number do not change. */
function getReadMode({ access, role }: MbmapRegister): RegisterDef['readMode'] {
  if (access === 'W') {
    return 'never';
  }
  return role ? 'once' : 'cycle';
}

/**
 * Carlo Gavazzi meters return their model code at address 11 only if it is read alone; a longer read
 * returns half of a measurement there. Most of their maps do not set read_alone on it.
 */
function isCodeInsideValue({ secondWordKeys }: IndexedMap, item: MbmapRegister): boolean {
  return (
    item.enum !== undefined &&
    item.bit === undefined &&
    (item.firmware_min ?? item.firmware_max) === undefined &&
    secondWordKeys.has(`${item.area}:${item.address}`)
  );
}

function findSkipReason(map: IndexedMap, item: MbmapRegister): string | null {
  if (item.read_alone || item.read_group !== undefined || isCodeInsideValue(map, item)) {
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

/** Section 4.4: the exponent is the first register with the name in scale_factor. */
function findScaleFactorAddress(
  map: IndexedMap,
  { scale_factor: name, area }: MbmapRegister,
): Pick<RegisterDef, 'scaleFactorAddress'> | RowProblem {
  if (name === undefined) {
    return { scaleFactorAddress: null };
  }
  const { data: exponent } = mbmapRegisterSchema.safeParse(map.itemsByName.get(name));
  const isSupported =
    exponent?.type === 'int16' &&
    exponent.area === area &&
    (exponent.byte_order ?? map.byte_order) === 'big';
  return isSupported
    ? { scaleFactorAddress: exponent.address - map.address_base }
    : { reason: `Its scale factor, ${name}, is not an int16 register of the same table` };
}

/** Section 4.2: an enum label takes precedence over a sentinel for the same value. */
function getLabels(
  map: Mbmap,
  item: MbmapRegister,
): Pick<RegisterDef, 'valueLabels' | 'sentinelLabels'> {
  const valueLabels = (typeof item.enum === 'string' ? map.enums[item.enum] : item.enum) ?? {};
  const sentinels = Object.entries(map.sentinels[item.type] ?? {});
  return {
    valueLabels,
    sentinelLabels: Object.fromEntries(sentinels.filter(([value]) => !(value in valueLabels))),
  };
}

/** Each register stores its own copy of a shared table, so a small map can make a huge profile. */
function getCopiedLabelLength(map: Mbmap, items: JsonObject[]): number {
  const measureTables = (tables: object): Map<unknown, number> =>
    new Map(Object.entries(tables).map(([name, table]) => [name, JSON.stringify(table).length]));
  const [enumLengths, sentinelLengths] = [map.enums, map.sentinels].map(measureTables);
  return items.reduce(
    (length, item) =>
      length + (enumLengths.get(item.enum) ?? 0) + (sentinelLengths.get(item.type) ?? 0),
    0,
  );
}

function convertRegister(map: IndexedMap, json: JsonObject, line: number): RowResult {
  const { data: item, error } = mbmapRegisterSchema.safeParse(json);
  if (error) {
    return { reason: describeSchemaError(error) };
  }
  const reason = findSkipReason(map, item);
  if (reason) {
    return { reason };
  }
  const scaleFactor = findScaleFactorAddress(map, item);
  if (isProblem(scaleFactor)) {
    return scaleFactor;
  }
  const fc = MBMAP_FUNCTION_CODES[item.area];
  const dataType = isRegisterBit(item) ? 'uint16' : item.type;
  const bitCount = isRegisterBit(item) ? 1 : item.bits;
  const bitOffset = bitCount === undefined ? null : (item.bit ?? null);
  const fields = { fc, dataType, bitOffset, readMode: getReadMode(item) };
  const isWritable = item.access !== 'R' && supportsWriting(fields);
  const hasWriteLimits = isWritable && dataType !== 'bool';
  return validateRegister({
    id: getRowId(line),
    label: formatLabel(item),
    ...fields,
    address: item.address - map.address_base,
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
    bitCount,
    ...scaleFactor,
    ...getLabels(map, item),
    group: item.group,
    description: item.description,
    role: item.role === 'serial' ? 'serialNumber' : null,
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
  const items = Array.isArray(file.registers) ? file.registers.filter(isJsonObject) : [];
  if (findFileSizeError(getCopiedLabelLength(map, items), MAX_IMPORT_SIZE_MB)) {
    return {
      error: `So many registers of this map share its value labels that they would take more than ${MAX_IMPORT_SIZE_MB} MB. Shorten its enums, or remove registers.`,
    };
  }
  // Reversed, so that the first register of a name replaces the later ones.
  const itemsByName = new Map(items.map((item) => [item.name, item] as const).reverse());
  const secondWordKeys = new Set(
    items
      .filter(({ type }) => String(type).endsWith('32'))
      .map(({ area, address }) => `${String(area)}:${Number(address) + 1}`),
  );
  const indexedMap = { ...map, itemsByName, secondWordKeys };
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
    convertRegister(indexedMap, item, line),
  );
}
