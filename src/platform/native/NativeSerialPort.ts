import { fromHex, toHex } from '@exodus/bytes/hex.js';

import type { UsbDevice } from '../../models/connection/usbDevice';
import {
  getCharacterTimeMs,
  type ControlLines,
  type SerialConfig,
} from '../../models/schema/serialConfig';
import type { AppLifecycle } from '../AppLifecycle';
import type { CancelTimer, Clock } from '../Clock';
import { EventEmitter } from '../EventSource';
import type { SerialPort, SerialPortEvents } from '../SerialPort';
import { TransportError } from '../TransportError';
import { convertUsbError } from './usbErrors';
import type {
  NativeParameters,
  NativeUsbDevice,
  UsbSerialEventSource,
  UsbSerialModule,
} from './usbSerialModule';
import { waitForCompletion } from './waitForCompletion';

const NATIVE_PARITY = { none: 0, odd: 1, even: 2 };

/** Added to the wire time of the payload. */
const WRITE_TIMEOUT_MARGIN_MS = 1000;

/** How long a system broadcast may lag behind the first sign of its cause. */
const BROADCAST_TIMEOUT_MS = 1000;

/** Lasts from the call of open() until the port is closed or lost. */
interface Session {
  nativeId: number;
  config: SerialConfig;
  isOpen: boolean;
  abortController: AbortController;
}

export class NativeSerialPort extends EventEmitter<SerialPortEvents> implements SerialPort {
  private session: Session | null = null;

  constructor(
    private readonly nativeModule: UsbSerialModule,
    private readonly nativeEvents: UsbSerialEventSource,
    private readonly lifecycle: AppLifecycle,
    private readonly clock: Clock,
  ) {
    super();
    nativeEvents.addListener('usbSerialPortDataReceived', ({ deviceId, data }) => {
      if (this.session?.nativeId === deviceId && this.session.isOpen) {
        this.events.emit('data', fromHex(data));
      }
    });
    nativeEvents.addListener('usbSerialPortReadFailed', ({ deviceId, message }) => {
      if (this.session?.nativeId === deviceId) void this.reportReadFailure(this.session, message);
    });
    nativeEvents.addListener('usbSerialPortDevicesChanged', () => {
      void this.detectDetach().then(() => this.events.emit('devicesChanged'));
    });
  }

  async listDevices(): Promise<UsbDevice[]> {
    try {
      return (await this.nativeModule.list()).flatMap(listPorts);
    } catch (error) {
      throw convertUsbError(error, 'deviceNotFound');
    }
  }

  async open(deviceId: string, config: SerialConfig): Promise<void> {
    const { nativeId, portIndex } = parseDeviceId(deviceId);
    const previousClose = this.close();
    const session = { nativeId, config, isOpen: false, abortController: new AbortController() };
    const { signal } = session.abortController;
    this.session = session;
    try {
      await previousClose;
      await this.requestPermission(nativeId, signal);
      if (!signal.aborted) {
        await this.nativeModule.open(nativeId, portIndex, ...getNativeParameters(config));
      }
    } catch (error) {
      this.endSession(session);
      throw convertUsbError(error, 'openFailed');
    }
    // The module runs calls in order, so the close() that aborted signal has released the port.
    if (signal.aborted) {
      throw new TransportError('openFailed', `deviceId ${deviceId} was closed during open()`);
    }
    session.isOpen = true;
  }

  setConfig(config: SerialConfig): Promise<void> {
    return this.runTransfer(async (session) => {
      const applyConfig = (nextConfig: SerialConfig): Promise<void> =>
        this.nativeModule.setParameters(session.nativeId, ...getNativeParameters(nextConfig));
      try {
        await applyConfig(config);
      } catch (error) {
        // A driver sets the baud rate before it checks the other parameters.
        await applyConfig(session.config);
        throw error;
      }
      session.config = config;
    });
  }

  setControlLines({ dtr, rts }: ControlLines): Promise<void> {
    // RTS without DTR resets an ESP board, so that state must not occur between the two calls.
    return this.runTransfer(async ({ nativeId }) => {
      if (dtr) await this.nativeModule.setDtr(nativeId, true);
      await this.nativeModule.setRts(nativeId, rts);
      if (!dtr) await this.nativeModule.setDtr(nativeId, false);
    });
  }

