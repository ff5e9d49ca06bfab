import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { decodeValue } from '../../modbus/values/values';
import { createProfile } from '../../models/schema/profile';
import { createRegister, getRegisterRange, type RegisterDef } from '../../models/schema/register';
import type { DeviceMatch } from '../recognition/candidate';
import type { DeviceReader } from '../recognition/deviceReads';
import type { DeviceProperty } from '../recognition/selfDescription';
import { COMMON_MODEL_ID, COMMON_POINTS, findModelLayout, type Point } from './models';

/** "SunS" as a uint32. */
export const SUNSPEC_MARKER = 0x53756e53;
const MARKER_ADDRESSES = [40000, 0, 50000];
/** The length of the marker, and of the ID and length before each model. */
const HEADER_REGISTER_COUNT = 2;
/** The standard ends the chain with 0xFFFF; some devices end it with zeros. */
const END_MODEL_IDS = [0xffff, 0];
/** Real chains have about 20 models. This many of the largest still fit one profile. */
const MAX_MODEL_COUNT = 32;

interface ChainedModel {
  id: number;
  /** The address of the first register after the header. */
  address: number;
  registerCount: number;
}

function readHeader(reader: DeviceReader, address: number): Promise<number[] | null> {
  return reader.readRange({ fc: 3, address, quantity: HEADER_REGISTER_COUNT });
}

async function findMarkerAddress(reader: DeviceReader): Promise<number | null> {
  for (const address of MARKER_ADDRESSES) {
    const words = await readHeader(reader, address);
    if (words && decodeValue(words, 'uint32', 'AB_CD') === SUNSPEC_MARKER) {
      return address;
    }
  }
  return null;
}

async function readModelChain(
  reader: DeviceReader,
  markerAddress: number,
): Promise<ChainedModel[]> {
  const models: ChainedModel[] = [];
  let headerAddress = markerAddress + HEADER_REGISTER_COUNT;
  while (models.length < MAX_MODEL_COUNT) {
    const header = await readHeader(reader, headerAddress);
    const address = headerAddress + HEADER_REGISTER_COUNT;
    if (
      header === null ||
      END_MODEL_IDS.includes(header[0]) ||
      address + header[1] > ADDRESS_COUNT
    ) {
      break;
    }
    const [id, registerCount] = header;
    models.push({ id, address, registerCount });
    headerAddress = address + registerCount;
  }
  return models;
}

function createPointRegister(point: Point, model: ChainedModel): RegisterDef {
  const address = model.address + point.address;
  const { scaleFactorAddress = null } = point;
  return createRegister({
    ...point,
    id: `sunspec-${address}`,
    address,
    scaleFactorAddress: scaleFactorAddress === null ? null : model.address + scaleFactorAddress,
  });
}

/**
 * A model whose length is not the standard's has another layout, so it is not covered. An inverter
 * can also list its meters; their labels get a prefix such as "Meter 1".
 */
function createMeasurementRegisters(models: ChainedModel[]): {
  registers: RegisterDef[];
  uncoveredModelIds: number[];
} {
  const registers: RegisterDef[] = [];
  const uncoveredModelIds = new Set<number>();
  const layoutNames: string[] = [];
  for (const model of models.filter(({ id }) => id !== COMMON_MODEL_ID)) {
    const layout = findModelLayout(model.id);
    if (layout?.registerCount !== model.registerCount) {
      uncoveredModelIds.add(model.id);
      continue;
    }
    layoutNames.push(layout.name);
    const number = layoutNames.filter((name) => name === layout.name).length;
    const prefix = layoutNames.length > 1 ? `${layout.name} ${number}: ` : '';
    for (const point of layout.points) {
      const names = { label: prefix + point.label, group: prefix + point.group };
      registers.push(createPointRegister({ ...point, ...names }, model));
    }
  }
  return { registers, uncoveredModelIds: [...uncoveredModelIds] };
}

async function readProperty(reader: DeviceReader, register: RegisterDef): Promise<DeviceProperty> {
  const words = (await reader.readRange(getRegisterRange(register))) ?? [];
  const [text] = String(decodeValue(words, 'string', 'AB_CD')).split('\0');
  return { name: register.label, text: text.trim() };
}

/** Builds a profile from the device's chain of models. Resolves to null if it is no SunSpec device. */
export async function readSunSpec(
  reader: DeviceReader,
): Promise<{ match: DeviceMatch; properties: DeviceProperty[] } | null> {
  const markerAddress = await findMarkerAddress(reader);
  const models = markerAddress === null ? [] : await readModelChain(reader, markerAddress);
  const commonModel = models.at(0);
  if (commonModel?.id !== COMMON_MODEL_ID) {
    return null;
  }
  const createCommonRegister = (point: Point): RegisterDef =>
    createPointRegister(point, commonModel);
  const properties = [];
  for (const key of ['maker', 'model', 'version', 'serialNumber'] as const) {
    properties.push(await readProperty(reader, createCommonRegister(COMMON_POINTS[key])));
  }
  const [maker, model] = properties;
  const { registers, uncoveredModelIds } = createMeasurementRegisters(models);
  const profile = createProfile({
    id: 'sunspec',
    createdAt: 0,
    name: `${maker.text} ${model.text}`.trim() || 'SunSpec device',
    // The standard requires every address of the chain to be readable.
    readAcrossGaps: true,
    registers: [...registers, ...Object.values(COMMON_POINTS).map(createCommonRegister)],
  });
  return {
    match: { source: 'sunSpec', isCertain: true, profile, uncoveredModelIds },
    properties: properties.filter(({ text }) => text !== ''),
  };
}
