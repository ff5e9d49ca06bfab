import type { ConnectionErrorCode } from '../models/connection/connectionError';
import type { GattCharacteristic } from '../models/connection/gattCharacteristic';

/** An unplug and a lost link arrive as events, not as rejections. */
export type TransportErrorCode = Exclude<ConnectionErrorCode, 'unplugged' | 'linkLost'>;

/** The only error that SerialPort and BleSerial reject with. The message is technical; screens use the code. */
export class TransportError extends Error {
  override readonly name = 'TransportError';

  constructor(
    readonly code: TransportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Carries what the device has instead, so that the user can choose from it. */
export class NoSerialServiceError extends TransportError {
  constructor(
    id: string,
    readonly characteristics: GattCharacteristic[],
  ) {
    super('noSerialService', `device ${id} has no known serial layout`);
  }
}

/** Returns the code of a caught TransportError. Any other error is a programming error and is rethrown. */
export function getTransportErrorCode(error: unknown): TransportErrorCode {
  if (error instanceof TransportError) {
    return error.code;
  }
  throw error;
}
