import { CRC_LENGTH } from '../../modbus/framing/crc';
import { TWO_WORD_REQUEST_LENGTH } from '../../modbus/pdu/decodeRequest';
import { MAX_READ_BIT_COUNT } from '../../modbus/pdu/limits';
import {
  planReads,
  type AddressRange,
  type ReadCost,
  type ReadLimits,
} from '../../modbus/pdu/readPlan';
import {
  isBitFunctionCode,
  READ_FUNCTION_CODES,
  type ReadFunctionCode,
} from '../../modbus/pdu/request';
import { READ_HEADER_LENGTH } from '../../modbus/pdu/responseLength';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { LinkTiming } from '../connection/linkTiming';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { DEFAULT_SETTINGS } from '../schema/settings';

/** A read request, and the header and CRC of its response. */
const READ_OVERHEAD_LENGTH = TWO_WORD_REQUEST_LENGTH + READ_HEADER_LENGTH + CRC_LENGTH;
/** The assumed time from the end of a request to the start of its response. */
const TURNAROUND_MS = 20;

type PlannedProfile = Pick<
  Profile,
  'slaveId' | 'registers' | 'readAcrossGaps' | 'maxReadCount' | 'requestGapMs'
>;

export interface PolledValue extends AddressRange {
  register: RegisterDef;
}

/** The registers that one function code reads from one slave. */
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

/** Slaves ascend by ID; registers keep the profile's order. */
export function groupRegistersBySlave(profile: PlannedProfile): SlaveRegisters[] {
  const groups = new Map<number, SlaveRegisters>();
  for (const register of profile.registers) {
    const slaveId = getSlaveId(profile, register);
    const group = groups.get(slaveId) ?? { slaveId, registers: [] };
    group.registers.push(register);
    groups.set(slaveId, group);
  }
  return [...groups.values()].sort((first, second) => first.slaveId - second.slaveId);
}

/** registers are those of one slave of profile. */
export function createPolledTables(
  profile: PlannedProfile,
  registers: RegisterDef[],
  { characterTimeMs, frameGapMs }: LinkTiming,
): PolledTable[] {
  const gapMs = Math.max(frameGapMs, DEFAULT_SETTINGS.interFrameMs, profile.requestGapMs);
  return READ_FUNCTION_CODES.map((fc) => ({
    fc,
    values: registers
      .filter((register) => register.fc === fc)
      .map((register) => ({
        address: register.address,
        quantity: getRegisterCount(register),
        register,
      })),
    limits: {
      maxQuantity: isBitFunctionCode(fc) ? MAX_READ_BIT_COUNT : profile.maxReadCount,
      readAcrossGaps: profile.readAcrossGaps,
      refusedRanges: [],
    },
    cost: {
      requestMs: READ_OVERHEAD_LENGTH * characterTimeMs + TURNAROUND_MS + gapMs,
      addressMs: (isBitFunctionCode(fc) ? 1 / 8 : 2) * characterTimeMs,
    },
  })).filter(({ values }) => values.length > 0);
}

/** Estimates one cycle of profile, if every slave accepts every read. */
export function estimateCycle(profile: PlannedProfile, timing: LinkTiming): CycleEstimate {
  const readTimesMs = groupRegistersBySlave(profile)
    .flatMap(({ registers }) => createPolledTables(profile, registers, timing))
    .flatMap(({ values, limits, cost }) =>
      planReads(values, limits, cost).map(
        ({ quantity }) => cost.requestMs + quantity * cost.addressMs,
      ),
    );
  return {
    requestCount: readTimesMs.length,
    cycleMs: Math.round(readTimesMs.reduce((sumMs, timeMs) => sumMs + timeMs, 0)),
  };
}
