import { promisify } from 'node:util';

import { SerialPort as SerialPortStream } from 'serialport';

import type { UsbDevice } from '../../src/models/connection/usbDevice';
import type { ControlLines, SerialConfig } from '../../src/models/schema/serialConfig';
import { EventEmitter } from '../../src/platform/EventSource';
import type { SerialPort, SerialPortEvents } from '../../src/platform/SerialPort';
import { TransportError, type TransportErrorCode } from '../../src/platform/TransportError';

/** One serial device or pseudo-terminal of the computer. Its deviceId is its path. */
export class NodeSerialPort extends EventEmitter<SerialPortEvents> implements SerialPort {
  private stream: SerialPortStream | null = null;

  constructor(private readonly path: string) {
    super();
  }

  async listDevices(): Promise<UsbDevice[]> {
    return [
      {
        deviceId: this.path,
        vendorId: 0,
        productId: 0,
        portIndex: 0,
        portCount: 1,
        // As on a CDC board, a response on a pseudo-terminal can arrive faster than the baud rate allows.
        driverName: 'CdcAcmSerialDriver',
        productName: this.path,
      },
    ];
  }

  async open(path: string, config: SerialConfig): Promise<void> {
    await this.close();
    const stream = new SerialPortStream({ path, ...config, autoOpen: false });
    await runOperation('openFailed', (callback) => stream.open(callback));
    this.stream = stream;
    stream.on('data', (buffer: Buffer) => this.events.emit('data', new Uint8Array(buffer)));
    // serialport closes the stream itself after any read or write error.
    stream.on('error', () => this.handleStreamClose(stream));
    stream.on('close', () => this.handleStreamClose(stream));
  }

  /** Reopens the port, because serialport can change only the baud rate of an open one. */
  async setConfig(config: SerialConfig): Promise<void> {
    await this.open(this.requireStream().path, config);
  }

  async setControlLines(lines: ControlLines): Promise<void> {
    const stream = this.requireStream();
    await runOperation('unsupportedConfig', (callback) => stream.set(lines, callback));
  }

  async write(bytes: Uint8Array): Promise<void> {
    const stream = this.requireStream();
    await runOperation('writeFailed', (callback) => stream.write(bytes, callback));
  }

  async close(): Promise<void> {
    const { stream } = this;
    this.stream = null;
    if (stream) {
      await new Promise((resolve) => stream.close(resolve));
    }
  }

  private handleStreamClose(stream: SerialPortStream): void {
    if (this.stream === stream) {
      this.stream = null;
      this.events.emit('detached');
    }
  }

  private requireStream(): SerialPortStream {
    if (!this.stream) {
      throw new TransportError('notOpen', `port ${this.path} is not open`);
    }
    return this.stream;
  }
}

async function runOperation(
  errorCode: TransportErrorCode,
  operation: (callback: (error?: Error | null) => void) => void,
): Promise<void> {
  await promisify(operation)().catch((error: Error) => {
    throw new TransportError(errorCode, error.message);
  });
}
