import { getMaxLiveAgeMs } from '../../models/monitor/liveness';
import type { RegisterDef } from '../../models/schema/register';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { ReadingStore } from './ReadingStore';

const CHECK_INTERVAL_MS = 500;

interface OverdueCheck {
  listRegisters(): RegisterDef[];
  /** Returns the expected time between two readings of register. */
  getPeriodMs(register: RegisterDef): number;
  /** Gets the registers whose live reading is too old, at every check. */
  onCheck(overdueIds: string[]): void;
}

/** Checks the age of readings until the returned function is called. */
export function startOverdueCheck(
  clock: Clock,
  readings: Pick<ReadingStore, 'getEntry'>,
  { listRegisters, getPeriodMs, onCheck }: OverdueCheck,
): CancelTimer {
  let cancelTimer = clock.setTimer(checkReadings, CHECK_INTERVAL_MS);

  function checkReadings(): void {
    cancelTimer = clock.setTimer(checkReadings, CHECK_INTERVAL_MS);
    const nowMs = clock.getMonotonicMs();
    const overdueRegisters = listRegisters().filter((register) => {
      const { isLive, readAtMs } = readings.getEntry(register.id);
      return isLive && nowMs - readAtMs > getMaxLiveAgeMs(getPeriodMs(register));
    });
    onCheck(overdueRegisters.map(({ id }) => id));
  }

  return () => cancelTimer();
}
