import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { RegisterDef } from '../../models/schema/register';

// The layouts follow the SunSpec Alliance's model definitions, https://github.com/sunspec/models.

/** A register whose addresses count from the first register after its model's ID and length. */
export type Point = Partial<RegisterDef> & Pick<RegisterDef, 'label' | 'address' | 'dataType'>;

interface ModelLayout {
  name: string;
  /** The length that a device states for the model. */
  registerCount: number;
  points: Point[];
}

const NOT_IMPLEMENTED = 'Not implemented';

const POINT_TYPES = {
  uint16: { dataType: 'uint16', sentinelLabels: { 0xffff: NOT_IMPLEMENTED } },
  int16: { dataType: 'int16', sentinelLabels: { [-0x8000]: NOT_IMPLEMENTED } },
  acc32: { dataType: 'uint32', sentinelLabels: { 0: 'Not accumulated' } },
  float32: { dataType: 'float32', sentinelLabels: { 0x7fc00000: NOT_IMPLEMENTED } },
  bitfield32: {
    dataType: 'uint32',
    displayFormat: 'bits',
    sentinelLabels: { 0xffffffff: NOT_IMPLEMENTED },
  },
} satisfies Record<string, Partial<RegisterDef>>;

/** A label, and the number of phases from which a device has that value. */
type Measurement = [label: string, minPhaseCount: number];

/** Consecutive values. An integer model has their scale factor after them; a float model has none. */
type Block = [group: string, type: keyof typeof POINT_TYPES, unit: string, values: Measurement[]];

interface ModelFamily {
  name: string;
  blocks: Block[];
  /** They follow the blocks, and are the same in the integer and float models. */
  statusPoints: Omit<Point, 'address'>[];
}

function listValues(...labels: string[]): Measurement[] {
  return labels.map((label) => [label, 1]);
}

function listPhases(label: string): Measurement[] {
  return [1, 2, 3].map((phase) => [`${label} L${phase}`, phase]);
}

function listTotalsAndPhases(...labels: string[]): Measurement[] {
  return labels.flatMap((label) => [...listValues(label), ...listPhases(label)]);
}

function createNumberedLabels(firstNumber: number, labels: string[]): Record<string, string> {
  return Object.fromEntries(labels.map((label, index) => [firstNumber + index, label]));
}

const LINE_VOLTAGES: Measurement[] = [
  ['Voltage L1-L2', 2],
  ['Voltage L2-L3', 3],
  ['Voltage L3-L1', 3],
];
const METER_VOLTAGES: Measurement[] = [
  ...listTotalsAndPhases('Voltage'),
  ['Voltage between phases', 2],
  ...LINE_VOLTAGES,
];
const TEMPERATURES = listValues(
  ...['Cabinet', 'Heat sink', 'Transformer', 'Other'].map((part) => `${part} temperature`),
);
const APPARENT_ENERGIES = listTotalsAndPhases(
  'Apparent energy exported',
  'Apparent energy imported',
);
const REACTIVE_ENERGIES = listTotalsAndPhases(
  ...[1, 2, 3, 4].map((quadrant) => `Reactive energy Q${quadrant}`),
);

const INVERTER_STATES = createNumberedLabels(1, [
  'Off',
  'Sleeping',
  'Starting',
  'Producing',
  'Throttled',
  'Shutting down',
  'Fault',
  'Standby',
]);
const INVERTER_EVENTS = createNumberedLabels(0, [
  'Ground fault',
  'DC overvoltage',
  'AC disconnect open',
  'DC disconnect open',
  'Grid disconnected',
  'Cabinet open',
  'Manual shutdown',
  'Overtemperature',
  'Overfrequency',
  'Underfrequency',
  'AC overvoltage',
  'AC undervoltage',
  'String fuse blown',
  'Undertemperature',
  'Memory loss',
  'Hardware test failed',
]);
const METER_EVENTS = createNumberedLabels(2, [
  'Power failure',
  'Undervoltage',
  'Low power factor',
  'Overcurrent',
  'Overvoltage',
  'Missing sensor',
]);

