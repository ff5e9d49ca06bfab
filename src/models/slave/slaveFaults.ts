import { formatHexNumber } from '../text/hex';

/** Deliberate misbehaviour, to test a master's error handling. */
interface SlaveFaults {
  isSilent: boolean;
  delayMs: number;
  /** Every request is rejected with it. */
  exceptionCode: number | null;
}

export const NO_FAULTS: SlaveFaults = { isSilent: false, delayMs: 0, exceptionCode: null };

/** Returns text such as "Fault: silent", or null if there is none. */
export function describeActiveFaults({
  isSilent,
  delayMs,
  exceptionCode,
}: SlaveFaults): string | null {
  const names = isSilent
    ? ['silent']
    : [
        delayMs > 0 && 'slow',
        exceptionCode !== null && `exception ${formatHexNumber(exceptionCode, 2)}`,
      ].filter(Boolean);
  return names.length > 0 ? `Fault: ${names.join(', ')}` : null;
}
