import { latin1toString } from '@exodus/bytes/single-byte.js';

import { CRC_LENGTH } from '../../modbus/framing/crc';
import type { Framing } from '../../modbus/framing/framing';
import { formatHex } from './hex';

export const FRAMING_NAMES: Record<Framing, string> = { rtu: 'RTU', ascii: 'ASCII' };

/** Captures the text before the LRC, and the LRC. It also matches a frame whose LRC is wrong. */
const ASCII_FRAME_PATTERN = /^(:[0-9A-F]+)([0-9A-F]{2})\r\n$/i;

interface FrameParts {
  body: string;
  checksum: string;
  ending: string;
}

/** Returns a frame as manuals print it: RTU in hex, and ASCII as its own text. */
export function getFrameParts(frame: Uint8Array): FrameParts {
  const match = ASCII_FRAME_PATTERN.exec(latin1toString(frame));
  return match
    ? { body: match[1], checksum: match[2], ending: '<CR><LF>' }
    : {
        body: `${formatHex(frame.subarray(0, -CRC_LENGTH))} `,
        checksum: formatHex(frame.subarray(-CRC_LENGTH)),
        ending: '',
      };
}

/** Returns text such as "01 03 00 00 00 01 84 0A" or ":010300000001FB". */
export function formatFrame(frame: Uint8Array): string {
  const { body, checksum } = getFrameParts(frame);
  return (body + checksum).trim();
}
