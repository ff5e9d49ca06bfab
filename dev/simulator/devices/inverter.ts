import { unpackWords } from '../../../src/modbus/pdu/packing';
import { encodeValue } from '../../../src/modbus/values/values';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import type { Clock } from '../../../src/platform/Clock';
import { SimulatedSlave } from '../SimulatedSlave';
import { computeWave } from './signals';

const MARKER_ADDRESS = 40000;
const END_MODEL_ID = 0xffff;
/** WMaxLimPct, the fourth point of model 123. */
const POWER_LIMIT_OFFSET = 3;
const WRITE_DELAY_MS = 1000;

/** SunSpec's codes for a point that is not implemented. A scale factor is an int16. */
const NO_UINT16 = 0xffff;
const NO_INT16 = 0x8000;
const MAX_INT16 = 0x7fff;

const MEAN_POWER_W = 3200;
const EFFICIENCY = 0.97;
const MS_PER_HOUR = 3_600_000;
const STATE_MPPT = 4;
const EVENT_CABINET_OPEN = 1 << 5;

function encodeText(text: string, registerCount: number): number[] {
  const bytes = new TextEncoder().encode(text.padEnd(2 * registerCount, '\0'));
  return unpackWords(bytes, 0, registerCount);
}

function repeatWord(word: number, count: number): number[] {
  return new Array<number>(count).fill(word);
}

/** Returns an int16 and the lowest exponent at which value fits it, as a SolarEdge inverter does. */
function encodeWithExponent(value: number): [number, number] {
  const exponent = Math.ceil(Math.log10(value / MAX_INT16));
  return [value / 10 ** exponent, exponent];
}

/** Crosses 3276.7 W, where its exponent changes between -1 and 0, at least twice in 40 s. */
function getInverterPower(timeMs: number): number {
  return computeWave(timeMs, MEAN_POWER_W, 600, 40_000);
}

/** The heat sink's sensor gives no value for the last 5 s of every 30 s. */
function getHeatSinkWord(timeMs: number): number {
  return timeMs % 30_000 >= 25_000 ? NO_INT16 : computeWave(timeMs, 4630, 150, 70_000);
}

/** The points of model 101. Each line ends with the scale factor of its values. */
function getSinglePhasePoints(timeMs: number): number[] {
  const power = getInverterPower(timeMs);
  const voltage = computeWave(timeMs, 231.4, 1.5, 53_000);
  const dcPower = power / EFFICIENCY;
  const dcVoltage = computeWave(timeMs, 385, 6, 37_000);
  const energy = Math.floor(18_204_311 + (MEAN_POWER_W * timeMs) / MS_PER_HOUR);
  return Object.values({
    currents: [...repeatWord((100 * power) / voltage, 2), NO_UINT16, NO_UINT16, -2],
    voltages: [...repeatWord(NO_UINT16, 3), 10 * voltage, NO_UINT16, NO_UINT16, -1],
    power: encodeWithExponent(power),
    frequency: [computeWave(timeMs, 50_000, 40, 31_000), -3],
    apparentPower: encodeWithExponent(power / 0.995),
    // Only the scale factor marks this 0 as not implemented.
    reactivePower: [0, NO_INT16],
    powerFactor: [9950, -2],
    energy: [...encodeValue(energy, 'uint32', 'AB_CD'), 0],
    dcCurrent: encodeWithExponent(dcPower / dcVoltage),
    dcVoltage: encodeWithExponent(dcVoltage),
    dcPower: encodeWithExponent(dcPower),
    temperatures: [NO_INT16, getHeatSinkWord(timeMs), NO_INT16, NO_INT16, -2],
  })
    .flat()
    .concat(STATE_MPPT, NO_UINT16, 0, EVENT_CABINET_OPEN, 0, 0, repeatWord(NO_UINT16, 8));
}

/** The points of model 123, of which only the connection state and the power limit are implemented. */
function getControlPoints(): number[] {
  return Object.values({
    connection: [NO_UINT16, NO_UINT16, 1],
    powerLimit: [1000, ...repeatWord(NO_UINT16, 3), 0],
    powerFactor: [NO_INT16, ...repeatWord(NO_UINT16, 4)],
    reactivePower: [...repeatWord(NO_INT16, 3), ...repeatWord(NO_UINT16, 5)],
    scaleFactors: [-1, NO_INT16, NO_INT16],
  }).flat();
}

/**
 * Returns a single-phase SunSpec inverter: the marker "SunS" at holding register 40000, then models
 * 1, 101 and 123, each after its ID and length, and the end model.
 */
export function createInverter(id: number, clock: Clock): SimulatedSlave {
  const inverter = new SimulatedSlave(id, {
    serialConfig: DEFAULT_SERIAL_CONFIG,
    turnaroundMs: 30,
  });
  const registers = inverter.holdingRegisters;
  let nextAddress = MARKER_ADDRESS;

  /** Returns the address of the first of the words. */
  function appendWords(getWords: (timeMs: number) => number[]): number {
    const address = nextAddress;
    registers.addReadOnly(address, getWords);
    nextAddress += getWords(0).length;
    return address;
  }

  function appendModel(modelId: number, getPoints: (timeMs: number) => number[]): number {
    const header = [modelId, getPoints(0).length];
    appendWords(() => header);
    return appendWords(getPoints);
  }

  // Manufacturer, model, options, version, serial number and slave ID, without the optional pad.
  const commonPoints = [
    ...encodeText('Twinlead', 16),
    ...encodeText('SIM-PV-5000', 16),
    ...encodeText('', 8),
    ...encodeText('4.12.30', 8),
    ...encodeText('PV-7E0A41C2', 16),
    id,
  ];
  appendWords(() => encodeText('SunS', 2));
  appendModel(1, () => commonPoints);
  appendModel(101, getSinglePhasePoints);
  const controlAddress = appendModel(123, getControlPoints);
  appendModel(END_MODEL_ID, () => []);

  registers.addWritable(
    controlAddress + POWER_LIMIT_OFFSET,
    [getControlPoints()[POWER_LIMIT_OFFSET]],
    (address, word) => clock.setTimer(() => registers.setValues(address, [word]), WRITE_DELAY_MS),
  );
  return inverter;
}
