import { strToU8, zipSync } from 'fflate';

import type { JsonObject } from '../../src/models/schema/json';
import { DRIVE_ADDRESS } from '../simulator/devices/drive';
import { DRIVE_PARAMETERS } from '../simulator/devices/driveParameters';

const ROOT_PATH = 'sample-library/';

export interface MapFile extends JsonObject {
  vendor: string;
  model: string;
  registers: JsonObject[];
}

/** Returns a ZIP with the layout of the mbmap library: an index, and one file for each map. */
export function packLibrary(maps: MapFile[], level: 0 | 6 = 6): Uint8Array {
  const files: Record<string, Uint8Array> = {};
  const indexEntries = maps.map((map) => {
    const { vendor, model, models = [model], description, x_status: status } = map;
    const path = `maps/${vendor}/${model}.mbmap.json`.toLowerCase().replaceAll(' ', '-');
    files[ROOT_PATH + path] = strToU8(JSON.stringify({ mbmap: 2, ...map }));
    return { path, vendor, model, models, description, status, registers: map.registers.length };
  });
  const index = strToU8(JSON.stringify({ mbmap_index: 1, maps: indexEntries }, null, 2));
  return zipSync({ [`${ROOT_PATH}index.json`]: index, ...files }, { level });
}

const COMMON_FIELDS = { vendor: 'Twinlead', protocol: 'rtu', baudrate: 9600, parity: 'N' };

function createDriveMap(): MapFile {
  const operation = [
    { name: 'Frequency setpoint', address: DRIVE_ADDRESS.setpoint, type: 'float32', unit: 'Hz' },
    { name: 'State', address: DRIVE_ADDRESS.state, enum: { 0: 'Stopped', 1: 'Running' } },
    { name: 'Motor current', address: DRIVE_ADDRESS.motorCurrent, scale: 0.01, unit: 'A' },
    {
      name: 'Output frequency',
      address: DRIVE_ADDRESS.outputFrequency,
      type: 'float32',
      unit: 'Hz',
    },
    {
      name: 'Serial prefix',
      address: DRIVE_ADDRESS.serialNumber,
      type: 'string',
      length: 2,
      reference: 'VFD-',
    },
  ].map((fields) => ({ group: 'Operation', ...fields }));
  const parameters = DRIVE_PARAMETERS.map(
    ({ address, groupNumber, groupName, name, unit, scale }) => ({
      name,
      group: `${groupNumber} ${groupName}`,
      address,
      unit,
      scale,
      access: 'RW',
    }),
  );
  return {
    ...COMMON_FIELDS,
    model: 'Simulated drive',
    models: ['SIM-VFD-750', 'SIM-VFD-1500'],
    description: 'Motor drive with grouped parameters',
    x_status: 'verified',
    unit_id: 3,
    identify: { function: 43, fields: [{ name: 'Product code', object: 1, role: 'model' }] },
    registers: [...operation, ...parameters].map((fields) => ({
      area: 'holding',
      type: 'uint16',
      ...fields,
    })),
  };
}

function createRelayBoardMap(): MapFile {
  const createChannels = (name: string, fields: JsonObject): JsonObject[] =>
    Array.from({ length: 8 }, (_, address) => ({
      name: `${name} ${address + 1}`,
      group: `${name}s`,
      address,
      type: 'bool',
      ...fields,
    }));
  return {
    ...COMMON_FIELDS,
    model: 'Simulated relay board',
    description: 'Eight relays and eight inputs',
    x_status: 'official',
    unit_id: 2,
    registers: [
      ...createChannels('Relay', { area: 'coil', access: 'RW' }),
      ...createChannels('Input', { area: 'discrete' }),
    ],
  };
}

function createSensorMap(): MapFile {
  const format = { area: 'input', type: 'int16', scale: 0.1 };
  return {
    ...COMMON_FIELDS,
    model: 'Simulated sensor',
    description: 'Temperature and humidity',
    x_status: 'unofficial',
    registers: [
      { ...format, name: 'Temperature', address: 1, unit: '°C' },
      { ...format, name: 'Humidity', address: 2, unit: '%' },
    ],
  };
}

/** Returns a library with maps of the simulated drive, relay board and sensor. */
export function createSampleLibrary(): Uint8Array {
  return packLibrary([createDriveMap(), createRelayBoardMap(), createSensorMap()]);
}
