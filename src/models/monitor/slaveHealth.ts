import type { ReadResult } from '../../modbus/pdu/readResult';
import type { SlaveRegisters } from './pollPlan';

/** The fraction of the time that failed retries of absent slaves may take while another slave responds. */
const RETRY_TIME_RATIO = 1 / 6;
/** Its multiples, modulo 1, spread evenly over a list of any length. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * unknown: no request to the slave has ended yet.
 * responding: it has answered, and has not been found silent since.
 * silent: it was responding, and has now answered neither a read nor its repeat.
 * absent: it has never answered, or it was silent and has not answered a retry either.
 */
export type SlaveHealth = { status: 'unknown' | 'responding' } | UnresponsiveHealth;

export interface UnresponsiveHealth {
  status: 'silent' | 'absent';
  /** The result of the latest attempt, and its monotonic time. */
  failure: ReadResult;
  failedAtMs: number;
}

export function isUnresponsiveStatus(status: SlaveHealth['status']): boolean {
  return status === 'silent' || status === 'absent';
}

export function isUnresponsive(health: SlaveHealth): health is UnresponsiveHealth {
  return isUnresponsiveStatus(health.status);
}

export function getHealthAfterSilence(
  { status }: SlaveHealth,
  failure: ReadResult,
  failedAtMs: number,
): SlaveHealth {
  return { status: status === 'responding' ? 'silent' : 'absent', failure, failedAtMs };
}

/**
 * Returns the earliest time for the next retry of any absent slave, after one that was allowed from
 * allowedAtMs has failed. Unused time carries over for one poll interval, so that a long interval
 * allows several retries in a cycle.
 */
export function getNextRetryMs(
  retry: { allowedAtMs: number; startMs: number; endMs: number },
  pollMs: number,
): number {
  const { allowedAtMs, startMs, endMs } = retry;
  return Math.max(allowedAtMs, startMs - pollMs) + (endMs - startMs) / RETRY_TIME_RATIO;
}

/** Returns the unresponsive ones of slaves, starting with the one that has waited longest for a retry. */
export function listRetries(
  slaves: SlaveRegisters[],
  getHealth: (slaveId: number) => SlaveHealth,
): (SlaveRegisters & UnresponsiveHealth)[] {
  return slaves
    .flatMap((slave) => {
      const health = getHealth(slave.slaveId);
      return isUnresponsive(health) ? { ...slave, ...health } : [];
    })
    .sort((first, second) => first.failedAtMs - second.failedAtMs);
}

/**
 * An unresponsive slave may only be ignoring merged reads or some addresses. Its probes therefore
 * alternate between a read that it has answered before and single values, another one each time.
 */
export function selectProbe<Read>(
  probeIndex: number,
  answeredRead: Read | null,
  values: Read[],
): Read {
  const value = values[Math.floor(((probeIndex * GOLDEN_RATIO) % 1) * values.length)];
  return probeIndex % 2 === 0 ? (answeredRead ?? value) : value;
}