const INVERTER: ModelFamily = {
  name: 'Inverter',
  blocks: [
    ['AC', 'uint16', 'A', listTotalsAndPhases('Current')],
    ['AC', 'uint16', 'V', [...LINE_VOLTAGES, ...listPhases('Voltage')]],
    ['AC', 'int16', 'W', listValues('Power')],
    ['AC', 'uint16', 'Hz', listValues('Frequency')],
    ['AC', 'int16', 'VA', listValues('Apparent power')],
    ['AC', 'int16', 'var', listValues('Reactive power')],
    ['AC', 'int16', '%', listValues('Power factor')],
    ['AC', 'acc32', 'Wh', listValues('Energy')],
    ['DC', 'uint16', 'A', listValues('DC current')],
    ['DC', 'uint16', 'V', listValues('DC voltage')],
    ['DC', 'int16', 'W', listValues('DC power')],
    ['Temperatures', 'int16', '°C', TEMPERATURES],
  ],
  statusPoints: [
    { ...POINT_TYPES.uint16, label: 'State', valueLabels: INVERTER_STATES },
    { ...POINT_TYPES.uint16, label: 'Maker’s state' },
    { ...POINT_TYPES.bitfield32, label: 'Events', bitLabels: INVERTER_EVENTS },
    { ...POINT_TYPES.bitfield32, label: 'More events' },
    ...[1, 2, 3, 4].map((number) => ({
      ...POINT_TYPES.bitfield32,
      label: `Maker’s events ${number}`,
    })),
  ],
};

/** The power factor is a percentage in the integer models, and a ratio in the float models. */
function createMeterFamily(powerFactorUnit: string): ModelFamily {
  return {
    name: 'Meter',
    blocks: [
      ['AC', 'int16', 'A', listTotalsAndPhases('Current')],
      ['AC', 'int16', 'V', METER_VOLTAGES],
      ['AC', 'int16', 'Hz', listValues('Frequency')],
      ['Power', 'int16', 'W', listTotalsAndPhases('Power')],
      ['Power', 'int16', 'VA', listTotalsAndPhases('Apparent power')],
      ['Power', 'int16', 'var', listTotalsAndPhases('Reactive power')],
      ['Power', 'int16', powerFactorUnit, listTotalsAndPhases('Power factor')],
      ['Energy', 'acc32', 'Wh', listTotalsAndPhases('Energy exported', 'Energy imported')],
      ['Apparent energy', 'acc32', 'VAh', APPARENT_ENERGIES],
      ['Reactive energy', 'acc32', 'varh', REACTIVE_ENERGIES],
    ],
    statusPoints: [{ ...POINT_TYPES.bitfield32, label: 'Events', bitLabels: METER_EVENTS }],
  };
}

/** Consecutive models, which differ only in their number of phases. Meters have a wye and a delta model. */
const MODEL_SERIES = [
  { firstId: 101, phaseCounts: [1, 2, 3], family: INVERTER, isFloat: false },
  { firstId: 111, phaseCounts: [1, 2, 3], family: INVERTER, isFloat: true },
  { firstId: 201, phaseCounts: [1, 2, 3, 3], family: createMeterFamily('%'), isFloat: false },
  { firstId: 211, phaseCounts: [1, 2, 3, 3], family: createMeterFamily(''), isFloat: true },
];

function createTextPoint(label: string, address: number, registerCount: number): Point {
  return { label, address, registerCount, dataType: 'string', group: 'Device', readMode: 'once' };
}

export const COMMON_MODEL_ID = 1;

/** Model 1, whose length is 65 or, with a pad, 66. */
export const COMMON_POINTS = {
  maker: createTextPoint('Maker', 0, 16),
  model: createTextPoint('Model', 16, 16),
  options: createTextPoint('Options', 32, 8),
  version: createTextPoint('Version', 40, 8),
  serialNumber: { ...createTextPoint('Serial number', 48, 16), role: 'serialNumber' },
  slaveId: {
    ...POINT_TYPES.uint16,
    label: 'Slave ID',
    address: 64,
    group: 'Device',
    readMode: 'once',
  },
} satisfies Record<string, Point>;

function createLayout(family: ModelFamily, isFloat: boolean, phaseCount: number): ModelLayout {
  const points: Point[] = [];
  let address = 0;
  for (const [group, type, unit, values] of family.blocks) {
    const format = POINT_TYPES[isFloat ? 'float32' : type];
    const scaleFactorAddress = isFloat ? null : address + values.length * getRegisterCount(format);
    for (const [label, minPhaseCount] of values) {
      if (phaseCount >= minPhaseCount) {
        points.push({ ...format, label, group, unit, address, scaleFactorAddress });
      }
      address += getRegisterCount(format);
    }
    address += isFloat ? 0 : 1;
  }
  for (const point of family.statusPoints) {
    points.push({ ...point, group: 'Status', address });
    address += getRegisterCount(point);
  }
  return { name: family.name, registerCount: address, points };
}

/** Returns the layout of an inverter or meter model, without the phases that it lacks, or else null. */
export function findModelLayout(modelId: number): ModelLayout | null {
  const series = MODEL_SERIES.find(({ firstId, phaseCounts }) => modelId - firstId in phaseCounts);
  return series
    ? createLayout(series.family, series.isFloat, series.phaseCounts[modelId - series.firstId])
    : null;
}
