import { FRAME_CODECS, type Framing } from '../../modbus/framing/framing';
import {
  DEFAULT_SERIAL_CONFIG,
  getCharacterTimeMs,
  type SerialConfig,
} from '../schema/serialConfig';

export interface LinkTiming {
  characterTimeMs: number;
  /** The wire time of one byte of a PDU, which takes two characters in Modbus ASCII. */
  byteTimeMs: number;
  /** The silence that Modbus requires between frames on the wire. */
  frameGapMs: number;
  /** How long the app must receive nothing to conclude that a frame has ended. */
  silenceMs: number;
}

const FRAME_GAP_CHARACTER_COUNT = 3.5;
/** Modbus fixes the frame gap above 19200 baud. */
const MIN_FRAME_GAP_MS = 1.75;
/** Some USB chips deliver nothing until they have a full packet. */
const USB_PACKET_LENGTH = 64;
const MIN_USB_LATENCY_MS = 50;
const BLE_LATENCY_MS = 250;

export function getUsbTiming(config: SerialConfig, framing: Framing = 'rtu'): LinkTiming {
  const characterTimeMs = getCharacterTimeMs(config);
  const frameGapMs = Math.max(FRAME_GAP_CHARACTER_COUNT * characterTimeMs, MIN_FRAME_GAP_MS);
  const latencyMs = Math.max(USB_PACKET_LENGTH * characterTimeMs, MIN_USB_LATENCY_MS);
  const byteTimeMs = FRAME_CODECS[framing].charactersPerByte * characterTimeMs;
  return { characterTimeMs, byteTimeMs, frameGapMs, silenceMs: frameGapMs + latencyMs };
}

/** The module's baud rate is unknown to the app, so wire times assume the default. */
export function getBleTiming(framing: Framing): LinkTiming {
  return { ...getUsbTiming(DEFAULT_SERIAL_CONFIG, framing), silenceMs: BLE_LATENCY_MS };
}
