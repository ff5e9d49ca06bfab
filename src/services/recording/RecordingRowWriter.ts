import type { StorageFailure } from '../../models/recording/recordingEnd';
import type { Clock } from '../../platform/Clock';
import { DeferredCall } from '../timers';
import type { RecordingStorage } from './RecordingStorage';

const FLUSH_DELAY_MS = 1000;

/** Buffers the rows of one recording and appends them in order. It writes nothing after a failure. */
export class RecordingRowWriter {
  private bufferedText = '';
  private readonly deferredFlush: DeferredCall;
  /** Resolves after the queued writes, to the name of the file, or to null after a failure. */
  private pendingName: Promise<string | null>;

  constructor(
    clock: Clock,
    private readonly storage: RecordingStorage,
    createdName: Promise<string>,
    private readonly onFailure: (failure: StorageFailure) => void,
  ) {
    this.deferredFlush = new DeferredCall(clock, () => this.flushRows());
    this.pendingName = createdName.catch(() => {
      onFailure('createFailed');
      return null;
    });
  }

  addRow(row: string): void {
    this.bufferedText += row;
    this.deferredFlush.schedule(FLUSH_DELAY_MS);
  }

  flushRows(): void {
    const text = this.bufferedText;
    this.bufferedText = '';
    this.deferredFlush.cancel();
    if (text !== '') {
      this.pendingName = this.pendingName.then((name) => name && this.appendText(name, text));
    }
  }

  async closeFile(): Promise<void> {
    this.flushRows();
    const name = await this.pendingName;
    if (name !== null) {
      this.storage.closeRecording(name);
    }
  }

  private async appendText(name: string, text: string): Promise<string | null> {
    try {
      await this.storage.appendRows(name, text);
      return name;
    } catch {
      this.storage.closeRecording(name);
      this.onFailure('writeFailed');
      return null;
    }
  }
}
