import { getCharacterTimeMs, type SerialConfig } from '../../src/models/schema/serialConfig';

/** Consecutive characters on the wire. Times are monotonic. */
export interface Transmission {
  source: 'master' | 'slave';
  bytes: Uint8Array;
  config: SerialConfig;
  startMs: number;
  endMs: number;
}

export function createTransmission(
  source: Transmission['source'],
  bytes: Uint8Array,
  config: SerialConfig,
  startMs: number,
): Transmission {
  const endMs = startMs + bytes.length * getCharacterTimeMs(config);
  return { source, bytes, config, startMs, endMs };
}

/** Returns the time at which the stop bit of the byte at index ends. */
export function getByteEndMs({ startMs, config }: Transmission, index: number): number {
  return startMs + (index + 1) * getCharacterTimeMs(config);
}

export function overlapsInterval(
  transmission: Transmission,
  startMs: number,
  endMs: number,
): boolean {
  return transmission.startMs < endMs && startMs < transmission.endMs;
}

/** Returns the silence that ends a frame: 3.5 characters, or 1.75 ms above 19200 baud. */
export function getFrameGapMs(config: SerialConfig): number {
  return config.baudRate > 19200 ? 1.75 : 3.5 * getCharacterTimeMs(config);
}

/** The stop bit counts may differ, because a UART samples only the first stop bit. */
export function canDecode(receiver: SerialConfig, sender: SerialConfig): boolean {
  return (
    receiver.baudRate === sender.baudRate &&
    receiver.dataBits === sender.dataBits &&
    receiver.parity === sender.parity
  );
}
