import { TURNAROUND_BYTES } from '../../models/bus/diagnoseFailure';
import type { ReceivedBytes } from '../../models/bus/trafficEvents';

/** A burst is identified by this many leading bytes. A shorter one is a stray byte or two. */
const PREFIX_LENGTH = 4;
/** Traffic without pauses counts as one burst per this many bytes. */
const MAX_BURST_LENGTH = 256;
const MAX_BURST_COUNT = 100;
/** One disturbance can hold the same bytes many times, and must count once. */
const MIN_RECURRENCE_INTERVAL_MS = 200;
/** Tab, LF, CR and escape. */
const TEXT_CONTROL_BYTES = [0x09, 0x0a, 0x0d, 0x1b];

export interface Burst {
  startMs: number;
  /** Equal for bursts that begin with the same bytes. */
  prefixKey: number;
}

function isTextByte(byte: number): boolean {
  return (byte >= 0x20 && byte < 0x7f) || TEXT_CONTROL_BYTES.includes(byte);
}

/**
 * Groups unreadable bytes into bursts, and keeps those that are neither text nor a corrupt response.
 * A busy master leaves no pause, so the prefix of a kept burst counts again wherever it recurs.
 */
export class UnexplainedBursts {
  private bursts: Burst[] = [];
  private prefixKeys = new Set<number>();
  /** The latest PREFIX_LENGTH bytes, packed into 32 bits. */
  private latestKey = 0;
  private current: { prefix: number[]; length: number; startMs: number; endMs: number } | null =
    null;

  /** isResponseStart is true for the leading bytes of a response to one of the app's requests. */
  constructor(private readonly isResponseStart: (prefix: number[]) => boolean) {}

  /** Returns the bursts since startMs, oldest first. */
  listBursts(startMs: number): Burst[] {
    return this.bursts.filter((burst) => burst.startMs >= startMs);
  }

  addBytes({ bytes, startMs, endMs }: ReceivedBytes, silenceMs: number): void {
    if (
      this.current === null ||
      this.current.length >= MAX_BURST_LENGTH ||
      startMs - this.current.endMs > silenceMs
    ) {
      this.current = { prefix: [], length: 0, startMs, endMs };
    }
    const { current } = this;
    const { prefix } = current;
    current.length += bytes.length;
    current.endMs = endMs;
    for (const byte of bytes) {
      if (TURNAROUND_BYTES.includes(byte)) {
        continue;
      }
      this.latestKey = (this.latestKey << 8) | byte;
      if (prefix.length < PREFIX_LENGTH) {
        prefix.push(byte);
        if (prefix.length === PREFIX_LENGTH && !this.isTextOrResponse(prefix)) {
          this.addBurst(current.startMs);
        }
      } else if (this.prefixKeys.has(this.latestKey) && this.isRecurrenceDue(startMs)) {
        this.addBurst(startMs);
      }
    }
  }

  private isTextOrResponse(prefix: number[]): boolean {
    return prefix.every(isTextByte) || this.isResponseStart(prefix);
  }

  private isRecurrenceDue(nowMs: number): boolean {
    return nowMs - this.bursts[this.bursts.length - 1].startMs >= MIN_RECURRENCE_INTERVAL_MS;
  }

  private addBurst(startMs: number): void {
    this.bursts = [...this.bursts, { startMs, prefixKey: this.latestKey }].slice(-MAX_BURST_COUNT);
    this.prefixKeys = new Set(this.bursts.map(({ prefixKey }) => prefixKey));
  }
}
