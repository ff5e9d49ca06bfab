import { describeLink } from '../../models/connection/connectionState';
import type { StorageFailure } from '../../models/recording/recordingEnd';
import { formatCaptureLine } from '../../models/terminal/logText';
import type { CoreServices } from '../CoreServices';
import { RecordingRowWriter } from '../recording/RecordingRowWriter';
import type { RecordingStorage } from '../recording/RecordingStorage';
import type { SavedDataStores } from '../storage/savedDataStores';
import { Store } from '../Store';
import { DeferredCall } from '../timers';
import { TEXT_SILENCE_MS } from './LineAssembler';

interface CaptureState {
  isCapturing: boolean;
  /** Set until the user dismisses it. */
  failure: StorageFailure | null;
}

/**
 * Writes each new line of the log to a file among the recordings. A capture outlasts a dropped
 * link, because a board with native USB drops it at every reset.
 */
export class LogCapture {
  private readonly store = new Store<CaptureState>({ isCapturing: false, failure: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private writer: RecordingRowWriter | null = null;
  private pendingClose = Promise.resolve();
  /** Saves the last output of a device that has gone silent in the middle of a line. */
  private readonly deferredLineEnd: DeferredCall;

  constructor(
    private readonly services: Pick<
      CoreServices,
      'clock' | 'lifecycle' | 'connection' | 'trafficLog'
    >,
    private readonly storage: RecordingStorage,
    settings: SavedDataStores['settings'],
  ) {
    const { lifecycle, connection, trafficLog } = services;
    trafficLog.on('entry', (entry) =>
      this.writer?.addRow(formatCaptureLine(entry, settings.getState().addressNotation)),
    );
    this.deferredLineEnd = new DeferredCall(services.clock, () => trafficLog.endIdleLine());
    trafficLog.subscribe(() => {
      if (this.writer !== null) {
        this.deferredLineEnd.cancel();
        this.deferredLineEnd.schedule(TEXT_SILENCE_MS);
      }
    });
    // Without the foreground service, the writer's timer stops in the background.
    lifecycle.on('background', () => this.writer?.flushRows());
    connection.on('deviceChange', () => this.stop());
    connection.on('closed', () => {
      const wasClosedByUser = connection.getState().lastError === null;
      if (wasClosedByUser) {
        this.stop();
      }
    });
  }

  /** Does nothing without a connection, or during a capture. */
  start(): void {
    const { clock, connection, trafficLog } = this.services;
    if (this.writer !== null || !connection.isConnected()) {
      return;
    }
    const link = connection.getState();
    const metadata = { profileName: `${link.name} capture`, startedAt: clock.getEpochMs() };
    const createdName = this.storage.createRecording(metadata, '', 'capture');
    const writer = new RecordingRowWriter(clock, this.storage, createdName, (failure) => {
      // The last write can fail after its capture has ended.
      if (this.writer === writer) {
        this.stop();
      }
      this.store.updateState({ failure });
    });
    this.writer = writer;
    trafficLog.addInfo(`Capture started: ${describeLink(link)}`);
    this.store.setState({ isCapturing: true, failure: null });
  }

  stop(): void {
    if (this.writer !== null) {
      // This also completes, and so captures, a line that was still arriving.
      this.services.trafficLog.addInfo('Capture ended');
      this.deferredLineEnd.cancel();
      this.pendingClose = this.writer.closeFile();
      this.writer = null;
      this.store.updateState({ isCapturing: false });
    }
  }

  /** Resolves to true once the capture that stop() has ended is completely in its file. */
  async waitUntilSaved(): Promise<boolean> {
    await this.pendingClose;
    return this.getState().failure === null;
  }

  dismissFailure(): void {
    this.store.updateState({ failure: null });
  }
}