  write(bytes: Uint8Array): Promise<void> {
    return this.runTransfer(({ nativeId, config }) => {
      const wireTimeMs = Math.ceil(bytes.length * getCharacterTimeMs(config));
      return this.nativeModule.send(nativeId, toHex(bytes), wireTimeMs + WRITE_TIMEOUT_MARGIN_MS);
    });
  }

  async close(): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.endSession(session);
    // A rejection means that the port was not open yet or that a read failure has closed it.
    await this.nativeModule.close(session.nativeId).catch(() => {});
  }

  private endSession(session: Session): void {
    if (this.session === session) this.session = null;
    session.abortController.abort();
  }

  /** Resolves when the dialog has any answer; the native open() then reports a denial. */
  private requestPermission(nativeId: number, signal: AbortSignal): Promise<void> {
    return waitForCompletion(signal, (resolve, reject) => {
      let cancelTimer: CancelTimer | undefined;
      const answer = this.nativeEvents.addListener('usbSerialPortPermissionAnswered', resolve);
      // Covers a lost broadcast. Android can resume the app before it records the answer.
      const unsubscribeForeground = this.lifecycle.on('foreground', () => {
        cancelTimer = this.clock.setTimer(resolve, BROADCAST_TIMEOUT_MS);
      });
      const unsubscribeBackground = this.lifecycle.on('background', () => cancelTimer?.());
      this.nativeModule.tryRequestPermission(nativeId).then((isGranted) => {
        if (isGranted) resolve();
      }, reject);
      return () => {
        answer.remove();
        unsubscribeForeground();
        unsubscribeBackground();
        cancelTimer?.();
      };
    });
  }

  private async runTransfer(transfer: (session: Session) => Promise<void>): Promise<void> {
    const { session } = this;
    if (!session?.isOpen) throw new TransportError('notOpen', 'no USB port is open');
    try {
      await transfer(session);
    } catch (nativeError) {
      const error = convertUsbError(nativeError, 'writeFailed');
      if (error.code !== 'unsupportedConfig') await this.waitForDetach(session);
      throw error;
    }
  }

  private async reportReadFailure(session: Session, message: string): Promise<void> {
    await this.waitForDetach(session);
    if (this.session !== session) return;
    void this.close();
    this.events.emit('error', new TransportError('readFailed', message));
  }

  /**
   * On an unplug, transfers fail while Android still lists the device. Waiting for the broadcast
   * lets the unplug be reported as detached, and not as an I/O error.
   */
  private async waitForDetach({ abortController }: Session): Promise<void> {
    await waitForCompletion(abortController.signal, (resolve) =>
      this.clock.setTimer(resolve, BROADCAST_TIMEOUT_MS),
    );
    await this.detectDetach();
  }

  private async detectDetach(): Promise<void> {
    const { session } = this;
    if (!session?.isOpen) return;
    const devices = await this.nativeModule.list();
    const isAttached = devices.some(({ deviceId }) => deviceId === session.nativeId);
    if (isAttached || this.session !== session) return;
    void this.close();
    this.events.emit('detached');
  }
}

function listPorts(device: NativeUsbDevice): UsbDevice[] {
  return Array.from({ length: Math.max(device.portCount, 1) }, (_, portIndex) => ({
    ...device,
    deviceId: `${device.deviceId}:${portIndex}`,
    portIndex,
  }));
}

function parseDeviceId(deviceId: string): { nativeId: number; portIndex: number } {
  const match = /^(\d+):(\d+)$/.exec(deviceId);
  if (!match) {
    throw new TransportError('deviceNotFound', `deviceId ${deviceId} is not from listDevices()`);
  }
  return { nativeId: Number(match[1]), portIndex: Number(match[2]) };
}

function getNativeParameters(config: SerialConfig): NativeParameters {
  return [config.baudRate, config.dataBits, config.stopBits, NATIVE_PARITY[config.parity]];
}
