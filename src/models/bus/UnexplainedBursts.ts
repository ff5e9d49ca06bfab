import { TURNAROUND_BYTES } from './diagnoseFailure';
import type { ReceivedBytes } from './trafficEvents';

/** A burst is identified by this many leading bytes. A shorter one is a stray byte or two. */
const PREFIX_LENGTH = 4;
/** Traffic without pauses counts as one burst per this many bytes. */
const MAX_BURST_LENGTH = 256;
const MAX_BURST_COUNT = 100;
/** Tab, LF, CR and escape. */
const TEXT_CONTROL_BYTES = [0x09, 0x0a, 0x0d, 0x1b];

export interface Burst {
  startMs: number;
  /** Equal for bursts that begin with the same bytes. */
  prefixKey: string;
}

function isTextByte(byte: number): boolean {
  return (byte >= 0x20 && byte < 0x7f) || TEXT_CONTROL_BYTES.includes(byte);
}

/** Groups unreadable bytes into bursts, and keeps those that are neither text nor a corrupt response. */
export class UnexplainedBursts {
  private bursts: Burst[] = [];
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
    if (prefix.length === PREFIX_LENGTH) {
      return;
    }
    for (let index = 0; index < bytes.length && prefix.length < PREFIX_LENGTH; index++) {
      if (!TURNAROUND_BYTES.includes(bytes[index])) {
        prefix.push(bytes[index]);
      }
    }
    if (
      prefix.length === PREFIX_LENGTH &&
      !prefix.every(isTextByte) &&
      !this.isResponseStart(prefix)
    ) {
      const burst = { startMs: current.startMs, prefixKey: prefix.join() };
      this.bursts = [...this.bursts, burst].slice(-MAX_BURST_COUNT);
    }
  }

  /** The next bytes start a new burst, however soon they come. */
  endBurst(): void {
    this.current = null;
  }
}
