import { appendCrc } from '../../../src/modbus/framing/crc';
import { parseHex } from '../../../src/models/text/hex';

/** Reads the simulated sensor's temperature. */
export const READ_REQUEST = { slaveId: 1, fc: 3, address: 0, quantity: 1, values: null };

/** Switches the simulated board's first relay on. */
export const WRITE_REQUEST = { slaveId: 2, fc: 5, address: 0, quantity: null, values: [1] };

/** Returns a read of the holding registers of slave 1. */
export function createRead(address: number, quantity = 1) {
  return { slaveId: 1, fc: 3, address, quantity, values: null };
}

/** Returns the bytes of hexText with their CRC appended. */
export function createRtuFrame(hexText: string) {
  return appendCrc(parseHex(hexText));
}
