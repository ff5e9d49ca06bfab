import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { isBitFunctionCode, type ModifyingRequest } from '../../modbus/pdu/request';
import { isRejected, type ModbusResult } from '../../modbus/pdu/result';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { getWriteStatus } from '../commissioning/writeStatus';
import { formatWrittenValues } from '../monitor/describeWrite';
import { describeFailureCause } from '../monitor/readingProblems';
import type { RegisterWrite } from '../monitor/registerWrite';
import { findOverlappingRegisters } from '../profiles/registerOverlap';
import type { Profile } from '../schema/profile';
import type { WriteRecord } from '../schema/writeHistory';
import { getTableFunctionCode } from '../text/address';
import { formatList } from '../text/countText';
import { formatValues } from '../text/describeRequest';
import { formatHexNumber } from '../text/hex';
import { formatValueWithUnit, getLabelWithoutSlave } from '../values/registerDisplay';

/** The wording of each outcome, and the total of the report that counts it. */
export const WRITE_OUTCOMES = {
  written: { name: 'Written', total: 'written' },
  accepted: { name: 'Accepted', total: 'written' },
  notReadBack: { name: 'Accepted, but not read back', total: 'written' },
  differs: { name: 'The device holds another value', total: 'fail' },
  rejected: { name: 'Refused', total: 'fail' },
  unconfirmed: { name: 'Not confirmed', total: 'fail' },
  broadcast: { name: 'Broadcast, not confirmed', total: 'unchecked' },
} as const satisfies Record<WriteRecord['outcome'], { name: string; total: string }>;

function classifyResult(result: ModbusResult): Pick<WriteRecord, 'outcome' | 'errorText'> {
  switch (result.status) {
    case 'ok':
      return { outcome: 'accepted', errorText: null };
    case 'sent':
      return { outcome: 'broadcast', errorText: null };
    case 'cancelled':
      return { outcome: 'unconfirmed', errorText: 'Interrupted' };
    default:
      return {
        outcome: isRejected(result) ? 'rejected' : 'unconfirmed',
        errorText: describeFailureCause(result),
      };
  }
}

function describePayload(
  request: ModifyingRequest,
): Pick<WriteRecord, 'target' | 'values' | 'label' | 'newText'> {
  if (request.fc === 'custom') {
    return {
      target: null,
      values: [],
      label: `Function 0x${formatHexNumber(request.functionCode, 2)}`,
      newText: formatList(request.data.map((byte) => `0x${formatHexNumber(byte, 2)}`)) || 'No data',
    };
  }
  const { fc, values } = request;
  const address = request.fc === 23 ? request.writeAddress : request.address;
  return {
    target: { fc: getTableFunctionCode(fc), address },
    values,
    label: '',
    newText: formatValues(fc, values) + (isBitFunctionCode(fc) ? '' : ' (raw)'),
  };
}

/** Records what the bus alone shows of a write. request must have been transmitted. */
export function createWriteRecord(
  request: ModifyingRequest,
  result: ModbusResult,
  ts: number,
): WriteRecord {
  return {
    ts,
    lastTs: ts,
    count: 1,
    slaveId: request.slaveId,
    oldText: null,
    readBackText: null,
    excludedProfileIds: [],
    ...describePayload(request),
    ...classifyResult(result),
  };
}

/** Names the written registers of profile. The words are decoded only if they are the whole value of one. */
export function labelWriteRecord(profile: Profile, record: WriteRecord): WriteRecord {
  const { slaveId, target, values } = record;
  if (target === null) {
    return record;
  }
  const registers = findOverlappingRegisters(profile, {
    ...target,
    slaveId,
    quantity: values.length,
  });
  const wholeRegister = registers.find(
    (register) =>
      register.address === target.address &&
      getRegisterCount(register) === values.length &&
      register.bitCount === null &&
      register.scaleFactorAddress === null,
  );
  if (wholeRegister) {
    const newText = formatValueWithUnit(wholeRegister, { raw: values }, 'exact');
    return { ...record, label: getLabelWithoutSlave(wholeRegister), newText };
  }
  const labels = new Set(registers.flatMap((register) => getLabelWithoutSlave(register) || []));
  return { ...record, label: formatList([...labels]) };
}

/** Adds the register, the old value and the read-back of write to its record. */
export function completeWriteRecord(record: WriteRecord, write: RegisterWrite): WriteRecord {
  const isConfirmedByReadBack =
    write.outcome === 'unconfirmed' && getWriteStatus(write) === 'written';
  return {
    ...record,
    ...formatWrittenValues(write),
    label: getLabelWithoutSlave(write.register),
    outcome: isConfirmedByReadBack ? 'written' : write.outcome,
  };
}

/** Returns text such as "Written" or "Refused: Exception 03, illegal data value". */
export function describeWriteOutcome({ outcome, errorText }: WriteRecord): string {
  const { name } = WRITE_OUTCOMES[outcome];
  if (errorText === null) {
    return name;
  }
  return outcome === 'written' ? `${name}, but not acknowledged` : `${name}: ${errorText}`;
}

export function isBroadcast({ slaveId }: WriteRecord): boolean {
  return slaveId === BROADCAST_SLAVE_ID;
}
