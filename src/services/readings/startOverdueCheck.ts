import { getMaxLiveAgeMs } from '../../models/monitor/liveness';
import type { RegisterDef } from '../../models/schema/register';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { ReadingStore } from './ReadingStore';

const CHECK_INTERVAL_MS = 500;

interface OverdueCheck {
  listRegisters(): RegisterDef[];
  /** Returns the expected time between two readings of register. */
  getPeriodMs(register: RegisterDef): number;
  /**
   * Gets the registers whose live reading is too old, at every check. missedIds omits those that are
   * overdue only because their period has just become shorter, as when a row scrolls into view.
   */
  onCheck(overdueIds: string[], missedIds: string[]): void;
}

/** Checks the age of readings until the returned function is called. */
export function startOverdueCheck(
  clock: Clock,
  readings: Pick<ReadingStore, 'getEntry'>,
  { listRegisters, getPeriodMs, onCheck }: OverdueCheck,
): CancelTimer {
  let cancelTimer = clock.setTimer(checkReadings, CHECK_INTERVAL_MS);
  const previousMaxAgesMs = new Map<string, number>();

  function checkReadings(): void {
    cancelTimer = clock.setTimer(checkReadings, CHECK_INTERVAL_MS);
    const nowMs = clock.getMonotonicMs();
    const overdueIds: string[] = [];
    const missedIds: string[] = [];
    for (const register of listRegisters()) {
      const { isLive, readAtMs } = readings.getEntry(register.id);
      if (!isLive) {
        continue;
      }
      const ageMs = nowMs - readAtMs;
      const maxAgeMs = getMaxLiveAgeMs(getPeriodMs(register));
      if (ageMs > maxAgeMs) {
        overdueIds.push(register.id);
      }
      if (ageMs > Math.max(maxAgeMs, previousMaxAgesMs.get(register.id) ?? 0)) {
        missedIds.push(register.id);
      }
      previousMaxAgesMs.set(register.id, maxAgeMs);
    }
    onCheck(overdueIds, missedIds);
  }

  return () => cancelTimer();
}
