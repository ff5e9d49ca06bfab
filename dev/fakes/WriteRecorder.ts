import { formatHex } from '../../src/models/text/hex';
import type { Clock } from '../../src/platform/Clock';
import { TransportError } from '../../src/platform/TransportError';

/** The rules for write() that the USB and BLE fakes share. */
export class WriteRecorder {
  /** The accepted writes, with the monotonic time of each call. */
  readonly entries: { timeMs: number; bytes: Uint8Array }[] = [];
  /** Set to false for long runs, so that entries stops growing. */
  recordsTraffic = true;
  /** Called for each accepted write, so that a test can script the response. */
  onWrite: ((bytes: Uint8Array) => void) | null = null;
  private isWriting = false;
  private shouldFailNextWrite = false;

  constructor(private readonly clock: Clock) {}

  failNextWrite(): void {
    this.shouldFailNextWrite = true;
  }

  /** Returns each write as text such as "01 03 00 00". */
  getHexStrings(): string[] {
    return this.entries.map(({ bytes }) => formatHex(bytes));
  }

  /** Calls transmit, unless the write must fail or overlaps the previous one. */
  async performWrite(bytes: Uint8Array, transmit: () => void): Promise<void> {
    if (this.isWriting) {
      throw new TransportError('writeFailed', 'write() called before the previous call settled');
    }
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new TransportError('writeFailed', 'injected write failure');
    }
    if (this.recordsTraffic) {
      this.entries.push({ timeMs: this.clock.getMonotonicMs(), bytes: bytes.slice() });
    }
    transmit();
    this.onWrite?.(bytes);
    this.isWriting = true;
    await Promise.resolve();
    this.isWriting = false;
  }
}
