import { listAddresses, type AddressRange, type SlaveRange } from '../../modbus/pdu/addressRange';
import { MAX_READ_BIT_COUNT } from '../../modbus/pdu/limits';
import { planReads, type ReadCost, type ReadLimits } from '../../modbus/pdu/readPlan';
import {
  isBitFunctionCode,
  READ_FUNCTION_CODES,
  type ReadFunctionCode,
} from '../../modbus/pdu/request';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { LinkTiming } from '../connection/linkTiming';
import { groupByKey } from '../lists/itemLists';
import { getSlaveId, type Profile } from '../schema/profile';
import { isReadableRegister, type RegisterDef } from '../schema/register';
import type { Settings } from '../schema/settings';

/** The 8 bytes of a read request, and the 5 around the data of its response. */
const READ_OVERHEAD_LENGTH = 13;
/** The assumed time from the end of a request to the start of its response. */
const TURNAROUND_MS = 20;

export type PlanTiming = LinkTiming & Pick<Settings, 'interFrameMs'>;

/** The words of a register's value, or the word of its exponent. */
export interface PolledValue extends AddressRange {
  register: RegisterDef;
  kind: 'value' | 'exponent';
}

/** The values that one function code reads from one slave. */
export interface PolledTable {
  fc: ReadFunctionCode;
  values: PolledValue[];
  limits: ReadLimits;
  cost: ReadCost;
}

export interface SlaveRegisters {
  slaveId: number;
  registers: RegisterDef[];
}

interface CycleEstimate {
  requestCount: number;
  cycleMs: number;
}

/** Slaves ascend by ID; registers keep their order. */
export function groupRegistersBySlave(
  profile: Profile,
  registers: RegisterDef[] = profile.registers,
): SlaveRegisters[] {
  const groups = groupByKey(registers, (register) => getSlaveId(profile, register));
  return Array.from(groups, ([slaveId, slaveRegisters]) => ({
    slaveId,
    registers: slaveRegisters,
  })).sort((first, second) => first.slaveId - second.slaveId);
}

function getCyclicRegisters({ registers }: Profile): RegisterDef[] {
  return registers.filter(({ readMode }) => readMode === 'cycle');
}

/** Returns everything that one reading of register needs. */
export function getPolledValues(register: RegisterDef): PolledValue[] {
  const { address, scaleFactorAddress } = register;
  const values: PolledValue[] = [
    { register, kind: 'value', address, quantity: getRegisterCount(register) },
  ];
  if (scaleFactorAddress !== null) {
    values.push({ register, kind: 'exponent', address: scaleFactorAddress, quantity: 1 });
  }
  return values;
}

function getSlaveAddressKey(slaveId: number, fc: ReadFunctionCode, address: number): string {
  return `${slaveId}:${fc}:${address}`;
}

function getAddressKeys(profile: Profile, registers: RegisterDef[]): Set<string> {
  const keys = new Set<string>();
  for (const { register, address, quantity } of registers.flatMap(getPolledValues)) {
    for (let offset = 0; offset < quantity; offset++) {
      keys.add(getSlaveAddressKey(getSlaveId(profile, register), register.fc, address + offset));
    }
  }
  return keys;
}

/** Returns the addresses that polling reads repeatedly, which any other read may therefore include. */
export function getListedAddressKeys(profile: Profile): Set<string> {
  return getAddressKeys(profile, getCyclicRegisters(profile));
}

/**
 * True if the edit of previous into profile turns readAcrossGaps off, or leaves an address of range
 * without the readable register that it had.
 */
export function restrictsRead(previous: Profile, profile: Profile, range: SlaveRange): boolean {
  const [previousKeys, keys] = [previous, profile].map((version) =>
    getAddressKeys(
      version,
      version.registers.filter(
        (register) =>
          isReadableRegister(register) && getSlaveId(version, register) === range.slaveId,
      ),
    ),
  );
  return (
    (previous.readAcrossGaps && !profile.readAcrossGaps) ||
    listAddresses(range)
      .map((address) => getSlaveAddressKey(range.slaveId, range.fc, address))
      .some((key) => previousKeys.has(key) && !keys.has(key))
  );
}

export function createPolledTables(
  profile: Profile,
  { slaveId, registers }: SlaveRegisters,
  { byteTimeMs, frameGapMs, interFrameMs }: PlanTiming,
  listedAddressKeys: ReadonlySet<string>,
): PolledTable[] {
  const gapMs = Math.max(frameGapMs, interFrameMs, profile.requestGapMs);
  return READ_FUNCTION_CODES.map((fc): PolledTable => ({
    fc,
    values: registers.filter((register) => register.fc === fc).flatMap(getPolledValues),
    limits: {
      maxQuantity: isBitFunctionCode(fc) ? MAX_READ_BIT_COUNT : profile.maxReadCount,
      readAcrossGaps: profile.readAcrossGaps,
      isListed: (address) => listedAddressKeys.has(getSlaveAddressKey(slaveId, fc, address)),
      rejectedRanges: [],
    },
    cost: {
      requestMs: READ_OVERHEAD_LENGTH * byteTimeMs + TURNAROUND_MS + gapMs,
      addressMs: (isBitFunctionCode(fc) ? 1 / 8 : 2) * byteTimeMs,
    },
  })).filter(({ values }) => values.length > 0);
}

export function estimateReadMs({ quantity }: AddressRange, cost: ReadCost): number {
  return cost.requestMs + quantity * cost.addressMs;
}

/** Estimates one read of every register whose readMode is cycle, if every slave accepts every read. */
export function estimateCycle(profile: Profile, timing: PlanTiming): CycleEstimate {
  // This plan includes every listed address, so no gap in it is listed.
  const readTimesMs = groupRegistersBySlave(profile, getCyclicRegisters(profile))
    .flatMap((slave) => createPolledTables(profile, slave, timing, new Set()))
    .flatMap(({ values, limits, cost }) =>
      planReads(values, limits, cost).map((read) => estimateReadMs(read, cost)),
    );
  return {
    requestCount: readTimesMs.length,
    cycleMs: Math.round(readTimesMs.reduce((sumMs, timeMs) => sumMs + timeMs, 0)),
  };
}
