import { getProfileSettings } from '../../../models/connection/connectionState';
import type { ObservedExchange } from '../../../models/discovery/busTraffic';
import { listSearchConfigs } from '../../../models/discovery/searchConfigs';
import type { Profile } from '../../../models/schema/profile';
import type { BusConfig } from '../../../models/schema/serialConfig';
import { EventEmitter } from '../../../platform/EventSource';
import type { BusLock } from '../../bus/BusLock';
import { FrameReader } from '../../bus/FrameReader';
import type { BusServices } from '../../BusServices';
import { restoreConfig, restoreConfigOnClose } from '../../connection/restoreConfig';
import { Store } from '../../Store';
import { throttleNotification } from '../../timers';
import { detectConfig } from './detectConfig';
import { ExchangePairer } from './ExchangePairer';
import { ResponseMatcher } from './ResponseMatcher';
import { TrafficRecord, type TrafficChange, type TrafficSnapshot } from './TrafficRecord';

type TrafficSettings = Pick<Profile, 'serialConfig' | 'framing'>;

export interface SnifferState extends TrafficSnapshot {
  status: 'stopped' | 'listening' | 'detecting';
  /** The settings at which the latest request was received, for a profile made from the traffic. */
  trafficSettings: TrafficSettings;
  /** True from a disconnection that ended Listen until the next start. */
  wasDisconnected: boolean;
  /** The monotonic time of the latest start. Earlier traffic may be that of another bus. */
  startMs: number;
}

interface SnifferEvents {
  traffic(change: TrafficChange): void;
  clear(): void;
}

/** Decodes the traffic at one serial setting. */
interface Capture {
  pairer: ExchangePairer;
  reader: FrameReader;
}

/** Listen: decodes another master's traffic, and holds the bus lock so that nothing is transmitted. */
export class Sniffer extends EventEmitter<SnifferEvents> {
  private readonly record = new TrafficRecord();
  private readonly store = new Store<SnifferState>({
    status: 'stopped',
    trafficSettings: { serialConfig: null, framing: 'rtu' },
    wasDisconnected: false,
    startMs: 0,
    ...this.record.createSnapshot(),
  });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly scheduleUpdate: () => void;
  private readonly certainPdus = new Map<string, Uint8Array>();
  private hasUnpublishedTraffic = false;
  private trafficSettings = this.getState().trafficSettings;
  /** True from start() to stop(), including the wait for the lock. */
  private isStarted = false;
  private lock: BusLock | null = null;
  private capture: Capture | null = null;
  private detection: { controller: AbortController; result: Promise<unknown> } | null = null;

  constructor(private readonly services: BusServices) {
    super();
    const { clock, connection } = services;
    this.scheduleUpdate = throttleNotification(clock, () => this.updateTraffic());
    connection.on('closed', () => {
      if (this.lock !== null) {
        this.store.updateState({ wasDisconnected: true });
      }
      void this.stop();
    });
    connection.on('deviceChange', () => this.clearTraffic());
    connection.on('configChange', () => {
      if (this.capture !== null) {
        this.closeCapture();
        this.openCapture();
      }
    });
  }

  /** Does nothing if the bus is unavailable. It adds to the traffic that is already recorded. */
  async start(): Promise<void> {
    this.isStarted = true;
    const lock = await this.services.requestQueue.acquireLock('listen');
    if (!this.isStarted) {
      lock?.release();
    } else if (lock !== null) {
      this.lock = lock;
      this.store.updateState({
        wasDisconnected: false,
        startMs: this.services.clock.getMonotonicMs(),
      });
      this.openCapture();
    }
  }

  async stop(): Promise<void> {
    this.isStarted = false;
    const { lock } = this;
    if (lock === null) {
      return;
    }
    this.lock = null;
    this.closeCapture();
    this.cancelDetection();
    await this.detection?.result;
    lock.release();
    this.publishState('stopped');
  }

