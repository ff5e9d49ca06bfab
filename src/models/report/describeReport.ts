import type { WriteRecord } from '../schema/writeHistory';
import { describeAddress, type AddressNotation } from '../text/address';
import { formatCount } from '../text/countText';
import { formatDateTime } from '../text/timeText';
import { formatValueWithUnit, getQualifiedName } from '../values/registerDisplay';
import { countTotals, type RegisterCheck, type Report, type TotalKey } from './report';
import { countWrites } from './writeHistory';
import { describeWriteOutcome, isBroadcast, WRITE_OUTCOMES } from './writeRecord';

const TOTAL_NAMES: Record<TotalKey, string> = {
  pass: 'passed',
  read: 'read',
  written: 'written',
  fail: 'failed',
  unchecked: 'not checked',
};

/** Omits the totals that are zero, except that of the failures. */
export function listTotals(report: Report): { key: TotalKey; name: string; count: number }[] {
  const totals = countTotals(report);
  return (Object.keys(TOTAL_NAMES) as TotalKey[])
    .map((key) => ({ key, name: TOTAL_NAMES[key], count: totals[key] }))
    .filter(({ key, count }) => count > 0 || key === 'fail');
}

/** Returns text such as "19 registers and 3 writes". */
export function describeReportContent({ checks, writeHistory }: Report): string {
  const writeCount = countWrites(writeHistory.records);
  const registerText = formatCount(checks.length, 'register');
  return writeCount > 0 ? `${registerText} and ${formatCount(writeCount, 'write')}` : registerText;
}

/** Returns text such as "19 registers and 3 writes: 19 read, 2 written, 1 failed". */
export function describeTotals(report: Report): string {
  const totalTexts = listTotals(report).map(({ count, name }) => `${count} ${name}`);
  return `${describeReportContent(report)}: ${totalTexts.join(', ')}`;
}

export function describeDroppedWrites(droppedCount: number): string | null {
  return droppedCount > 0
    ? `The list is full, and leaves out ${formatCount(droppedCount, 'older write')}.`
    : null;
}

function getRecordName({ label, target }: WriteRecord, notation: AddressNotation): string {
  return label === '' && target !== null ? describeAddress(target, notation) : label;
}

function describeFailedCheck(
  { register, reading, reason }: RegisterCheck,
  notation: AddressNotation,
): string {
  const suffix = reading?.status === 'ok' ? `, ${formatValueWithUnit(register, reading)}` : '';
  return `${getQualifiedName(register, notation)} · ${reason}${suffix}`;
}

/** Returns text such as "Setpoint: 20.0 °C → 21.5 °C". */
export function describeWriteChange(record: WriteRecord, notation: AddressNotation): string {
  const { oldText, newText } = record;
  return `${getRecordName(record, notation)}: ${oldText === null ? '' : `${oldText} → `}${newText}`;
}

/** Returns the date, the slave and the number of repeats. */
export function describeWriteOrigin(record: WriteRecord): string {
  const { ts, slaveId, count } = record;
  const slaveText = isBroadcast(record) ? 'All slaves' : `Slave ${slaveId}`;
  return `${formatDateTime(ts)} · ${slaveText}${count > 1 ? ` · ${count} times` : ''}`;
}

function describeFailedRecord(record: WriteRecord, notation: AddressNotation): string {
  const subject = record.count > 1 ? formatCount(record.count, 'write') : 'Write';
  return `${subject} to slave ${record.slaveId}, ${getRecordName(record, notation)} · ${describeWriteOutcome(record)}`;
}

/** Returns a line for each failed register and write. Beyond maxLineCount, one more line counts the rest. */
export function listFailures(
  { checks, writeHistory }: Report,
  notation: AddressNotation,
  maxLineCount: number,
): string[] {
  const failures = [
    ...checks.filter(({ outcome }) => outcome === 'fail'),
    ...writeHistory.records.filter(({ outcome }) => WRITE_OUTCOMES[outcome].total === 'fail'),
  ];
  const omittedCount = failures
    .splice(maxLineCount)
    .reduce((sum, failure) => sum + ('register' in failure ? 1 : failure.count), 0);
  const lines = failures.map((failure) =>
    'register' in failure
      ? describeFailedCheck(failure, notation)
      : describeFailedRecord(failure, notation),
  );
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines;
}
