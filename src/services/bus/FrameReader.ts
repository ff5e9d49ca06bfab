import type { FrameSplitter, SegmentHandler } from '../../modbus/framing/FrameSplitter';
import { createFrameSplitter } from '../../modbus/framing/streamParsers';
import { MAX_PDU_LENGTH } from '../../modbus/pdu/limits';
import type { CancelTimer } from '../../platform/Clock';
import type { Unsubscribe } from '../../platform/EventSource';
import type { BusServices } from '../BusServices';

/** The longest interruption of the JavaScript thread that a frame survives. */
const MAX_STALL_MS = 500;

/** Passes the bytes of the Connection through a FrameSplitter, from construction until close(). */
export class FrameReader {
  receivedByteCount = 0;

  private readonly splitter: FrameSplitter;
  private readonly unsubscribe: Unsubscribe;
  private lastChunkAtMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly services: Pick<BusServices, 'clock' | 'connection'>,
    handler: SegmentHandler,
  ) {
    this.splitter = createFrameSplitter(services.connection.getState().framing, handler);
    this.unsubscribe = services.connection.on('data', (chunk) => this.handleChunk(chunk));
  }

  /** Emits every buffered byte. */
  flush(): void {
    this.splitter.handleSilence(Infinity);
  }

  /** Drops the buffered bytes, because a frame that is still arriving is not noise. */
  close(): void {
    this.unsubscribe();
    this.cancelTimer?.();
  }

  private handleChunk(chunk: Uint8Array): void {
    this.receivedByteCount += chunk.length;
    this.lastChunkAtMs = this.services.clock.getMonotonicMs();
    this.splitter.addChunk(chunk, this.lastChunkAtMs);
    this.scheduleSilenceCheck();
  }

  private scheduleSilenceCheck(): void {
    if (this.cancelTimer !== null || !this.splitter.hasBufferedBytes()) {
      return;
    }
    const { clock, connection } = this.services;
    const { silenceMs, byteTimeMs } = connection.getTiming();
    this.cancelTimer = clock.setTimer(() => {
      this.cancelTimer = null;
      const nowMs = clock.getMonotonicMs();
      if (nowMs - this.lastChunkAtMs >= silenceMs) {
        this.splitter.handleSilence(nowMs - MAX_STALL_MS - MAX_PDU_LENGTH * byteTimeMs);
      }
      this.scheduleSilenceCheck();
    }, silenceMs);
  }
}