  /** Allows for one late response of each slave to a request from before Listen started. */
  distrustFirstResponses(): void {
    this.capture?.pairer.matcher.distrustFirstResponses();
  }

  /** Takes each slave to be a response behind, until the traffic rules that out. */
  assumeMissedRequest(): void {
    this.capture?.pairer.matcher.addUnreadableRequest(this.services.clock.getMonotonicMs());
  }

  clearTraffic(): void {
    this.record.clearTraffic();
    this.store.updateState({ wasDisconnected: false });
    this.publishState();
    this.events.emit('clear');
  }

  /** Leaves the port at the detected settings and resolves to them; otherwise restores the port. */
  async detectConfig(): Promise<BusConfig | 'notFound' | 'cancelled'> {
    const { config, framing, usbDevice } = this.services.connection.getState();
    if (this.capture === null || usbDevice === null) {
      return 'cancelled';
    }
    this.closeCapture();
    this.publishState('detecting');
    const controller = new AbortController();
    const [currentConfig, ...otherConfigs] = listSearchConfigs({ ...config, framing }, usbDevice);
    const otherFraming = framing === 'rtu' ? 'ascii' : 'rtu';
    const result = this.runDetection(
      [currentConfig, { ...config, framing: otherFraming }, ...otherConfigs],
      controller.signal,
    );
    this.detection = { controller, result };
    return (await result) ?? (controller.signal.aborted ? 'cancelled' : 'notFound');
  }

  cancelDetection(): void {
    this.detection?.controller.abort();
  }

  private async runDetection(configs: BusConfig[], signal: AbortSignal): Promise<BusConfig | null> {
    const { connection } = this.services;
    const previous = connection.getState();
    const unsubscribe = restoreConfigOnClose(connection, previous);
    const config = await detectConfig(this.services, configs, signal);
    if (config === null) {
      await restoreConfig(connection, previous);
    }
    unsubscribe();
    this.detection = null;
    if (this.lock !== null) {
      this.openCapture();
    }
    return config;
  }

  private openCapture(): void {
    const { clock, connection } = this.services;
    const settings = getProfileSettings(connection.getState());
    const timing = connection.getTiming();
    const matcher = new ResponseMatcher(clock, timing.silenceMs, this.certainPdus);
    const pairer = new ExchangePairer(clock, settings.framing, timing, matcher, (exchange) =>
      this.addExchange(exchange, settings),
    );
    const reader = new FrameReader(this.services, {
      expectsResponse: (header, startMs) => pairer.expectsResponse(header, startMs),
      handleSegment: (segment) => {
        pairer.handleSegment(segment);
        this.scheduleUpdate();
      },
    });
    this.capture = { pairer, reader };
    this.record.unreadableRunLength = 0;
    this.publishState('listening');
  }

  /** A pending request is dropped, because its outcome is unknown. */
  private closeCapture(): void {
    this.capture?.reader.close();
    this.capture = null;
  }

  private addExchange(exchange: ObservedExchange, settings: TrafficSettings): void {
    const { clock } = this.services;
    const ageMs = Math.round(clock.getMonotonicMs() - exchange.startMs);
    this.events.emit('traffic', this.record.addExchange(exchange, clock.getEpochMs() - ageMs));
    this.hasUnpublishedTraffic = true;
    if (exchange.request !== null) {
      this.trafficSettings = settings;
    }
  }

  private updateTraffic(): void {
    const pairer = this.capture?.pairer;
    pairer?.expireRequest(this.services.clock.getMonotonicMs());
    if (pairer?.hasPendingRequest()) {
      this.scheduleUpdate();
    }
    if (this.hasUnpublishedTraffic) {
      this.publishState();
    }
  }

  private publishState(status = this.getState().status): void {
    this.hasUnpublishedTraffic = false;
    this.store.updateState({
      status,
      trafficSettings: this.trafficSettings,
      ...this.record.createSnapshot(),
    });
  }
}
